import { PDFDocument, PDFPage } from '@cantoo/pdf-lib';
import { UNUSED_MONITOR } from '../../../../testing/archives';
import { GERMAN_REGION, TODAY, US_REGION } from '../../../../testing/builders';
import { seedDocument } from '../../../../testing/documentSeeds';
import {
  createTestServices,
  seedExpense,
  seedRecord,
  seedReminder,
  seedVehicle,
} from '../../../../testing/seeds';
import { insertRows } from '../../../db/rows';
import { DEFAULT_REPORT_OPTIONS } from '../../../domain/report/serviceReport';
import { createReportFile } from '../reportService';

const ALL_OPTIONS = { includesPrices: true, includesReceipts: true, includesNotes: true };
const COST = { amountHundredths: 62_000, currency: 'EUR' };
const drawText = jest.spyOn(PDFPage.prototype, 'drawText');

let services;
let vehicle;

beforeEach(async () => {
  drawText.mockClear();
  services = await createTestServices();
  vehicle = await seedVehicle(services, { vin: '1HGCM82633A004352' });
});

async function createReport(options = DEFAULT_REPORT_OPTIONS, monitor = UNUSED_MONITOR) {
  const file = await createReportFile(services, vehicle.id, options, monitor);
  const pdf = await PDFDocument.load(await services.fileStore.readBytes(file.uri));
  return { ...file, pdf, lines: drawText.mock.calls.map(([text]) => text) };
}

async function seedReceipt(bytes, mediaType) {
  const { id } = await seedRecord(services, vehicle);
  const row = {
    id,
    serviceRecordId: id,
    position: 0,
    filePath: `photos/${id}`,
    mediaType,
    pageCount: 1,
    createdAt: TODAY,
  };
  await services.database.write((sql) => insertRows(sql, 'attachments', [row]));
  if (bytes) await services.fileStore.writeBytes(services.fileStore.getDocumentUri(row.filePath), bytes);
}

it('names the vehicle, each visit, what is due and its source', async () => {
  const jobs = ['Brake fluid', 'Front brake pads'].map((title) => ({ title, reminderId: null }));
  await seedRecord(services, vehicle, { date: '2026-06-08', odometer: 37_500, workshop: 'Łódź Honda', jobs });
  await seedReminder(services, vehicle, { dueDate: '2027-04-04' });

  const { lines } = await createReport();

  expect(lines).toEqual(
    expect.arrayContaining([
      '2019 Honda Civic',
      'VIN 1HGCM82633A004352',
      '44,000 km on Jan 8, 2027',
      'Jun 8, 2026',
      '37,500 km',
      'Brake fluid, Front brake pads',
      'Łódź Honda',
      'Apr 4, 2027',
      'From the owner’s records in Dashkeep · Jan 8, 2027 · Page 1 of 1',
    ]),
  );
});

it.each([
  [DEFAULT_REPORT_OPTIONS, []],
  [{ includesPrices: true }, ['620.00 EUR']],
  [{ includesNotes: true }, ['Paid cash']],
])('with %j prints the private details %j', async (options, expectedLines) => {
  await seedRecord(services, vehicle, { cost: COST, notes: 'Paid cash' });

  const { lines } = await createReport(options);

  expect(lines.filter((line) => /620|cash/.test(line))).toEqual(expectedLines);
});

it.each([
  ['a loan payment', () => seedExpense(services, vehicle, { ...COST, category: 'loan', note: 'Private' })],
  [
    'an insurance renewal',
    () => seedRecord(services, vehicle, { title: 'Private', category: 'insurance', cost: COST }),
  ],
  [
    'insurance that was logged as a service',
    () => seedRecord(services, vehicle, { title: 'Private insurance', cost: COST }),
  ],
  ['a due policy', () => seedReminder(services, vehicle, { title: 'Private', expenseCategory: 'insurance' })],
  [
    'a document',
    () => seedDocument(services, vehicle, { title: 'Private', type: 'inspection', expiryDate: '2027-03-01' }),
  ],
])('never holds %s', async (_description, seedEntry) => {
  await seedEntry();

  const { lines } = await createReport(ALL_OPTIONS);

  expect(lines.join()).not.toMatch(/Private|620/);
});

it('prints only the workshop jobs of a visit that also renewed a policy', async () => {
  const reminders = [
    await seedReminder(services, vehicle, { title: 'Brake fluid' }),
    await seedReminder(services, vehicle, { title: 'Private', expenseCategory: 'insurance' }),
  ];
  const jobs = reminders.map(({ id, title }) => ({ title, reminderId: id }));
  await seedRecord(services, vehicle, { jobs, category: 'insurance', cost: COST, notes: 'Private' });

  const { lines } = await createReport(ALL_OPTIONS);

  expect(lines.filter((line) => /Brake|Private|620/.test(line))).toEqual(['Brake fluid']);
});

it('omits a mistyped reading', async () => {
  await seedRecord(services, vehicle, { odometer: 440_000 });

  expect((await createReport()).lines).not.toContain('440,000 km');
});

it.each([
  [US_REGION, 612],
  [GERMAN_REGION, 595.28],
])('uses the paper size of region %#', async (region, expectedWidth) => {
  services.region = region;

  expect((await createReport()).pdf.getPage(0).getWidth()).toBe(expectedWidth);
});

it('prints each of 200 visits above the footer', async () => {
  for (let index = 0; index < 200; index += 1)
    await seedRecord(services, vehicle, {
      title: `Job ${index}`,
      notes: index % 20 ? null : 'W\n'.repeat(500),
    });

  const { lines } = await createReport(ALL_OPTIONS);

  const contentCalls = drawText.mock.calls.filter(([text]) => !text.startsWith('From the owner'));
  expect(lines.filter((line) => line.startsWith('Job'))).toHaveLength(200);
  expect(Math.min(...contentCalls.map(([, { y }]) => y))).toBeGreaterThan(72);
});

it('names the text that the font cannot draw', async () => {
  await seedRecord(services, vehicle, { title: 'Oil 交換', workshop: 'Автосервис' });

  const { lines, omittedTexts } = await createReport();

  expect(omittedTexts.sort()).toEqual(['Автосервис', '交換']);
  expect(lines).toContain('Oil […]');
});

it.each([
  [DEFAULT_REPORT_OPTIONS, 1],
  [ALL_OPTIONS, 3],
])('with %j and a PDF receipt of two pages has %i pages', async (options, pageCount) => {
  const receipt = await PDFDocument.create();
  receipt.addPage();
  receipt.addPage();
  await seedReceipt(await receipt.save(), 'pdf');

  expect(await createReport(options)).toMatchObject({ pageCount, omittedReceiptCount: 0 });
});

it.each([
  ['missing', null],
  ['damaged', Uint8Array.of(1, 2, 3)],
  ['over 20 MB', new Uint8Array(20_000_001)],
])('counts a receipt that is %s as left out', async (_description, bytes) => {
  await seedReceipt(bytes, 'photo');

  expect(await createReport(ALL_OPTIONS)).toMatchObject({ pageCount: 1, omittedReceiptCount: 1 });
});

it('writes no file when it is cancelled', async () => {
  const controller = new AbortController();

  await expect(
    createReport(ALL_OPTIONS, { signal: controller.signal, onProgress: () => controller.abort() }),
  ).rejects.toThrow('Aborted');

  expect(services.fileStore.files.size).toBe(0);
});
