import { parseNumberInput } from '../../domain/common/numberInput';
import { isUnitWord } from '../../domain/common/unitNames';
import { splitWords } from '../../domain/common/words';

export type DecimalSeparator = '.' | ',';

export interface NumberCell {
  /** The value under each decimal separator. The two differ only for text such as `1,234`. */
  values: Record<DecimalSeparator, number>;
  /** The decimal separator that the text proves. */
  provenSeparator: DecimalSeparator | null;
  /** The separator of text such as `1,234`, which is either decimal or grouping. */
  ambiguousSeparator: DecimalSeparator | null;
}

const MAX_NUMBER_LENGTH = 40;
const PLACEHOLDER_PATTERN = /^([$€£]?\s*[-–—?]*|n\/?a|nan|null|none|free)$/i;
/** Captures the prefix, the digits, the exponent and the suffix. */
const NUMBER_PATTERN = /^(\D*?)((?:(?<![a-z])[.,])?\d[\d.,'’ ]*?)(?:e([+-]?\d{1,2}))?(\D*)$/i;

export function getOtherSeparator(separator: DecimalSeparator): DecimalSeparator {
  return separator === '.' ? ',' : '.';
}

/** Returns whether `cell` is empty or a placeholder for no value, such as `n/a`. */
export function isBlankCell(cell: string): boolean {
  return PLACEHOLDER_PATTERN.test(cell);
}

/** Parses a number with an optional sign, exponent, currency and unit. Any other text gives null. */
export function parseNumberCell(cell: string): NumberCell | null {
  if (cell === '' || cell.length > MAX_NUMBER_LENGTH) return null;
  const [, prefix = '', digits = '', exponent, suffix = ''] =
    NUMBER_PATTERN.exec(cell.normalize('NFKC')) ?? [];
  const result = parseNumberInput(digits);
  if (result.status === 'invalid' || !splitWords(`${prefix} ${suffix}`.trim()).every(isUnitWord)) return null;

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
    };
  }

  const value = toValue(result.status === 'ambiguous' ? result.decimalValue : result.value);
  if (Number.isNaN(value)) return null;
  const isGrouping = lastSeparator !== null && separators.at(-2) === lastSeparator;
  return {
    values: { '.': value, ',': value },
    provenSeparator: isGrouping ? getOtherSeparator(lastSeparator) : lastSeparator,
    ambiguousSeparator: null,
  };
}

/** Parses a number that is expected to be below 1,000, so that `11,308` is 11.308. */
export function parseSmallNumber(cell: string): number | null {
  const number = parseNumberCell(cell);
  return number && number.values[number.ambiguousSeparator ?? '.'];
}

/** Parses a number that is expected to have few decimals, so that `44.600` is 44600. */
export function parseLargeNumber(cell: string): number | null {
  const number = parseNumberCell(cell);
  return number && number.values[getOtherSeparator(number.ambiguousSeparator ?? '.')];
}
