import fc from 'fast-check';
import { US_REGION } from '../../../../testing/builders';
import { createAmountSchema } from '../../common/fieldSchemas';
import { applyKey, type KeypadKey } from '../amountKeypad';

/** `<` stands for backspace. */
function typeKeys(keys: string, maxFractionDigits = 2) {
  return [...keys].reduce(
    (text, key) => applyKey(text, key === '<' ? 'backspace' : (key as KeypadKey), maxFractionDigits),
    '',
  );
}

it.each([
  ['appends digits and a point', '64.10', '64.10'],
  ['prefixes a leading point with 0', '.5', '0.5'],
  ['drops leading zeros', '007', '7'],
  ['ignores a second point', '1.2.3', '1.23'],
  ['ignores a third decimal', '1.234', '1.23'],
  ['ignores an eighth integer digit', '12345678', '1234567'],
  ['deletes the last character', '12.<<', '1'],
  ['ignores backspace on empty text', '<<5', '5'],
])('%s', (_rule, keys, expectedText) => {
  expect(typeKeys(keys)).toBe(expectedText);
});

it('ignores the point for a currency without minor units', () => {
  expect(typeKeys('5000.', 0)).toBe('5000');
});

it('reads the keys 5.250 as 5.25 in a currency with three decimals', () => {
  expect(createAmountSchema(US_REGION, 'KWD').parse(typeKeys('5.250'))).toBe(525);
});

it('produces text that parses to the displayed amount where the point groups digits', () => {
  const schema = createAmountSchema(
    {
      countryCode: 'DE',
      currency: 'EUR',
      decimalSeparator: ',',
      groupSeparator: '.',
      uses24HourClock: true,
    },
    'EUR',
  );
  const keySequences = fc.string({ unit: fc.constantFrom(...'0123456789..<'), maxLength: 12 });

  fc.assert(
    fc.property(keySequences, (keys) => {
      const text = typeKeys(keys);
      fc.pre(Number(text) > 0 && Number(text) <= 1_000_000);
      expect(schema.parse(text)).toBe(Math.round(Number(text) * 100));
    }),
  );
});
