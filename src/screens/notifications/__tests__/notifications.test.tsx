import { screen } from '@testing-library/react-native';
import { launchApp, openTab, pressButton, pressControl, runInApp } from '../../../../testing/appDriver';
import { seedDocument } from '../../../../testing/documentSeeds';
import { createTestServices, seedReminder, seedVehicle } from '../../../../testing/seeds';
import { archiveVehicle } from '../../../services/vehicles/vehicleService';

let services;
let scheduler;
let vehicle;

beforeEach(async () => {
  services = await createTestServices();
  scheduler = services.notificationScheduler;
  vehicle = await seedVehicle(services);
});

async function savePreset(title) {
  await pressButton('Quick add');
  await pressButton('Reminder');
  await pressControl('radio', title);
  await pressButton('Save reminder');
}

it('does not ask for permission at launch', async () => {
  await seedReminder(services, vehicle);

  await launchApp(services);

  expect(scheduler.promptCount).toBe(0);
});

it('asks for permission once, when the first reminder appears', async () => {
  scheduler.promptResult = 'requestable';
  await launchApp(services);

  await savePreset('Wiper blades');
  await savePreset('Brake fluid');

  expect(scheduler.promptCount).toBe(1);
});

it('schedules the notifications of a saved reminder', async () => {
  await launchApp(services);

  await savePreset('Wiper blades');

  expect((await scheduler.listScheduledNotifications()).slice(0, 3)).toMatchObject([
    { title: 'Wiper blades · Daily', body: 'Due in 7 days.', triggerTime: new Date(2028, 0, 1, 9).getTime() },
    { title: 'Wiper blades · Daily', body: 'Due today.', triggerTime: new Date(2028, 0, 8, 9).getTime() },
    {
      title: 'Wiper blades · Daily',
      body: '7 days overdue.',
      triggerTime: new Date(2028, 0, 15, 9).getTime(),
    },
  ]);
});

describe('with the permission denied', () => {
  beforeEach(async () => {
    scheduler.setPermission('denied');
    await seedReminder(services, vehicle);
    await launchApp(services);
    await openTab('Maintenance');
  });

  it('shows the reminders below a banner', () => {
    expect(screen.getByText('Notifications off')).toBeOnTheScreen();
    expect(screen.getByText('Oil and filter')).toBeOnTheScreen();
  });

  it('links to the system settings', async () => {
    await pressButton('Open Settings');

    expect(services.system.openSettingsCount).toBe(1);
  });

  it('schedules after the permission is granted in the system settings', async () => {
    scheduler.setPermission('granted');

    await runInApp(() => services.system.emitForeground());

    expect(await scheduler.listScheduledNotifications()).toContainEqual(
      expect.objectContaining({ body: 'Due today.' }),
    );
  });
});

it('cancels all notifications when they are switched off', async () => {
  scheduler.setPermission('granted');
  await seedReminder(services, vehicle);
  await launchApp(services);

  await pressButton('Settings');
  await pressControl('switch', 'Notifications');

  expect(await scheduler.listScheduledNotifications()).toEqual([]);
});

it('opens the reminder of a tapped notification on its vehicle', async () => {
  const reminder = await seedReminder(services, vehicle);
  await seedVehicle(services, { nickname: 'Van' });
  await launchApp(services);

  await runInApp(() => scheduler.emitTap(reminder.id));

  expect(screen.getByRole('heading', { name: 'Oil and filter' })).toBeOnTheScreen();
  await pressButton('Back');
  expect(screen.getByRole('button', { name: 'Switch vehicle, Daily' })).toBeOnTheScreen();
});

it('opens a reminder of all vehicles from its notification', async () => {
  const reminder = await seedReminder(services, vehicle, { title: 'My license', vehicleId: null });
  await launchApp(services);

  await runInApp(() => scheduler.emitTap(reminder.id));

  expect(screen.getByRole('heading', { name: 'My license' })).toBeOnTheScreen();
});

it('opens the document of a reminder of all vehicles when the only vehicle is archived', async () => {
  const { reminderId } = await seedDocument(services, vehicle, { title: 'My license', vehicleId: null });
  await archiveVehicle(services, vehicle.id);
  await launchApp(services);

  await runInApp(() => scheduler.emitTap(reminderId));

  expect(screen.getByRole('heading', { name: 'My license' })).toBeOnTheScreen();
});
