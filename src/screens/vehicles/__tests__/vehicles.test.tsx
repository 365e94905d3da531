import { screen } from '@testing-library/react-native';
import {
  fillField,
  launchApp,
  pressButton,
  pressControl,
  restartApp,
  selectOption,
} from '../../../../testing/appDriver';
import {
  createTestServices,
  readTable,
  seedExpense,
  seedRecord,
  seedReminder,
  seedVehicle,
} from '../../../../testing/seeds';

let services;
let vehicle;

beforeEach(async () => {
  services = await createTestServices();
  vehicle = await seedVehicle(services, { odometer: 100_001 });
});

async function openVehicleDetails() {
  await launchApp(services);
  await pressButton(/^Odometer,/);
}

it('keeps the selected vehicle after a restart', async () => {
  await seedVehicle(services, { nickname: 'Van' });
  await launchApp(services);

  await pressButton('Switch vehicle, Van');
  await pressControl('radio', 'Daily');
  await restartApp(services);

  expect(screen.getByRole('button', { name: 'Switch vehicle, Daily' })).toBeOnTheScreen();
});

it('shows the overdue count of each vehicle in the switcher', async () => {
  await seedReminder(services, vehicle, { dueDate: '2027-01-01' });
  await seedVehicle(services, { nickname: 'Van' });
  await launchApp(services);

  await pressButton('Switch vehicle, Van');

  expect(screen.getByRole('radio', { name: /^Daily.*1 overdue$/ })).toBeOnTheScreen();
});

it('requires a nickname', async () => {
  await openVehicleDetails();
  await pressButton('Edit vehicle');

  await fillField('Nickname', '  ');
  await pressButton('Save vehicle');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a nickname.');
});

it('changes nothing when the form is opened and saved ten times', async () => {
  await openVehicleDetails();

  for (let saveCount = 0; saveCount < 10; saveCount += 1) {
    await pressButton('Edit vehicle');
    await pressButton('Save vehicle');
  }

  expect(await readTable(services, 'vehicles')).toEqual([vehicle]);
});

it.each([
  ['Convert readings', 62_138],
  ['Keep the numbers', 100_001],
])('after a unit change, %s gives %i mi', async (choice, odometer) => {
  await openVehicleDetails();
  await pressButton('Edit vehicle');

  await selectOption('Odometer unit', 'Miles');
  await pressButton('Save vehicle');
  await pressButton(choice);

  expect(await readTable(services, 'vehicles')).toMatchObject([
    { odometer: expect.closeTo(odometer, 0), odometerUnit: 'mi' },
  ]);
});

it('shows the counts before deleting a vehicle', async () => {
  await seedReminder(services, vehicle);
  await seedRecord(services, vehicle, { cost: { amountHundredths: 100, currency: 'EUR' } });
  await seedExpense(services, vehicle);
  await openVehicleDetails();

  await pressButton('Delete vehicle');

  expect(screen.getByText(/1 reminder, 1 service record, 2 expenses and 0 documents/)).toBeOnTheScreen();
});

it('returns to the empty Dashboard after the only vehicle is deleted', async () => {
  await openVehicleDetails();

  await pressButton('Delete vehicle');
  await pressButton('Delete vehicle');

  expect(screen.getByText('No vehicle yet')).toBeOnTheScreen();
});

describe('an archived vehicle', () => {
  beforeEach(async () => {
    services.notificationScheduler.setPermission('granted');
    await seedReminder(services, vehicle);
    await seedExpense(services, vehicle);
    await openVehicleDetails();
    await pressButton('Archive vehicle');
    await pressButton('Archive');
  });

  it('keeps its history', () => {
    expect(screen.getByText('40.00 EUR')).toBeOnTheScreen();
  });

  it('has no notifications', async () => {
    expect(await services.notificationScheduler.listScheduledNotifications()).toEqual([]);
  });

  it('is no longer the active vehicle', async () => {
    await pressButton('Back');

    expect(screen.getByText('No vehicle yet')).toBeOnTheScreen();
  });

  it('has notifications again after it is restored', async () => {
    await pressButton('Restore vehicle');

    expect(await services.notificationScheduler.listScheduledNotifications()).not.toEqual([]);
  });
});
