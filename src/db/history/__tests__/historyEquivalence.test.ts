import fc from 'fast-check';
import { buildExpense, TODAY } from '../../../../testing/builders';
import {
  createTestServices,
  seedExpense,
  seedRecord,
  seedReminder,
  seedVehicle,
} from '../../../../testing/seeds';
import { addDays, MAX_DATE, MIN_DATE } from '../../../domain/common/calendarDate';
import { deleteExpense } from '../../../services/expenses/expenseService';
import { deleteServiceRecord } from '../../../services/maintenance/serviceRecordService';
import { reconcileNotifications } from '../../../services/notifications/reconcileNotifications';
import { listMonthTotals } from '../../expenses/expenseQueries';
import { insertExpenses } from '../../expenses/expenseRepository';
import { listReminders } from '../../maintenance/reminderRepository';
import { listReadings } from '../../odometer/readingQueries';
import { getVehicle } from '../../vehicles/vehicleRepository';
import { changeVehicleHistory } from '../changeVehicleHistory';

const ALL_DATES = { startDate: MIN_DATE, endDate: MAX_DATE };
const REMINDERS = [
  { id: 'both', dueDate: '2027-02-01', dueOdometer: 45_000, repeatMonths: 12, repeatDistance: 10_000 },
  { id: 'distance', dueOdometer: 44_000, repeatDistance: 8000 },
  { id: 'renewal', dueDate: '2026-08-31', repeatMonths: 6, repeatsFromDueDate: true },
  { id: 'once', dueDate: '2027-03-01' },
];

/** Saves the entry with `entryIndex`, which replaces an earlier version of it, or deletes it. */
const stepArbitrary = fc.record({
  entryIndex: fc.nat(7),
  isDeletion: fc.constantFrom(false, false, false, true),
  ageDays: fc.nat(500),
  // A factor other than 1 is a mistyped reading.
  odometerFactor: fc.constantFrom(1, 1, 1, 1, 0.1, 10, null),
  isOdometerConfirmed: fc.constantFrom(false, false, true),
  reminderIds: fc.subarray(REMINDERS.map(({ id }) => id)),
  amountHundredths: fc.integer({ min: 1, max: 99_999 }),
});

function runStep(services, vehicle, step) {
  const { entryIndex, ageDays, odometerFactor, isOdometerConfirmed, amountHundredths } = step;
  const entry = {
    id: `entry-${entryIndex}`,
    createdAt: new Date(entryIndex).toISOString(),
    date: addDays(TODAY, -ageDays),
    odometer: odometerFactor && (44_000 - 40 * ageDays) * odometerFactor,
    isOdometerConfirmed,
  };
  const isFill = entryIndex % 3 === 0;
  if (step.isDeletion) return (isFill ? deleteExpense : deleteServiceRecord)(services, entry.id);
  if (isFill) return seedExpense(services, vehicle, { ...entry, amountHundredths });
  const jobs = step.reminderIds.map((reminderId) => ({ title: reminderId, reminderId }));
  return seedRecord(services, vehicle, { ...entry, jobs, cost: { amountHundredths, currency: 'EUR' } });
}

async function getDerivedState(steps, initialReadingCount) {
  const services = await createTestServices();
  services.notificationScheduler.setPermission('granted');
  const vehicle = await seedVehicle(services, { odometer: null });
  for (const reminder of REMINDERS) await seedReminder(services, vehicle, reminder);
  const fills = Array.from({ length: initialReadingCount }, (_, index) =>
    buildExpense({
      id: `fill-${index}`,
      vehicleId: vehicle.id,
      date: addDays(TODAY, -2 * index - 9),
      odometer: 43_640 - 80 * index,
    }),
  );
  await services.database.write((sql) =>
    changeVehicleHistory(sql, { vehicleId: vehicle.id, changeDate: MIN_DATE, today: TODAY }, () =>
      insertExpenses(sql, fills),
    ),
  );

  for (const step of steps) await runStep(services, vehicle, step);

  await reconcileNotifications(services);
  return services.database.read(async (sql) => ({
    odometer: (await getVehicle(sql, vehicle.id)).odometer,
    marks: Object.fromEntries(
      (await listReadings(sql, vehicle.id, ALL_DATES)).map(({ id, mark }) => [id, mark]),
    ),
    duePoints: (await listReminders(sql, vehicle.id)).map(({ dueDate, dueOdometer, isDone }) => [
      dueDate,
      dueOdometer,
      isDone,
    ]),
    totals: await listMonthTotals(sql, {}, ALL_DATES),
    notifications: await services.notificationScheduler.listScheduledNotifications(),
  }));
}

// With 250 readings, a change recomputes only a part of the history.
it.each([
  { initialReadingCount: 0, numRuns: 60 },
  { initialReadingCount: 250, numRuns: 10 },
])(
  'gives the same result after any edits as after entering only the final history, with $initialReadingCount other readings',
  ({ initialReadingCount, numRuns }) =>
    fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 25, size: 'max' }), async (steps) => {
        const lastSteps = new Map(steps.map((step) => [step.entryIndex, step]));
        const finalSteps = [...lastSteps.values()]
          .filter(({ isDeletion }) => !isDeletion)
          .sort((first, second) => second.ageDays - first.ageDays);

        expect(await getDerivedState(steps, initialReadingCount)).toEqual(
          await getDerivedState(finalSteps, initialReadingCount),
        );
      }),
      { numRuns },
    ),
);
