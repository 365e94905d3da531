import {
  createTestServices,
  readTable,
  seedRecord,
  seedReminder,
  seedVehicle,
} from '../../../../testing/seeds';
import { toCalendarDate } from '../../../domain/common/calendarDate';
import { snoozeReminder } from '../../maintenance/reminderService';
import { saveOdometerReading } from '../../odometer/odometerService';
import { archiveVehicle, deleteVehicle } from '../../vehicles/vehicleService';
import { reconcileNotifications } from '../reconcileNotifications';

let services;
let scheduler;
let vehicle;

beforeEach(async () => {
  services = await createTestServices('2027-01-08T12:00');
  scheduler = services.notificationScheduler;
  scheduler.setPermission('granted');
  vehicle = await seedVehicle(services);
});

/** Returns the first `count` scheduled notifications as `[date, title, body]`. */
async function listSchedule(count) {
  await reconcileNotifications(services);
  const notifications = await scheduler.listScheduledNotifications();
  return notifications
    .slice(0, count)
    .map(({ triggerTime, title, body }) => [toCalendarDate(new Date(triggerTime)), title, body]);
}

it('follows up 7 and 30 days after the due date, and then monthly', async () => {
  await seedReminder(services, vehicle, { title: 'Oil', dueDate: '2027-01-05' });

  expect(await listSchedule(4)).toEqual([
    ['2027-01-12', 'Oil · Daily', '7 days overdue.'],
    ['2027-02-04', 'Oil · Daily', '30 days overdue.'],
    ['2027-03-04', 'Oil · Daily', '58 days overdue.'],
    ['2027-04-04', 'Oil · Daily', '89 days overdue.'],
  ]);
});

it('still follows up on a reminder that is years overdue', async () => {
  await seedReminder(services, vehicle, { dueDate: '2019-04-20' });

  expect((await listSchedule(2)).map(([date]) => date)).toEqual(['2027-01-20', '2027-02-20']);
});

it('sends one follow-up a vehicle, counted from its earliest reminder', async () => {
  for (const [index, title] of ['Oil', 'Tires', 'Belt', 'Wipers', 'Coolant'].entries())
    await seedReminder(services, vehicle, { title, dueDate: `2027-01-0${index + 2}` });
  await seedReminder(services, await seedVehicle(services, { nickname: 'Van' }), {
    title: 'Oil',
    dueDate: '2027-01-07',
  });

  expect(await listSchedule(3)).toEqual([
    ['2027-01-09', '5 reminders need attention · Daily', 'Oil, Tires, Belt and 2 more.'],
    ['2027-01-14', 'Oil · Van', '7 days overdue.'],
    ['2027-02-01', '5 reminders need attention · Daily', 'Oil, Tires, Belt and 2 more.'],
  ]);
});

it('counts a distance follow-up from the first reading past the due odometer', async () => {
  await seedReminder(services, vehicle, { title: 'Tires', dueOdometer: 44_100 });
  for (const odometer of [44_200, 44_300]) {
    services.clock.advanceDays(2);
    await saveOdometerReading(services, vehicle.id, odometer);
  }

  expect(await listSchedule(1)).toEqual([['2027-01-17', 'Tires · Daily', 'Overdue by the odometer.']]);
});

it('follows up on a forecast that no reading has confirmed', async () => {
  await saveOdometerReading(services, vehicle.id, 43_200, false, '2026-12-19');
  await seedReminder(services, vehicle, { title: 'Tires', dueOdometer: 44_400 });
  services.clock.advanceDays(11);

  expect(await listSchedule(1)).toEqual([
    [
      '2027-01-25',
      'Tires · Daily',
      'Probably overdue, estimated from your recent driving. Check your odometer.',
    ],
  ]);
});

it('notifies once for a reminder of all vehicles', async () => {
  await seedVehicle(services, { nickname: 'Van' });
  await seedReminder(services, vehicle, { title: 'License', vehicleId: null, dueDate: '2027-01-10' });

  expect(await listSchedule(3)).toEqual([
    ['2027-01-10', 'License', 'Due today.'],
    ['2027-01-17', 'License', '7 days overdue.'],
    ['2027-02-09', 'License', '30 days overdue.'],
  ]);
});

it.each([
  ['archived', archiveVehicle],
  ['deleted', deleteVehicle],
])('notifies for a reminder of all vehicles after the only vehicle is %s', async (_state, removeVehicle) => {
  await seedReminder(services, vehicle, { title: 'License', vehicleId: null, dueDate: '2027-01-10' });

  await removeVehicle(services, vehicle.id);

  expect(await listSchedule(1)).toEqual([['2027-01-10', 'License', 'Due today.']]);
});

it('delivers a follow-up whose alarm was lost exactly once', async () => {
  await seedReminder(services, vehicle, { dueDate: '2027-01-05' });
  await reconcileNotifications(services);
  scheduler.dropAlarms();
  services.clock.setNow('2027-01-12T15:00');

  await reconcileNotifications(services, { shouldRescheduleAll: true });
  await reconcileNotifications(services, { shouldRescheduleAll: true });

  expect(scheduler.deliveredNotifications).toMatchObject([{ body: '7 days overdue.' }]);
});

describe('Remind me later', () => {
  it('moves the next notification and keeps the later ones', async () => {
    const reminder = await seedReminder(services, vehicle, { title: 'Oil', dueDate: '2027-01-18' });

    await snoozeReminder(services, reminder.id, '2027-01-15');

    expect(await listSchedule(2)).toEqual([
      ['2027-01-15', 'Oil · Daily', 'Due in 3 days.'],
      ['2027-01-18', 'Oil · Daily', 'Due today.'],
    ]);
  });

  it('replaces the follow-ups up to its day', async () => {
    const reminder = await seedReminder(services, vehicle, { dueDate: '2027-01-05' });

    await snoozeReminder(services, reminder.id, '2027-02-04');

    expect((await listSchedule(2)).map(([date]) => date)).toEqual(['2027-02-04', '2027-03-04']);
  });

  it('keeps the follow-up of another reminder', async () => {
    const reminder = await seedReminder(services, vehicle, { dueDate: '2027-01-05' });
    await seedReminder(services, vehicle, { title: 'Tires', dueDate: '2027-01-06' });

    await snoozeReminder(services, reminder.id, '2027-02-01');

    expect(await listSchedule(1)).toEqual([['2027-01-12', 'Tires · Daily', '6 days overdue.']]);
  });

  it('ends when the job is done', async () => {
    const reminder = await seedReminder(services, vehicle, { dueDate: '2027-01-05', repeatMonths: 12 });
    await snoozeReminder(services, reminder.id, '2027-02-01');

    await seedRecord(services, vehicle, { reminderId: reminder.id });

    expect(await readTable(services, 'reminders')).toMatchObject([
      { dueDate: '2028-01-08', snoozeDate: null },
    ]);
  });
});
