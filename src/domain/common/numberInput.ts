import { normalizeText } from './words';

export interface AmbiguousNumber {
  status: 'ambiguous';
  groupedValue: number;
  decimalValue: number;
  separator: string;
}

export type NumberInputResult =
  { status: 'parsed'; value: number; fractionDigitCount: number } | AmbiguousNumber | { status: 'invalid' };

/** One separator before exactly three digits, as in `1,234`: a group separator or a decimal separator. */
const AMBIGUOUS_PATTERN = /^(?!0[.,])\d{1,3}([.,])\d{3}$/;

/** Each pattern captures the integer part, then the fraction. Groups of two digits are Indian notation. */
const NUMBER_PATTERNS = [
  /^(\d*)(?:[.,](\d*))?$/,
  /^(\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/,
  /^(\d{1,3}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^(\d{1,3}(?:[ '’]\d{3})+)(?:[.,](\d*))?$/,
];

/** Parses a non-negative number that has a decimal point or a decimal comma, and optional digit grouping. */
export function parseNumberInput(input: string): NumberInputResult {
  // NFKC maps full-width digits and no-break spaces to ASCII.
  const text = normalizeText(input, 'NFKC').trim();
  if (!/\d/.test(text)) return { status: 'invalid' };

  const separator = AMBIGUOUS_PATTERN.exec(text)?.[1];
  if (separator) {
    const groupedValue = Number(text.replace(separator, ''));
    return { status: 'ambiguous', groupedValue, decimalValue: groupedValue / 1000, separator };
  }

  for (const pattern of NUMBER_PATTERNS) {
    const match = pattern.exec(text);
    if (!match) continue;
    const [, integerPart = '', fraction = ''] = match;
    return {
      status: 'parsed',
      value: Number(`${integerPart.replace(/\D/g, '')}.${fraction}`),
      fractionDigitCount: fraction.length,
    };
  }
  return { status: 'invalid' };
}
