import { TODAY } from '../../../../testing/builders';
import { summarizeSpending } from '../spendingSummary';

function buildTotal(month, amountHundredths, currency = 'EUR') {
  return { month, amountHundredths, currency, category: 'fuel' };
}

it('includes months without expenses in the chart', () => {
  const { buckets } = summarizeSpending([buildTotal('2026-09', 100)], 'EUR', 'sixMonths', TODAY);

  expect(buckets.map(({ total }) => total.amountHundredths)).toEqual([0, 100, 0, 0, 0, 0]);
});

it('keeps other currencies out of the chart', () => {
  const { buckets } = summarizeSpending(
    [buildTotal('2027-01', 100), buildTotal('2027-01', 900, 'CHF')],
    'EUR',
    'sixMonths',
    TODAY,
  );

  expect(buckets.at(-1).categoryTotals).toEqual([
    { category: 'fuel', amountHundredths: 100, currency: 'EUR' },
  ]);
});

it('averages over the months since the first expense', () => {
  expect(
    summarizeSpending([buildTotal('2026-12', 1000)], 'EUR', 'twelveMonths', TODAY).monthlyAverage
      .amountHundredths,
  ).toBe(500);
});

it('groups more than 12 months by year', () => {
  const { buckets } = summarizeSpending([buildTotal('2025-03', 100)], 'EUR', 'allTime', TODAY);

  expect(buckets.map(({ key }) => key)).toEqual(['2025', '2026', '2027']);
});
