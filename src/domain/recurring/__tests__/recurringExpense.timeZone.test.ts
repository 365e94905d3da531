import fc from 'fast-check';
import { US_REGION } from '../../../../testing/builders';
import { addDays } from '../../common/calendarDate';
import { listDueDates, sumYearlyCosts } from '../recurringExpense';
import { createRecurringExpenseSchema } from '../recurringExpenseForm';

function buildSchedule(startDate, intervalMonths = 1, endDate = null) {
  return { startDate, intervalMonths, endDate, lastOccurrenceDate: startDate };
}

it.each([
  ['2026-01-31', 1, '2026-05-30', ['2026-02-28', '2026-03-31', '2026-04-30']],
  ['2025-11-30', 3, '2026-08-30', ['2026-02-28', '2026-05-30', '2026-08-30']],
  ['2024-02-29', 12, '2028-03-01', ['2025-02-28', '2026-02-28', '2027-02-28', '2028-02-29']],
])(
  'clamps %s every %d months to short months without drifting',
  (startDate, intervalMonths, today, expected) => {
    expect(listDueDates(buildSchedule(startDate, intervalMonths), today)).toEqual(expected);
  },
);

it('includes the end date and nothing after it', () => {
  expect(listDueDates(buildSchedule('2026-01-15', 1, '2026-03-15'), '2027-01-01')).toEqual([
    '2026-02-15',
    '2026-03-15',
  ]);
});

it('gives the same dates however often the app is opened', () => {
  fc.assert(
    fc.property(
      fc.nat(365),
      fc.constantFrom(1, 3, 12),
      fc.array(fc.nat(200)),
      (startDay, intervalMonths, gaps) => {
        const schedule = buildSchedule(addDays('2024-01-01', startDay), intervalMonths);
        const dates = [schedule.startDate];
        let today = schedule.startDate;

        for (const dayCount of gaps) {
          today = addDays(today, dayCount);
          dates.push(...listDueDates({ ...schedule, lastOccurrenceDate: dates.at(-1) }, today));
        }

        expect(dates.slice(1)).toEqual(listDueDates(schedule, today));
      },
    ),
  );
});

it('totals the yearly cost of each currency separately', () => {
  const recurringExpenses = [
    { amountHundredths: 100, currency: 'EUR', intervalMonths: 1 },
    { amountHundredths: 4000, currency: 'CHF', intervalMonths: 12 },
    { amountHundredths: 50, currency: 'EUR', intervalMonths: 3 },
  ];

  expect(sumYearlyCosts(recurringExpenses, 'EUR')).toEqual([
    { amountHundredths: 1400, currency: 'EUR' },
    { amountHundredths: 4000, currency: 'CHF' },
  ]);
});

describe('the form of a series that started on 31 January', () => {
  const schedule = buildSchedule('2027-01-31');

  function parseFields(changes) {
    const fields = {
      category: 'loan',
      amount: '300',
      currency: 'EUR',
      note: '',
      interval: 'monthly',
      nextDate: '2027-02-28',
      endDate: null,
    };
    return createRecurringExpenseSchema(US_REGION, schedule).safeParse({ ...fields, ...changes });
  }

  it.each([
    [{ amount: '310' }, ['2027-02-28', '2027-03-31']],
    [{ nextDate: '2027-02-05' }, ['2027-02-05', '2027-03-05']],
    [{ interval: 'yearly' }, ['2027-02-28']],
  ])('schedules %j on %j', (changes, expected) => {
    expect(listDueDates({ ...schedule, ...parseFields(changes).data }, '2027-03-31')).toEqual(expected);
  });

  it.each([
    [{ nextDate: '2027-01-31' }, 'Choose a date after the last payment.'],
    [{ amount: '0' }, 'Enter an amount above 0.'],
    [{ amount: '10.5', currency: 'JPY' }, 'JPY has no decimals. Enter a whole amount.'],
    [{ amount: '5,250', currency: 'KWD' }, expect.stringContaining('Type 5,25,')],
  ])('rejects %j', (changes, message) => {
    expect(parseFields(changes).error.issues).toMatchObject([{ message }]);
  });
});
