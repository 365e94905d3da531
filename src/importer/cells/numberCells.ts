import { parseNumberInput } from '../../domain/common/numberInput';
import { isUnitWord } from '../../domain/common/unitNames';
import { normalizeText, splitWords } from '../../domain/common/words';

export type DecimalSeparator = '.' | ',';

export interface NumberCell {
  /** The value under each decimal separator. The two differ only for text such as `1,234`. */
  values: Record<DecimalSeparator, number>;
  /** The decimal separator that the text proves. */
  provenSeparator: DecimalSeparator | null;
  /** The separator of text such as `1,234`, which is either decimal or grouping. */
  ambiguousSeparator: DecimalSeparator | null;
  /** The text around the digits, which can name a unit or a currency. */
  unitText: string;
}

const MAX_NUMBER_LENGTH = 40;
const PLACEHOLDER_KEYS = ['', 'na', 'nan', 'null', 'none', 'free', 'unknown', 'tbd'];
/** Digits with an optional fraction whose separator cannot be a group separator, as most cells are written. */
const PLAIN_NUMBER_PATTERN = /^\d+(?:([.,])(?:\d\d?|\d{4,}))?$/;
/** Captures the prefix, the digits, the exponent and the suffix. */
const NUMBER_PATTERN = /^(\D*?)((?:(?<![a-z])[.,])?\d[\d.,'’ ]*?)(?:e([+-]?\d{1,2}))?(\D*)$/i;

export function getOtherSeparator(separator: DecimalSeparator): DecimalSeparator {
  return separator === '.' ? ',' : '.';
}

/** Returns whether `cell` is empty or a placeholder for no value, such as `n/a` or `-- kWh`. */
export function isBlankCell(cell: string): boolean {
  return (
    cell === '' ||
    PLACEHOLDER_KEYS.includes(
      splitWords(cell)
        .filter((word) => !isUnitWord(word))
        .join(''),
    )
  );
}

function createNumberCell(
  value: number,
  provenSeparator: DecimalSeparator | null,
  unitText = '',
): NumberCell {
  return { values: { '.': value, ',': value }, provenSeparator, ambiguousSeparator: null, unitText };
}

/** Parses a number with an optional sign, exponent, currency and unit. Any other text gives null. */
export function parseNumberCell(cell: string): NumberCell | null {
  if (cell === '' || cell.length > MAX_NUMBER_LENGTH) return null;
  const plainMatch = PLAIN_NUMBER_PATTERN.exec(cell);
  if (plainMatch)
    return createNumberCell(
      Number(cell.replace(',', '.')),
      (plainMatch[1] ?? null) as DecimalSeparator | null,
    );

  const [, prefix = '', digits = '', exponent, suffix = ''] =
    NUMBER_PATTERN.exec(normalizeText(cell, 'NFKC')) ?? [];
  if (digits === '') return null;
  const result = parseNumberInput(digits);
  const unitText = `${prefix} ${suffix}`.trim();
  if (result.status === 'invalid' || !splitWords(unitText).every(isUnitWord)) return null;

  const sign = /[-−–(]/.test(prefix) || suffix === '-' ? -1 : 1;
  const toValue = (mantissa: number): number =>
    sign * (exponent ? Number(`${mantissa}e${exponent}`) : mantissa);
  const separators = (digits.match(/[.,]/g) ?? []) as DecimalSeparator[];
  const lastSeparator = separators.at(-1) ?? null;

  if (result.status === 'ambiguous' && !exponent) {
    const [decimalValue, groupedValue] = [toValue(result.decimalValue), toValue(result.groupedValue)];
    return {
      values:
        lastSeparator === '.'
          ? { '.': decimalValue, ',': groupedValue }
          : { '.': groupedValue, ',': decimalValue },
      provenSeparator: null,
      ambiguousSeparator: lastSeparator,
      unitText,
    };
  }

  const value = toValue(result.status === 'ambiguous' ? result.decimalValue : result.value);
  if (Number.isNaN(value)) return null;
  const isGrouping = lastSeparator !== null && separators.at(-2) === lastSeparator;
  return createNumberCell(value, isGrouping ? getOtherSeparator(lastSeparator) : lastSeparator, unitText);
}

/** Returns the value of a `number` that is expected to be below 1,000, so that `11,308` is 11.308. */
export function getSmallValue(number: NumberCell | null): number | null {
  return number && number.values[number.ambiguousSeparator ?? '.'];
}

/** Returns the value of a `number` that is expected to have under three decimals, so that `44.600` is 44600. */
export function getLargeValue(number: NumberCell | null): number | null {
  return number && number.values[getOtherSeparator(number.ambiguousSeparator ?? '.')];
}

export function parseSmallNumber(cell: string): number | null {
  return getSmallValue(parseNumberCell(cell));
}

export function parseLargeNumber(cell: string): number | null {
  return getLargeValue(parseNumberCell(cell));
}
