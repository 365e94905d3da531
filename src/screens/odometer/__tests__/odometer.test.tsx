import { screen } from '@testing-library/react-native';
import { fillField, launchApp, openTab, pickDate, pressButton } from '../../../../testing/appDriver';
import {
  createTestServices,
  readTable,
  seedExpense,
  seedReminder,
  seedVehicle,
} from '../../../../testing/seeds';

let services;
let vehicle;

beforeEach(async () => {
  services = await createTestServices();
  vehicle = await seedVehicle(services, { odometer: 60_000 });
});

async function readOdometer() {
  return (await readTable(services, 'vehicles'))[0].odometer;
}

async function submitReading(text) {
  await launchApp(services);
  await pressButton('Update odometer');
  await fillField('Odometer', text);
  await pressButton('Save reading');
}

it('saves a reading from the Dashboard in two taps', async () => {
  await submitReading('60.450');

  expect(screen.getByRole('button', { name: /^Odometer, 60,450 km/ })).toBeOnTheScreen();
});

it.each([
  ['59000', 'Cancel', 60_000],
  ['59000', 'Lower it', 59_000],
  ['600000', 'Correct it', 60_000],
  ['600000', 'Yes, save it', 600_000],
])('after the reading %s and %s, the odometer is %i', async (text, choice, expected) => {
  await submitReading(text);

  await pressButton(choice);

  expect(await readOdometer()).toBe(expected);
});

it('asks before an expense raises the odometer implausibly', async () => {
  await launchApp(services);
  await pressButton('Add fuel');
  await fillField('Amount', '40');

  await fillField('Odometer', '100000');
  await pressButton('Save expense');

  expect(screen.getByText('Is 100,000 km right?')).toBeOnTheScreen();
});

it('asks about a new reading that is below the one of an earlier day', async () => {
  services.clock.advanceDays(7);
  await launchApp(services);
  await pressButton('Add fuel');
  await fillField('Amount', '40');

  await fillField('Odometer', '6045');
  await pressButton('Save expense');

  expect(screen.getByText('The odometer already read 60,000 km on Jan 8.')).toBeOnTheScreen();
});

it('asks about a back-dated reading that is above a later one', async () => {
  await launchApp(services);
  await pressButton('Add fuel');
  await fillField('Amount', '40');
  await pickDate(services, 'Date', '2026-11-10');

  await fillField('Odometer', '61300');
  await pressButton('Save expense');

  expect(screen.getByText('The odometer read only 60,000 km on Jan 8.')).toBeOnTheScreen();
});

it('asks nothing about a back-dated lower reading', async () => {
  await launchApp(services);
  await pressButton('Add fuel');
  await fillField('Amount', '40');

  await fillField('Odometer', '30000');
  await pickDate(services, 'Date', '2026-01-08');
  await pressButton('Save expense');

  expect(screen.getByRole('button', { name: /^Odometer, 60,000 km/ })).toBeOnTheScreen();
});

describe('the expense that set the current reading', () => {
  beforeEach(async () => {
    await seedReminder(services, vehicle, { dueOdometer: 65_000 });
    await seedExpense(services, vehicle, { odometer: 100_000, isOdometerConfirmed: true, note: 'Mistyped' });
    await launchApp(services);
    await openTab('Expenses');
    await pressButton('Mistyped');
  });

  it('lets reminders recover when it is deleted', async () => {
    await pressButton('Delete');
    await pressButton('Delete expense');

    await openTab('Maintenance');
    expect(screen.getByRole('button', { name: /Upcoming, 5,000 km left/ })).toBeOnTheScreen();
  });

  it('lowers the current reading when it is edited down', async () => {
    await fillField('Odometer', '61000');
    await pressButton('Save expense');

    expect(await readOdometer()).toBe(61_000);
  });
});

it.each([
  [31, { dueOdometer: 65_000 }, 'Time for a new reading'],
  [30, { dueOdometer: 65_000 }, 'Updated Jan 8'],
  [31, { dueDate: '2028-01-01' }, 'Updated Jan 8'],
])(
  '%i days after a reading, with the reminder %j, the widget says %s',
  async (dayCount, reminder, expected) => {
    await seedReminder(services, vehicle, reminder);
    services.clock.advanceDays(dayCount);

    await launchApp(services);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);
