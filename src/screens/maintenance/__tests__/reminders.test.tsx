import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  fillField,
  launchApp,
  openTab,
  pickDate,
  pressButton,
  pressControl,
  runInApp,
} from '../../../../testing/appDriver';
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
  vehicle = await seedVehicle(services);
});

async function openReminders() {
  await launchApp(services);
  await openTab('Maintenance');
}

describe('the reminder form', () => {
  beforeEach(async () => {
    await openReminders();
    await pressButton('Add reminder');
  });

  it('saves a reminder with both limits', async () => {
    await fillField('Title', 'Timing belt');
    await pressControl('radio', 'Both');
    await pickDate(services, 'Due date', '2027-01-20');
    await fillField('Due odometer', '90,000');
    await pressButton('Save reminder');

    expect(
      screen.getByRole('button', { name: 'Timing belt, Due soon, 12 days left, Jan 20 or 90,000 km' }),
    ).toBeOnTheScreen();
  });

  it('names each missing value', async () => {
    await pressControl('radio', 'Both');
    await pressButton('Save reminder');

    expect(screen.getAllByRole('alert').map(({ props }) => props.children)).toEqual([
      'Enter a title.',
      'Choose a due date.',
      'Enter the due odometer.',
    ]);
  });

  it('saves an edited preset', async () => {
    await pressControl('radio', 'Oil and filter');
    await fillField('Repeat (km)', '15000');
    await pressButton('Save reminder');

    expect(await readTable(services, 'reminders')).toMatchObject([
      { kind: 'both', dueOdometer: 54_000, repeatDistance: 15_000, repeatMonths: 12 },
    ]);
  });

  it('accepts full-width digits as the repeat', async () => {
    await pressControl('radio', 'Wiper blades');
    await fillField('Repeat (months)', '２４');
    await pressButton('Save reminder');

    expect(await readTable(services, 'reminders')).toMatchObject([{ repeatMonths: 24 }]);
  });

  it('keeps a chosen due date when a preset is applied', async () => {
    await pickDate(services, 'Due date', '2027-06-30');
    await pressControl('radio', 'Inspection');
    await pressButton('Save reminder');

    expect(await readTable(services, 'reminders')).toMatchObject([
      { title: 'Inspection', dueDate: '2027-06-30' },
    ]);
  });

  it('replaces the due date of the previous preset', async () => {
    await pressControl('radio', 'Inspection');
    await pressControl('radio', 'Brake fluid');
    await pressButton('Save reminder');

    expect(await readTable(services, 'reminders')).toMatchObject([{ dueDate: '2029-01-08' }]);
  });

  it('asks before a preset is discarded', async () => {
    await pressControl('radio', 'Oil and filter');
    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

it('groups reminders by due state', async () => {
  for (const dueDate of ['2027-09-01', '2026-12-01', '2027-01-10'])
    await seedReminder(services, vehicle, { dueDate });

  await openReminders();

  expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
    'Maintenance',
    'Overdue',
    'Due soon',
    'Upcoming',
  ]);
});

it('shows the estimated date of a distance reminder', async () => {
  await seedExpense(services, vehicle, { date: '2026-12-19', odometer: 43_200 });
  await seedReminder(services, vehicle, { dueOdometer: 44_440 });

  await openReminders();

  expect(screen.getByText('440 km left · about Jan 19')).toBeOnTheScreen();
});

it('undoes Mark done from the toast', async () => {
  await seedReminder(services, vehicle, { dueDate: '2027-01-01', repeatMonths: 12 });
  await openReminders();
  await pressButton('Mark done: Oil and filter');
  await pressButton('Mark done');

  await pressButton('Undo');

  expect(screen.getByText('7 days overdue')).toBeOnTheScreen();
});

it('reopens a done reminder', async () => {
  await seedReminder(services, vehicle, { isDone: true });
  await openReminders();

  await pressButton('Reopen Oil and filter');

  expect(screen.getByRole('heading', { name: 'Upcoming' })).toBeOnTheScreen();
});

it('deletes a reminder after a confirmation', async () => {
  await seedReminder(services, vehicle);
  await openReminders();

  await pressButton(/^Oil and filter,/);
  await pressButton('Edit reminder');
  await pressButton('Delete');
  await pressButton('Delete reminder');

  expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
});

it('recomputes the due state on returning to the foreground', async () => {
  await seedReminder(services, vehicle, { dueDate: '2027-01-09' });
  await openReminders();

  services.clock.advanceDays(3);
  await runInApp(() => services.system.emitForeground());

  expect(screen.getByText('2 days overdue')).toBeOnTheScreen();
});

it('recomputes the due state at midnight', async () => {
  await seedReminder(services, vehicle, { dueDate: '2027-01-08' });
  services.clock.setNow('2027-01-08T23:59');
  await openReminders();

  await advanceTime(61_000);

  expect(await screen.findByText('1 day overdue')).toBeOnTheScreen();
});

it('offers the maintenance plan beside existing reminders', async () => {
  await seedReminder(services, vehicle);
  await openReminders();

  await pressButton('Maintenance plan');

  expect(screen.getByRole('heading', { name: 'Maintenance plan' })).toBeOnTheScreen();
});
