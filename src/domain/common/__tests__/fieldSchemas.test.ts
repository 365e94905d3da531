import fc from 'fast-check';
import { GERMAN_REGION, TODAY, US_REGION } from '../../../../testing/builders';
import { createAmountSchema, odometerSchema } from '../fieldSchemas';
import { createFormatter } from '../formatter';

describe.each([US_REGION, GERMAN_REGION])('an amount in $countryCode', (region) => {
  const amountSchema = createAmountSchema(region, 'EUR');

  it.each([
    ['572,69', 57_269],
    ['34.92', 3492],
    ['34,92', 3492],
    [' 40 ', 4000],
    ['.5', 50],
    ['12.', 1200],
    ['0.01', 1],
    ['1,234.56', 123_456],
    ['1.234,56', 123_456],
    ['1\u202f234,56', 123_456],
    ['1’234.56', 123_456],
    ['1,00,000', 10_000_000],
    ['１２．５', 1250],
    ['1,000,000', 100_000_000],
  ])('reads %j as %i hundredths', (text, expected) => {
    expect(amountSchema.parse(text)).toBe(expected);
  });

  it.each([
    ['', 'Enter an amount.'],
    ['0', 'Enter an amount above 0.'],
    ['-5', 'This can’t be negative.'],
    ['1000000.01', 'Enter an amount of at most 1 million.'],
    ['0.005', 'Use at most 2 decimals.'],
    ['1e3', 'Enter a number, using digits only.'],
    ['1.2.3', 'Enter a number, using digits only.'],
    ['12 50', 'Enter a number, using digits only.'],
  ])('rejects %j with its reason', (text, expected) => {
    expect(amountSchema.safeParse(text).error.issues[0].message).toBe(expected);
  });

  it('reads every formatted amount back unchanged', () => {
    const { formatAmount } = createFormatter(region, TODAY);
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 100_000_000 }), (amountHundredths) => {
        expect(amountSchema.parse(formatAmount({ amountHundredths, currency: 'EUR' }))).toBe(
          amountHundredths,
        );
      }),
    );
  });
});

it('reads the group separator of the region before three digits as grouping', () => {
  expect(createAmountSchema(US_REGION, 'USD').parse('1,200')).toBe(120_000);
});

it('rejects the decimal separator of the region before three digits as ambiguous', () => {
  expect(createAmountSchema(US_REGION, 'USD').safeParse('1.200').error.issues[0].message).toMatch(
    /1.200 can be read two ways/,
  );
});

it.each([
  ['5.250', 'KWD', US_REGION, 'Type 5.25,'],
  ['5.255', 'KWD', US_REGION, 'Type 5.26,'],
  ['5.000', 'OMR', GERMAN_REGION, 'Type 5,'],
  ['5,250', 'TND', US_REGION, 'Type 5,25,'],
])('advises two decimals for %s in %s', (text, currency, region, expected) => {
  expect(createAmountSchema(region, currency).safeParse(text).error.issues[0].message).toContain(expected);
});

it.each([
  ['44,600', 44_600],
  ['44.600', 44_600],
  ['44 600', 44_600],
  ['044600', 44_600],
  ['044,600', 44_600],
  ['44600,5', 44_600.5],
  ['0', 0],
])('reads the odometer %j as %d', (text, expected) => {
  expect(odometerSchema.parse(text)).toBe(expected);
});

it.each(['10000000', '44,60', '4,4600', '1234,000'])('rejects the odometer %j', (text) => {
  expect(odometerSchema.safeParse(text).success).toBe(false);
});
