import { MAX_AMOUNT } from '../common/money';

export type KeypadKey = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9' | '.' | 'backspace';

const MAX_INTEGER_DIGITS = String(MAX_AMOUNT).length;

/** Returns the amount text after a press of `key`. Its decimal separator is a point in every region. */
export function applyKey(text: string, key: KeypadKey, maxFractionDigits: number): string {
  if (key === 'backspace') return text.slice(0, -1);

  const [integerPart = '', fraction] = text.split('.');
  if (key === '.') return fraction === undefined && maxFractionDigits > 0 ? `${text || '0'}.` : text;
  if (fraction !== undefined) return fraction.length < maxFractionDigits ? text + key : text;
  if (integerPart === '0') return key;
  return integerPart.length < MAX_INTEGER_DIGITS ? text + key : text;
}
