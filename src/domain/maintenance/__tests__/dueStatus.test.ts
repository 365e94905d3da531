import { buildReminder, buildVehicle, TODAY } from '../../../../testing/builders';
import { compareUrgency, getDueStatus } from '../dueStatus';

const FORECAST = { dailyDistance: 200, origin: { date: TODAY, odometer: 44_000 } };

function getStatus(reminder, { odometerUnit = 'km', forecast = null } = {}) {
  return getDueStatus(buildReminder(reminder), {
    vehicle: buildVehicle({ odometer: 44_000, odometerUnit }),
    today: TODAY,
    forecast,
  });
}

function sortTitles(reminders, context) {
  return reminders
    .map((reminder) => getStatus(reminder, context))
    .sort(compareUrgency)
    .map(({ reminder }) => reminder.title);
}

it.each([
  ['2027-01-07', 'overdue'],
  ['2027-01-08', 'dueSoon'],
  ['2027-01-22', 'dueSoon'],
  ['2027-01-23', 'upcoming'],
])('on 8 January, a reminder due %s is %s', (dueDate, expected) => {
  expect(getStatus({ dueDate }).state).toBe(expected);
});

it.each([
  [43_999, 'km', 'overdue'],
  [44_000, 'km', 'dueSoon'],
  [44_500, 'km', 'dueSoon'],
  [44_501, 'km', 'upcoming'],
  [44_300, 'mi', 'dueSoon'],
  [44_301, 'mi', 'upcoming'],
])('at 44000, a reminder due at %i %s is %s', (dueOdometer, odometerUnit, expected) => {
  expect(getStatus({ dueOdometer }, { odometerUnit }).state).toBe(expected);
});

it.each([
  ['2027-01-01', 50_000, 'overdue', 'date'],
  ['2027-01-10', 43_000, 'overdue', 'odometer'],
  ['2028-01-01', 44_100, 'dueSoon', 'odometer'],
])('a reminder due %s or at %i is %s by %s', (dueDate, dueOdometer, state, firstLimit) => {
  expect(getStatus({ dueDate, dueOdometer })).toMatchObject({ state, firstLimit });
});

it('does not let a forecast change the due state', () => {
  expect(getStatus({ dueOdometer: 45_000 }, { forecast: FORECAST })).toMatchObject({
    estimatedDate: '2027-01-13',
    state: 'upcoming',
  });
});

it('sorts by due state, with done reminders last', () => {
  const reminders = [
    { title: 'done', dueDate: '2020-01-01', isDone: true },
    { title: 'upcoming', dueDate: '2027-06-01' },
    { title: 'dueSoon', dueDate: '2027-01-09' },
    { title: 'overdue', dueOdometer: 43_000 },
  ];

  expect(sortTitles(reminders)).toEqual(['overdue', 'dueSoon', 'upcoming', 'done']);
});

it('sorts a distance reminder by its estimated date', () => {
  const reminders = [
    { title: 'April', dueDate: '2027-04-01' },
    { title: 'February', dueDate: '2027-02-01' },
    { title: 'March', dueOdometer: 56_000 },
  ];

  expect(sortTitles(reminders, { forecast: FORECAST })).toEqual(['February', 'March', 'April']);
});

it.each([
  ['more than one interval away after a restart', true, { dueOdometer: 5_101 }, '2027-01-05'],
  ['one interval away after a restart', false, { dueOdometer: 5_100 }, '2027-01-05'],
  ['far away without a repeat', true, { dueOdometer: 45_000, repeatDistance: null }, '2027-01-05'],
  ['far away without a restart', false, { dueOdometer: 45_000 }, null],
  ['entered after the restart', false, { dueOdometer: 45_000, dueEntryDate: '2027-01-06' }, '2027-01-05'],
])('a due odometer that is %s needs a review: %s', (_description, expected, reminder, restartDate) => {
  const context = { vehicle: buildVehicle({ odometer: 100 }), today: TODAY, forecast: null, restartDate };

  const status = getDueStatus(
    buildReminder({ repeatDistance: 5_000, dueEntryDate: '2026-06-01', ...reminder }),
    context,
  );

  expect(status.needsOdometerReview).toBe(expected);
});
