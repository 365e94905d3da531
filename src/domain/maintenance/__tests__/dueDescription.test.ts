import { buildReminder, buildVehicle, TODAY, US_REGION } from '../../../../testing/builders';
import { addDays } from '../../common/calendarDate';
import { createFormatter } from '../../common/formatter';
import { describeRemainder, getElapsedFraction } from '../dueDescription';
import { getDueStatus } from '../dueStatus';

function getStatus(reminder, forecast = null) {
  return getDueStatus(buildReminder(reminder), {
    vehicle: buildVehicle({ odometer: 44_000 }),
    today: TODAY,
    forecast,
  });
}

it.each([
  [{ dueDate: '2027-01-07' }, '1 day overdue'],
  [{ dueDate: '2027-01-08' }, 'Due today'],
  [{ dueDate: '2027-03-09' }, '60 days left'],
  [{ dueDate: '2029-01-08' }, '24 months left'],
  [{ dueDate: '2034-03-12' }, '7 years left'],
  [{ dueOdometer: 43_780 }, '220 km over'],
  [{ dueOdometer: 44_000 }, 'Due now'],
])('describes %j as %s', (reminder, expected) => {
  const { value, unit } = describeRemainder(getStatus(reminder), 'km', createFormatter(US_REGION, TODAY));

  expect(`${value} ${unit}`).toBe(expected);
});

it.each([
  [46_000, 0.75],
  [43_000, 1],
  [60_000, 0],
])('fills the bar of an 8,000 km interval due at %i to %d', (dueOdometer, expected) => {
  expect(getElapsedFraction(getStatus({ dueOdometer, repeatDistance: 8000 }))).toBe(expected);
});

describe('at 40 km a day', () => {
  function getForecastStatus(reminder, readingAgeDays) {
    const origin = { date: addDays(TODAY, -readingAgeDays), odometer: 44_000 };
    return getStatus(reminder, { dailyDistance: 40, origin });
  }

  it.each([
    [{ dueOdometer: 44_400 }, 55, 'Probably 1,800 km over'],
    [{ dueOdometer: 44_437 }, 55, 'Probably 1,800 km over'],
    [{ dueOdometer: 44_400, dueDate: '2027-01-10' }, 55, 'Probably 1,800 km over'],
    [{ dueOdometer: 44_400, dueDate: '2027-01-05' }, 55, '3 days overdue'],
    [{ dueOdometer: 43_900 }, 55, '100 km over'],
    [{ dueOdometer: 44_400 }, 10, '400 km left'],
    [{ dueOdometer: 44_100 }, 7, '100 km left'],
  ])('describes %j, %i days after the last reading, as %s', (reminder, readingAgeDays, expected) => {
    const status = getForecastStatus(reminder, readingAgeDays);

    const { value, unit } = describeRemainder(status, 'km', createFormatter(US_REGION, TODAY));

    expect(`${value} ${unit}`).toBe(expected);
  });

  it('keeps the state of a reminder that is only probably overdue', () => {
    expect(getForecastStatus({ dueOdometer: 44_400 }, 55).state).toBe('dueSoon');
  });
});
