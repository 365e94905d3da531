import { buildReminder, buildVehicle, TODAY } from '../../../../testing/builders';
import { addDays } from '../../common/calendarDate';
import { getDueStatus } from '../../maintenance/dueStatus';
import { planNotifications } from '../notificationPlan';

const FORECAST = { dailyDistance: 50, origin: { date: TODAY, odometer: 44_000 } };

/** Omits the follow-ups. */
function planReminders(reminders, { forecast = null, hour = 12 } = {}) {
  const vehicle = buildVehicle();
  const dueStatuses = reminders.map((reminder) =>
    getDueStatus(buildReminder(reminder), { vehicle, today: TODAY, forecast }),
  );
  const { upcoming: notifications } = planNotifications(
    [{ vehicle, dueStatuses }],
    new Map(),
    new Date(2027, 0, 8, hour),
  );
  return notifications.filter(({ id }) => !id.endsWith(':followUp'));
}

function getInstants(notifications) {
  return notifications.map(({ triggerTime }) => new Date(triggerTime));
}

it('notifies at 09:00 local time, 7 days before and on the due date', () => {
  expect(getInstants(planReminders([{ dueDate: '2027-03-16' }]))).toEqual([
    new Date(2027, 2, 9, 9),
    new Date(2027, 2, 16, 9),
  ]);
});

it.each([
  [8, 1],
  [9, 0],
])('at hour %i plans %i notifications for a reminder due today', (hour, expectedCount) => {
  expect(planReminders([{ dueDate: TODAY }], { hour })).toHaveLength(expectedCount);
});

it('plans nothing for a done reminder', () => {
  expect(planReminders([{ dueDate: '2027-03-16', isDone: true }])).toEqual([]);
});

it('plans nothing for a distance reminder without a forecast', () => {
  expect(planReminders([{ dueOdometer: 45_000 }])).toEqual([]);
});

it('notifies from the estimated date of a distance reminder', () => {
  expect(getInstants(planReminders([{ dueOdometer: 45_000 }], { forecast: FORECAST }))).toEqual([
    new Date(2027, 0, 21, 9),
    new Date(2027, 0, 28, 9),
  ]);
});

it('says which notifications are estimates', () => {
  const notifications = planReminders([{ dueDate: '2027-06-01', dueOdometer: 45_000 }], {
    forecast: FORECAST,
  });

  expect(notifications.map(({ body }) => body.includes('estimated'))).toEqual([true, true, false, false]);
});

it('keeps the 60 earliest notifications of 200 reminders', () => {
  const reminders = Array.from({ length: 200 }, (_, index) => ({
    id: String(200 - index),
    dueDate: addDays(TODAY, (200 - index) * 10),
  }));

  const reminderIds = planReminders(reminders).map(({ reminderId }) => Number(reminderId));

  // The other 9 are the follow-ups of the same 253 days.
  expect(reminderIds).toEqual(Array.from({ length: 51 }, (_, index) => Math.floor(index / 2) + 1));
});

it.each([{ repeatsFromDueDate: true }, { documentType: 'license' }, { expenseCategory: 'tax' }])(
  'also notifies 30 days before a renewal with %j',
  (renewal) => {
    expect(planReminders([{ dueDate: '2027-04-01', ...renewal }])).toMatchObject([
      { body: 'Due in 30 days.', triggerTime: new Date(2027, 2, 2, 9).getTime() },
      { body: 'Due in 7 days.' },
      { body: 'Due today.' },
    ]);
  },
);
