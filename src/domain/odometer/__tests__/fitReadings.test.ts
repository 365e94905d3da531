import fc from 'fast-check';
import { addDays } from '../../common/calendarDate';
import { findContradictedReading, fitReadings } from '../fitReadings';

const START_DATE = '2026-01-01';
const CURRENT_DATE = '2027-01-08';

/** Each entry is `[dayIndex, odometer, 'confirmed'?]`, in the order of entry. */
function buildReadings(...entries) {
  return entries.map(([dayIndex, odometer, flag], index) => ({
    id: String(index),
    date: addDays(START_DATE, dayIndex),
    odometer,
    isOdometerConfirmed: flag === 'confirmed',
    createdAt: new Date(index * 1000).toISOString(),
  }));
}

function describeFit(readings, unit = 'km') {
  const { fittingReadings, marks } = fitReadings(readings, unit, CURRENT_DATE);
  const markedReadings = readings.filter(({ id }) => marks.has(id));
  return {
    current: fittingReadings.at(-1)?.odometer,
    marks: Object.fromEntries(markedReadings.map(({ id, odometer }) => [odometer, marks.get(id)])),
  };
}

const HISTORY = [
  [0, 42_000],
  [20, 43_000],
  [40, 44_000],
];

describe('fitReadings', () => {
  // prettier-ignore
  it.each([
    ['has no current reading without readings', [], undefined, {}],
    ['accepts 2,000 km in a day', [[0, 1000], [1, 3000]], 3000, {}],
    ['marks 2,001 km in a day', [[0, 1000], [1, 3001]], 1000, { 3001: 'mistyped' }],
    ['accepts one day’s readings in any order', [[0, 1500], [0, 1200]], 1500, {}],
    ['keeps the current reading when an old one is added', [[300, 50_000], [0, 30_000]], 50_000, {}],
    ['marks a first reading that lacks a digit', [[0, 8100], [7, 81_600, 'confirmed'], [14, 82_200]], 82_200, { 8100: 'mistyped' }],
    ['marks an unconfirmed lower reading', [...HISTORY, [41, 4410]], 44_000, { 4410: 'mistyped' }],
    ['makes a confirmed lower reading current', [...HISTORY, [41, 4410, 'confirmed']], 4410, { 4410: 'restart' }],
    ['makes a confirmed lower reading of the same day current', [...HISTORY, [40, 43_900, 'confirmed']], 43_900, { 43900: 'restart' }],
    ['marks a confirmed reading when the next agrees with the older history', [...HISTORY, [41, 4410, 'confirmed'], [41, 44_100]], 44_100, { 4410: 'mistyped' }],
    ['prefers the older history when the next reading agrees with both', [...HISTORY, [41, 4410, 'confirmed'], [200, 45_000]], 45_000, { 4410: 'mistyped' }],
    ['keeps both sides of a replaced odometer', [...HISTORY, [41, 10, 'confirmed'], [50, 400]], 400, { 10: 'restart' }],
    ['marks the reading that a confirmed correction replaced', [...HISTORY, [60, 54_000], [61, 45_000, 'confirmed'], [70, 45_500]], 45_500, { 54000: 'mistyped' }],
    ['marks a reading dated a year ahead', [...HISTORY, [700, 44_500]], 44_000, { 44500: 'mistyped' }],
  ])('%s', (_, entries, current, marks) => {
    expect(describeFit(buildReadings(...entries))).toEqual({ current, marks });
  });

  it('applies the daily limit in miles', () => {
    expect(describeFit(buildReadings([0, 1000], [1, 2300]), 'mi').marks).toEqual({ 2300: 'mistyped' });
  });

  it('does not depend on the order of its input', () => {
    const entry = fc.tuple(fc.nat(10), fc.nat(9000), fc.constantFrom('confirmed', '', '', ''));
    fc.assert(
      fc.property(fc.array(entry), (entries) => {
        const readings = buildReadings(...entries);

        expect(describeFit(readings.toReversed())).toEqual(describeFit(readings));
      }),
    );
  });
});

describe('findContradictedReading', () => {
  // prettier-ignore
  it.each([
    ['a first reading', [], [0, 90_000], undefined],
    ['a back-dated reading that fits', HISTORY, [10, 42_500], undefined],
    ['a reading after an entry dated a year ahead', [...HISTORY, [700, 44_500]], [60, 45_000], undefined],
    ['a reading that exposes a confirmed typo', [...HISTORY, [41, 4410, 'confirmed']], [42, 44_100], undefined],
    ['a jump', HISTORY, [41, 440_000], 44_000],
    ['a reading below an earlier day’s', HISTORY, [41, 43_500], 44_000],
    ['a back-dated reading below an earlier day’s', HISTORY, [30, 42_500], 43_000],
    ['a back-dated reading above a later day’s', HISTORY, [10, 43_500], 43_000],
    ['a back-dated reading above the only other one', [[10, 39_600]], [5, 41_000], 39_600],
    ['the first reading of a replaced odometer', [[0, 90_000], [5, 90_200], [20, 500], [30, 900], [40, 1300]], [10, 12], 90_200],
    ['a back-dated reading after a mistyped first one', [[0, 90_000], [20, 9100], [30, 9200]], [10, 9050], undefined],
    ['a reading before all others', HISTORY, [-10, 41_500], undefined],
    ['a reading far below one of the same day', [[10, 44_000]], [10, 4460], 44_000],
  ])('for %s', (_, entries, candidateEntry, expectedOdometer) => {
    const readings = buildReadings(...entries, candidateEntry);

    const conflict = findContradictedReading(readings.at(-1), readings.slice(0, -1), 'km', CURRENT_DATE);

    expect(conflict?.odometer).toBe(expectedOdometer);
  });
});
