import { exportBytes, restoreBytes } from '../../../testing/archives';
import { flushPromises } from '../../../testing/flushPromises';
import { seedRecurringExpense } from '../../../testing/seedRecurringExpense';
import { createTestServices, readTable, seedVehicle } from '../../../testing/seeds';
import { startRuntime } from '../runtime';

const DATES_UNTIL_MARCH = ['2027-01-05', '2027-02-05', '2027-03-05'];

let services;
let runtime;

beforeEach(async () => {
  services = await createTestServices();
  await seedRecurringExpense(services, await seedVehicle(services));
});

afterEach(async () => {
  await runtime.stopRuntime();
  jest.useRealTimers();
});

async function launchAt(localDateTime) {
  services.clock.setNow(localDateTime);
  runtime = await startRuntime(services);
  await flushPromises();
}

async function readExpenseDates() {
  await flushPromises();
  return (await readTable(runtime.services, 'expenses')).map(({ date }) => date);
}

it('adds the due recurring expenses at launch', async () => {
  await launchAt('2027-03-20T12:00');

  expect(await readExpenseDates()).toEqual(DATES_UNTIL_MARCH);
});

it('adds the due recurring expenses on foreground', async () => {
  await launchAt('2027-01-08T12:00');
  services.clock.setNow('2027-03-20T12:00');

  services.system.emitForeground();

  expect(await readExpenseDates()).toEqual(DATES_UNTIL_MARCH);
});

it('adds a recurring expense at the midnight that starts its date', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  await launchAt('2027-02-04T23:59');

  await jest.advanceTimersByTimeAsync(60_000);

  expect(await readExpenseDates()).toEqual(['2027-01-05', '2027-02-05']);
});

it('has each recurring expense once after an older export is restored', async () => {
  const archiveBytes = await exportBytes(services);
  await launchAt('2027-03-20T12:00');

  await restoreBytes(runtime.services, archiveBytes);

  expect(await readExpenseDates()).toEqual(DATES_UNTIL_MARCH);
});
