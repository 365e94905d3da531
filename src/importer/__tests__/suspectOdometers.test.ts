import { addDays } from '../../domain/common/calendarDate';
import { listSuspectReadings } from '../plan/suspectOdometers';

it.each([
  ['nothing in a steady history', [50_000, 50_400, 50_800, 51_200], []],
  ['nothing after a long holiday trip', [50_000, 50_400, 50_800, 54_000], []],
  ['an extra digit in the middle', [50_000, 504_000, 50_800, 51_200], [504_000]],
  ['a missing digit in the middle', [50_000, 50_400, 5080, 51_200], [5080]],
  ['a missing digit in the first reading', [5000, 50_400, 50_800, 51_200], [5000]],
  ['an extra digit in the last reading', [50_000, 50_400, 50_800, 512_000], [512_000]],
  ['a wrong first digit in the last reading', [50_000, 50_400, 50_800, 61_200], [61_200]],
  ['an extra digit in the last two readings', [50_000, 50_400, 50_800, 512_000, 512_400], [512_000, 512_400]],
  ['an extra digit in the second of two readings', [50_000, 504_000], [504_000]],
])('finds %s, with ten days between readings', (_name, odometers, expectedOdometers) => {
  const readings = odometers.map((odometer, index) => ({
    odometer,
    date: addDays('2026-03-01', index * 10),
  }));

  expect(listSuspectReadings(readings, 'km').map(({ odometer }) => odometer)).toEqual(expectedOdometers);
});
