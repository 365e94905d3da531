import { TODAY } from '../../../../testing/builders';
import { addDays } from '../../common/calendarDate';
import { estimateDateAtOdometer, estimateDistanceForecast } from '../distanceForecast';

function estimateForecast(odometersByAgeDays) {
  const readings = Object.entries(odometersByAgeDays).map(([ageDays, odometer]) => ({
    date: addDays(TODAY, -ageDays),
    odometer,
  }));
  return estimateDistanceForecast(readings, TODAY);
}

it('divides the distance by the days between two readings', () => {
  expect(estimateForecast({ 0: 44_000, 20: 43_200 }).dailyDistance).toBe(40);
});

it.each([
  ['one reading', { 0: 44_000 }],
  ['readings less than 14 days apart', { 0: 44_000, 13: 43_000 }],
  ['readings that are years old', { 500: 44_000, 600: 40_000 }],
  ['a vehicle that has not moved', { 0: 44_000, 60: 44_000 }],
])('gives no forecast for %s', (_description, readings) => {
  expect(estimateForecast(readings)).toBeNull();
});

it('counts from the date of the last reading', () => {
  const forecast = estimateForecast({ 10: 44_000, 30: 43_200 });

  expect(estimateDateAtOdometer(forecast, 45_000)).toBe(addDays(TODAY, 15));
});
