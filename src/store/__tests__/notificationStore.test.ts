import { createTestServices, seedReminder, seedSettings, seedVehicle } from '../../../testing/seeds';
import { createNotificationStore } from '../notificationStore';

const DUE_TODAY = { body: 'Due today.', triggerTime: new Date(2027, 0, 9, 9).getTime() };

let services;
let scheduler;
let vehicle;
let reminder;
let store;

async function launchAt(localDateTime) {
  services.clock.setNow(localDateTime);
  store = await createNotificationStore(services);
  await store.getState().synchronizeNotifications();
}

async function resumeAt(localDateTime) {
  services.clock.setNow(localDateTime);
  await store.getState().synchronizeNotifications();
}

beforeEach(async () => {
  services = await createTestServices('2027-01-08T12:00');
  scheduler = services.notificationScheduler;
  scheduler.setPermission('granted');
  vehicle = await seedVehicle(services);
  reminder = await seedReminder(services, vehicle, { dueDate: '2027-01-09', dueOdometer: null });
  await launchAt('2027-01-08T12:00');
});

describe('after the system lost the alarms', () => {
  beforeEach(() => scheduler.dropAlarms());

  it('schedules them again at launch', async () => {
    await launchAt('2027-01-08T18:00');

    scheduler.fireAlarms(DUE_TODAY.triggerTime);

    expect(scheduler.deliveredNotifications).toMatchObject([DUE_TODAY]);
  });

  it('delivers the missed notification of today', async () => {
    await launchAt('2027-01-09T15:00');

    expect(scheduler.deliveredNotifications).toMatchObject([DUE_TODAY]);
  });

  it('drops the missed notification of yesterday', async () => {
    await launchAt('2027-01-10T08:00');

    expect(scheduler.deliveredNotifications).toEqual([]);
  });
});

describe('while the 9:00 alarm is late', () => {
  it.each([
    ['a launch', launchAt],
    ['a return to the foreground', resumeAt],
  ])('delivers the notification exactly once after %s', async (_, openAppAt) => {
    await openAppAt('2027-01-09T09:05');
    await openAppAt('2027-01-09T09:06');

    scheduler.fireAlarms(DUE_TODAY.triggerTime);

    expect(scheduler.deliveredNotifications).toMatchObject([DUE_TODAY]);
  });

  it.each([
    ['the due date moved', () => seedReminder(services, vehicle, { ...reminder, dueDate: '2027-06-01' })],
    ['notifications were turned off', () => seedSettings(services, { areNotificationsEnabled: false })],
  ])('delivers nothing after %s', async (_, applyChange) => {
    await applyChange();
    await resumeAt('2027-01-09T09:05');

    scheduler.fireAlarms(DUE_TODAY.triggerTime);

    expect(scheduler.deliveredNotifications).toEqual([]);
  });
});

it('does not repeat a delivered notification at launch', async () => {
  scheduler.fireAlarms(DUE_TODAY.triggerTime);

  await launchAt('2027-01-09T09:05');

  expect(scheduler.deliveredNotifications).toMatchObject([DUE_TODAY]);
});

it('reschedules only once a launch', async () => {
  const scheduleNotification = jest.spyOn(scheduler, 'scheduleNotification');

  await resumeAt('2027-01-08T18:00');

  expect(scheduleNotification).not.toHaveBeenCalled();
});
