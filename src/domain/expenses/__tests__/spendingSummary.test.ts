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

  expect(buckets.at(-1).groupTotals).toEqual([{ group: 'fuel', amountHundredths: 100, currency: 'EUR' }]);
});

function summarizeCategories(amounts) {
  const totals = Object.entries(amounts).map(([category, amount]) => ({
    ...buildTotal('2027-01', amount),
    category,
  }));
  return summarizeSpending(totals, 'EUR', 'sixMonths', TODAY);
}

it('charts the three largest categories and the sum of the rest', () => {
  const { buckets } = summarizeCategories({ fuel: 300, parking: 20, loan: 900, wash: 10, other: 400 });

  expect(buckets.at(-1).groupTotals).toMatchObject([
    { group: 'loan', amountHundredths: 900 },
    { group: 'other', amountHundredths: 400 },
    { group: 'fuel', amountHundredths: 300 },
    { group: 'remainder', amountHundredths: 30 },
  ]);
});

it('names the rest when it is one category', () => {
  const { groups } = summarizeCategories({ fuel: 300, parking: 20, loan: 900, tax: 400 });

  expect(groups).toEqual(['loan', 'tax', 'fuel', 'parking']);
});

it('groups more than 12 months by year', () => {
  const { buckets } = summarizeSpending([buildTotal('2025-03', 100)], 'EUR', 'allTime', TODAY);

  expect(buckets.map(({ key }) => key)).toEqual(['2025', '2026', '2027']);
});
