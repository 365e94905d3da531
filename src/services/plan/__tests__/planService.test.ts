import { TODAY } from '../../../../testing/builders';
import { seedDocument } from '../../../../testing/documentSeeds';
import {
  createTestServices,
  readTable,
  seedRecord,
  seedReminder,
  seedVehicle,
} from '../../../../testing/seeds';
import { getPlanOffer } from '../../../db/plan/planQueries';
import { createPlanSchema, toPlanFields } from '../../../domain/plan/planForm';
import { addPlan } from '../planService';

const LAST_SERVICE = { date: '2026-09-01', odometer: '40,600' };
const INSURANCE_ROW = { insurance: { dueDate: '2027-03-20' } };

let services;
let vehicle;

beforeEach(async () => {
  services = await createTestServices();
  vehicle = await seedVehicle(services);
});

function readOffer() {
  return services.database.read((sql) => getPlanOffer(sql, vehicle.id));
}

/** Parses a plan in which only `selectedRows` are selected. */
async function parsePlan(selectedRows, lastService = LAST_SERVICE) {
  const offer = await readOffer();
  const fields = toPlanFields(offer);
  const rows = Object.entries(selectedRows).map(([id, row]) => [
    id,
    { ...fields.rows[id], ...row, isSelected: true },
  ]);
  return createPlanSchema(offer, TODAY).safeParse({ ...fields, lastService, rows: Object.fromEntries(rows) });
}

/** Returns the stored reminders. */
async function savePlan(selectedRows, lastService) {
  const { data } = await parsePlan(selectedRows, lastService);
  await addPlan(services, vehicle.id, data.reminders);
  return readTable(services, 'reminders');
}

it.each([
  [{ answer: 'lastService' }, '2027-09-01', 50_600],
  [{ answer: 'custom', date: '2025-11-01', odometer: '30.000' }, '2026-11-01', 40_000],
  [{ answer: 'custom', date: '2026-11-01' }, '2027-11-01', null],
  [{ answer: 'unknown' }, '2027-01-22', null],
])('makes oil that was last done %j due on %s or at %s', async (oil, dueDate, dueOdometer) => {
  expect(await savePlan({ oil })).toMatchObject([{ dueDate, dueOdometer }]);
});

it('asks for a check when a distance job has no reading to count from', async () => {
  const reminders = await savePlan({ tireRotation: {} }, { ...LAST_SERVICE, odometer: '' });

  expect(reminders).toMatchObject([{ dueDate: '2027-01-22', dueOdometer: null }]);
});

it('starts the usual interval when an unknown job is done', async () => {
  const [reminder] = await savePlan({ tireRotation: { answer: 'unknown' } });

  await seedRecord(services, vehicle, { reminderId: reminder.id, odometer: 44_100 });

  expect(await readTable(services, 'reminders')).toMatchObject([{ dueDate: null, dueOdometer: 54_100 }]);
});

it('counts a job from its latest entry in the service history', async () => {
  await seedRecord(services, vehicle, { title: 'Oil change', date: '2026-04-04', odometer: 35_000 });
  await seedRecord(services, vehicle, { title: 'Oil change', date: '2025-04-04', odometer: 25_000 });
  await seedRecord(services, vehicle, { title: 'Synthetic oil', date: '2024-04-04', odometer: 15_000 });

  expect(await savePlan({ oil: {} })).toMatchObject([{ dueDate: '2027-04-04', dueOdometer: 45_000 }]);
});

it('does not require the last service when no selected row counts from it', async () => {
  expect(await parsePlan({ brakeFluid: {} }, { date: null, odometer: 'x' })).toMatchObject({ success: true });
});

it('rejects a reading that is not a number', async () => {
  const { error } = await parsePlan({ oil: {} }, { ...LAST_SERVICE, odometer: 'x' });

  expect(error.issues).toMatchObject([{ path: ['lastService', 'odometer'] }]);
});

it.each([
  ['oil change', ['Oil and filter']],
  ['Gearbox oil', ['Transmission fluid']],
  ['Rotate tyres', ['Tire rotation']],
  ['MOT', ['Inspection']],
  ['Fix oil leak', []],
  ['Key fob battery', []],
  ['Brake inspection', []],
])('with a reminder titled %s, does not offer %j', async (title, expected) => {
  await seedReminder(services, vehicle, { title });

  expect((await readOffer()).coveredTitles).toEqual(expected);
});

describe('a renewal', () => {
  it('takes the entered date and its expense category', async () => {
    expect(await savePlan(INSURANCE_ROW)).toMatchObject([
      { dueDate: '2027-03-20', repeatMonths: 12, repeatsFromDueDate: 1, expenseCategory: 'insurance' },
    ]);
  });

  it('is not offered when a document of its type has a reminder', async () => {
    await seedDocument(services, vehicle);

    expect((await readOffer()).coveredTitles).toEqual(['Insurance']);
  });

  it('becomes the reminder of a document without an expiry date', async () => {
    await seedDocument(services, vehicle, { expiryDate: null });

    const [reminder] = await savePlan(INSURANCE_ROW);

    expect(await readTable(services, 'documents')).toMatchObject([
      { reminderId: reminder.id, expiryDate: '2027-03-20' },
    ]);
  });
});
