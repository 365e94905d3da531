import {
  addDays,
  addMonths,
  countDaysBetween,
  listMonths,
  toCalendarDate,
  toLocalInstant,
} from '../calendarDate';

it.each([
  ['2025-01-31', 1, '2025-02-28'],
  ['2024-01-31', 1, '2024-02-29'],
  ['2024-02-29', 12, '2025-02-28'],
  ['2025-03-05', 12, '2026-03-05'],
])('adds to %s %i months, giving %s', (date, monthCount, expected) => {
  expect(addMonths(date, monthCount)).toBe(expected);
});

it.each([0, 21, 23])('keeps the local date of an instant at hour %i', (hour) => {
  expect(toCalendarDate(new Date(2025, 3, 30, hour))).toBe('2025-04-30');
});

it.each(['2027-03-14', '2027-11-07', '2027-04-04', '2027-09-05'])(
  'returns 09:00 local time on the daylight saving transition of %s',
  (date) => {
    const instant = toLocalInstant(date, 9);

    expect([toCalendarDate(instant), instant.getHours()]).toEqual([date, 9]);
  },
);

it('counts whole days across every daylight saving transition of a year', () => {
  const offsets = Array.from({ length: 366 }, (_, index) => index);

  expect(offsets.map((offset) => countDaysBetween('2027-01-01', addDays('2027-01-01', offset)))).toEqual(
    offsets,
  );
});

it('lists the months that a range overlaps', () => {
  expect(listMonths({ startDate: '2026-11-30', endDate: '2027-01-01' })).toEqual([
    '2026-11',
    '2026-12',
    '2027-01',
  ]);
});
