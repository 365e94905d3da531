import { buildReminder, buildVehicle, TODAY, US_REGION } from '../../../../testing/builders';
import { createFormatter } from '../../common/formatter';
import { describeRemainder, getElapsedFraction } from '../dueDescription';
import { getDueStatus } from '../dueStatus';

function getStatus(reminder) {
  return getDueStatus(buildReminder(reminder), {
    vehicle: buildVehicle({ odometer: 44_000 }),
    today: TODAY,
    forecast: null,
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
