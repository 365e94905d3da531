import { GERMAN_REGION, TODAY, US_REGION } from '../../../../testing/builders';
import { createFormatter } from '../formatter';

const usFormatter = createFormatter(US_REGION, TODAY);
const germanFormatter = createFormatter(GERMAN_REGION, TODAY);

it('writes an amount before its currency code', () => {
  expect(usFormatter.formatMoney({ amountHundredths: 10_050, currency: 'EUR' })).toBe('100.50 EUR');
});

it('uses the separators of the region', () => {
  expect(germanFormatter.formatMoney({ amountHundredths: 100_000_000, currency: 'EUR' })).toBe(
    '1.000.000,00 EUR',
  );
});

it('omits decimals for a currency without minor units', () => {
  expect(usFormatter.formatMoney({ amountHundredths: 550_000, currency: 'JPY' })).toBe('5,500 JPY');
});

it('omits digit grouping from the text of an amount field', () => {
  expect(germanFormatter.formatAmountInput({ amountHundredths: 123_450, currency: 'EUR' })).toBe('1234,50');
});

it.each([
  ['2027-01-08', 'Today'],
  ['2027-01-07', 'Yesterday'],
  ['2027-09-01', 'Sep 1'],
  ['2026-04-30', 'Apr 30, 2026'],
])('shows %s as %s', (date, expected) => {
  expect(usFormatter.formatRelativeDate(date)).toBe(expected);
});

it('puts the day first outside month-first regions', () => {
  expect(germanFormatter.formatDate('2027-01-19')).toBe('19 Jan');
});

it('keeps the first of a month in that month', () => {
  expect(usFormatter.formatMonth('2026-09-01', 'longWithYear')).toBe('September 2026');
});
