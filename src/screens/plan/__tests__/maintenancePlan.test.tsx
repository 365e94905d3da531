import { screen } from '@testing-library/react-native';
import {
  fillField,
  launchApp,
  openTab,
  pickDate,
  pressButton,
  pressControl,
  selectOption,
} from '../../../../testing/appDriver';
import { buildVehicle } from '../../../../testing/builders';
import { createTestServices, readTable, seedReminder, seedVehicle } from '../../../../testing/seeds';
import { listPresets } from '../../../domain/plan/presets';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function openPlan(vehicleDetails, reminderTitles = []) {
  const vehicle = await seedVehicle(services, vehicleDetails);
  for (const title of reminderTitles) await seedReminder(services, vehicle, { title });
  await launchApp(services);
  await openTab('Maintenance');
  await pressButton(/maintenance plan$/i);
}

it('adds a usual plan in six taps', async () => {
  await openPlan();

  await selectOption('Date', 'September 2026');
  await fillField('Odometer', '40,600');
  await pickDate(services, 'Insurance next due', '2027-01-20');
  await pressButton('Add 4 reminders');

  expect(await readTable(services, 'reminders')).toMatchObject([
    { title: 'Oil and filter', dueDate: '2027-09-01', dueOdometer: 50_600 },
    { title: 'Tire rotation', dueDate: null, dueOdometer: 50_600 },
    { title: 'Brake fluid', dueDate: '2027-01-22' },
    { title: 'Insurance', dueDate: '2027-01-20' },
  ]);
});

it('asks for the last service before it saves', async () => {
  await openPlan();

  await pressButton('Add 3 reminders');

  expect(screen.getByRole('radio', { name: 'January 2027' })).toBeOnTheScreen();
  expect(await readTable(services, 'reminders')).toEqual([]);
});

it('makes each job due in two weeks when the last service is unknown', async () => {
  await openPlan({ odometer: null });

  await pressButton('I don’t know');
  await pressButton('Add 3 reminders');

  expect(screen.getAllByText('14 days left')).toHaveLength(3);
});

it('shows no zero distance for a vehicle without a reading', async () => {
  await openPlan({ odometer: null });

  await selectOption('Date', 'September 2026');
  await fillField('Odometer', '40,600');
  await pressButton('Add 3 reminders');

  expect(
    screen.getByRole('button', { name: /^Tire rotation, Upcoming, No reading yet, at 50,600 km/ }),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/(^|\s)0 km/)).toBeNull();
});

it('lets one job have its own date and reading', async () => {
  await openPlan();
  await pressButton('I don’t know');

  await pressButton(/more jobs$/);
  await pressControl('checkbox', 'Timing belt');
  await selectOption('Timing belt last done', 'Another time');
  await selectOption('Done in', 'March 2025');
  await fillField('Done at', '20000');
  await pressButton('Add 4 reminders');

  expect((await readTable(services, 'reminders')).at(-1)).toMatchObject({
    dueDate: '2031-03-01',
    dueOdometer: 120_000,
  });
});

it('asks about a reading above the current one', async () => {
  await openPlan();

  await selectOption('Date', 'September 2026');
  await fillField('Odometer', '406000');
  await pressButton('Add 3 reminders');

  expect(screen.getByText('Is 406,000 km right?')).toBeOnTheScreen();
});

it('does not offer a job that has a reminder', async () => {
  await openPlan({}, ['Oil change']);

  expect(screen.queryByRole('checkbox', { name: 'Oil and filter' })).toBeNull();
  expect(screen.getByText('Already in your reminders: Oil and filter.')).toBeOnTheScreen();
});

it('says so when nothing is left to offer', async () => {
  await openPlan(
    {},
    listPresets(buildVehicle()).map(({ title }) => title),
  );

  expect(screen.getByText('The plan is complete')).toBeOnTheScreen();
});
