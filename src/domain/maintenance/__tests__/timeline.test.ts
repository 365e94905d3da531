import { findDistanceBetween } from '../timeline';

const VISIT = { odometer: 40_600, odometerMark: null, restartCount: 1 };

it.each([
  ['a fitting reading', {}, 3100],
  ['no reading', { odometer: null }, null],
  ['a mistyped reading', { odometerMark: 'mistyped' }, null],
  ['a reading of a replaced odometer', { restartCount: 0 }, null],
])('measures the distance from a visit with %s', (_name, overrides, expectedDistance) => {
  expect(findDistanceBetween({ ...VISIT, odometer: 37_500, ...overrides }, VISIT)).toBe(expectedDistance);
});
