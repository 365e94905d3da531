import { screen } from '@testing-library/react-native';
import { launchApp, pressButton, pressControl, restartApp, runInApp } from '../../../../testing/appDriver';
import { seedChecklist } from '../../../../testing/seedChecklist';
import { createTestServices, readTable, seedReminder, seedVehicle } from '../../../../testing/seeds';

let services;
let weekend;
let dailyReminder;

beforeEach(async () => {
  services = await createTestServices();
  dailyReminder = await seedReminder(services, await seedVehicle(services));
  weekend = await seedVehicle(services, { nickname: 'Weekend' });
  await seedChecklist(services);
});

async function openDrivingMode() {
  await launchApp(services);
  await pressButton('Driving Mode');
}

async function reopenChecklist() {
  await pressButton('Driving Mode');
  await pressButton('Checklist');
}

it('shows the most urgent due reminder', async () => {
  await seedReminder(services, weekend, { title: 'Tire rotation', dueOdometer: 44_400 });
  await seedReminder(services, weekend, { title: 'Coolant', dueDate: '2027-01-02' });

  await openDrivingMode();

  expect(screen.getByText('Coolant')).toBeOnTheScreen();
  expect(screen.queryByText('Tire rotation')).toBeNull();
});

it('shows no upcoming reminder', async () => {
  await seedReminder(services, weekend, { title: 'Coolant' });

  await openDrivingMode();

  expect(screen.queryByText('Coolant')).toBeNull();
});

it.each([
  ['expenses', ['Log fuel', '5', 'Save']],
  ['checklistRuns', ['Checklist', 'Finish']],
])('saves %s to its own vehicle after the notification of another one', async (table, buttonNames) => {
  await openDrivingMode();
  await runInApp(() => services.notificationScheduler.emitTap(dailyReminder.id));
  await pressButton(/^(Back|Close)$/);

  for (const name of buttonNames) await pressButton(name);

  expect(await readTable(services, table)).toMatchObject([{ vehicleId: weekend.id }]);
});

describe('a checklist with one ticked item', () => {
  beforeEach(async () => {
    await openDrivingMode();
    await pressButton('Checklist');
    await pressControl('checkbox', 'Tires');
  });

  it.each([
    [0, '1 of 3 checked'],
    [1, '0 of 3 checked'],
  ])('shows after a restart %i days later: %s', async (dayCount, expectedText) => {
    services.clock.advanceDays(dayCount);

    await restartApp(services);
    await reopenChecklist();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('resumes after every write failed', async () => {
    services.sqlFaults.failWrites();
    await pressControl('checkbox', 'Lights');
    await pressButton('Back');
    await pressButton('Exit');

    await reopenChecklist();

    expect(screen.getByText('2 of 3 checked')).toBeOnTheScreen();
  });

  it('returns to the unfinished run on Undo', async () => {
    await pressButton('Finish');

    await pressButton('Undo');

    expect(screen.getByRole('checkbox', { name: 'Tires', checked: true })).toBeOnTheScreen();
    expect(await readTable(services, 'checklistRuns')).toEqual([]);
  });

  it('can be deleted from the past runs once it is finished', async () => {
    for (const name of ['Finish', 'Done', 'Exit', 'Checklist']) await pressButton(name);
    await pressControl('radio', 'Past runs');

    for (const name of [/Incomplete/, 'Delete run', 'Delete']) await pressButton(name);

    expect(await readTable(services, 'checklistRuns')).toEqual([]);
  });
});
