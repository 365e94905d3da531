import { screen } from '@testing-library/react-native';
import { launchApp, openTab, pressButton, pressControl } from '../../../../testing/appDriver';
import { createTestServices, seedReminder, seedVehicle } from '../../../../testing/seeds';

const TIRE_ROTATION = { title: 'Tire rotation', dueDate: null, dueOdometer: 90_000, repeatDistance: 10_000 };

let services;
let vehicle;

beforeEach(async () => {
  services = await createTestServices();
});

async function openReminders() {
  await launchApp(services);
  await openTab('Maintenance');
}

async function openMarkDone() {
  await seedReminder(services, vehicle, TIRE_ROTATION);
  await openReminders();
  await pressButton(/^Mark/);
}

describe('a vehicle with no reading', () => {
  beforeEach(async () => {
    vehicle = await seedVehicle(services, { odometer: null });
  });

  it('gets no due odometer from a preset in the form', async () => {
    await openReminders();
    await pressButton('Add reminder');

    await pressControl('radio', 'Tire rotation');

    expect(screen.getByLabelText('Due odometer')).toHaveDisplayValue('');
  });

  it('needs one to complete a reminder that repeats by distance', async () => {
    await openMarkDone();

    await pressButton('Mark done');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter the odometer reading.');
  });
});

it.each([
  [7, '44000'],
  [8, ''],
])('prefills Mark done from a reading that is %i days old with "%s"', async (ageDays, expectedText) => {
  vehicle = await seedVehicle(services);
  services.clock.advanceDays(ageDays);

  await openMarkDone();

  expect(screen.getByLabelText('Odometer')).toHaveDisplayValue(expectedText);
});
