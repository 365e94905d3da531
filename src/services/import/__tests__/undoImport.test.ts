import { importLines } from '../../../../testing/importFiles';
import {
  createTestServices,
  readTable,
  seedExpense,
  seedReminder,
  seedVehicle,
  type TestServices,
} from '../../../../testing/seeds';
import { findExpense } from '../../../db/expenses/expenseRepository';
import { listPastImports } from '../../../db/import/importBatchRepository';
import { PHOTO_DIRECTORY } from '../../../domain/common/storedFiles';
import { getAttachmentUri } from '../../attachments/attachmentService';
import { saveExpense } from '../../expenses/expenseService';
import { editVehicle } from '../../vehicles/vehicleService';
import { undoImport } from '../undoImport';

const LINES = [
  'Date,Category,Description,Odometer,Liters,Total',
  '2026-03-01,Fuel,,50000,40,60',
  '2026-03-02,Fuel,,5040,30,45',
  '2026-03-03,Service,Brake pads,50500,,180',
  '2026-03-04,Odometer,,50600,,',
];
const TABLES = [
  'vehicles',
  'expenses',
  'serviceRecords',
  'serviceJobs',
  'odometerReadings',
  'odometerMarks',
  'importBatches',
];

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

function readAllTables() {
  return Promise.all(TABLES.map((table) => readTable(services, table)));
}

it('restores the vehicle’s entries and its reading', async () => {
  const vehicle = await seedVehicle(services, { odometer: null });
  await seedExpense(services, vehicle, { date: '2026-02-20', odometer: 49_500 });
  await importLines(services, ['Date,Total', '2026-01-05,7']);
  const tables = await readAllTables();

  await undoImport(services, await importLines(services, LINES));

  expect(await readAllTables()).toEqual(tables);
});

it('removes a vehicle that the import created', async () => {
  await undoImport(services, await importLines(services, LINES));

  expect((await readAllTables()).flat()).toEqual([]);
});

it('keeps an empty vehicle that the owner created', async () => {
  await seedVehicle(services, { odometer: null });

  await undoImport(services, await importLines(services, LINES));

  expect(await readTable(services, 'vehicles')).toHaveLength(1);
});

it.each([
  ['logged an expense', (vehicle) => seedExpense(services, vehicle)],
  ['added a reminder', (vehicle) => seedReminder(services, vehicle)],
  [
    'entered a plate',
    (vehicle) =>
      editVehicle(
        services,
        vehicle.id,
        { ...vehicle, odometer: null, plate: 'AB 123' },
        { convertsDistances: false },
      ),
  ],
  ['imported another file', () => importLines(services, ['Date,Total', '2026-01-05,7'])],
])('keeps a created vehicle for which the owner %s', async (_name, changeVehicle) => {
  const batchId = await importLines(services, LINES);
  const [vehicle] = await readTable(services, 'vehicles');
  await changeVehicle(vehicle);

  await undoImport(services, batchId);

  expect(await readTable(services, 'vehicles')).toMatchObject([{ id: vehicle.id, odometer: null }]);
});

it('deletes the file of a receipt that the owner attached to an imported row', async () => {
  const batchId = await importLines(services, LINES);
  const [{ id, createdAt }] = await readTable(services, 'expenses');
  const expense = await services.database.read((sql) => findExpense(sql, id));
  const receipt = {
    id,
    filePath: `${PHOTO_DIRECTORY}/receipt.jpg`,
    mediaType: 'photo',
    pageCount: 1,
    createdAt,
    isDraft: true,
  };
  await services.fileStore.writeBytes(getAttachmentUri(services.fileStore, receipt), Uint8Array.of(1));
  await saveExpense(services, expense, [receipt]);
  const storedUri = services.fileStore.getDocumentUri(receipt.filePath);
  expect(await services.fileStore.findFileSize(storedUri)).toBe(1);

  await undoImport(services, batchId);

  expect(await services.fileStore.findFileSize(storedUri)).toBeNull();
});

it('changes nothing when its last statement fails', async () => {
  const batchId = await importLines(services, LINES);
  const tables = await readAllTables();
  services.sqlFaults.failWhen((statement) => statement.startsWith('DELETE FROM importBatches'));

  await expect(undoImport(services, batchId)).rejects.toThrow('Injected failure');

  expect(await readAllTables()).toEqual(tables);
});

it('lists past imports with the latest first, and counts a record with its cost as one row', async () => {
  await importLines(services, LINES);
  await importLines(services, ['Date,Total', '2026-01-05,7']);

  expect(await services.database.read(listPastImports)).toMatchObject([
    { entryCount: 1 },
    { fileName: 'history.csv', entryCount: 4 },
  ]);
});
