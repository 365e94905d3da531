import { z } from 'zod';
import { MAX_ODOMETER } from '../odometer/odometer';
import { getCurrencyFractionDigits, MAX_AMOUNT, toHundredths, type CurrencyCode } from './money';
import { parseNumberInput } from './numberInput';
import type { Region } from './region';

export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 1000;

interface NumberFieldRules {
  requiredMessage: string;
  maxFractionDigits: number;
  /** Returns the role of the separator in input such as `1,234`, or null to reject the input as ambiguous. */
  getSeparatorRole: (separator: string) => 'group' | 'decimal' | null;
}

/** Returns a schema that parses the text of a number field. */
export function createNumberSchema(rules: NumberFieldRules): z.ZodType<number, string> {
  return z.string().transform((input, context) => {
    function rejectInput(message: string): never {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    }

    const text = input.trim();
    if (text === '') return rejectInput(rules.requiredMessage);
    if (text.startsWith('-')) return rejectInput('This can’t be negative.');

    const result = parseNumberInput(text);
    if (result.status === 'invalid') return rejectInput('Enter a number, using digits only.');
    if (result.status === 'ambiguous') {
      const role = rules.getSeparatorRole(result.separator);
      if (role) return role === 'group' ? result.groupedValue : result.decimalValue;
      return rejectInput(`${text} can be read two ways. Type ${result.groupedValue}, or use fewer decimals.`);
    }
    if (result.fractionDigitCount > rules.maxFractionDigits) {
      return rejectInput(describeFractionLimit(rules.maxFractionDigits));
    }
    return result.value;
  });
}

function describeFractionLimit(maxFractionDigits: number): string {
  if (maxFractionDigits === 0) return 'Enter a whole number.';
  return maxFractionDigits === 1 ? 'Use at most 1 decimal.' : `Use at most ${maxFractionDigits} decimals.`;
}

/** Returns a schema that parses an amount into integer hundredths. */
export function createAmountSchema(region: Region): z.ZodType<number, string> {
  return createNumberSchema({
    requiredMessage: 'Enter an amount.',
    maxFractionDigits: 2,
    getSeparatorRole: (separator) => (separator === region.groupSeparator ? 'group' : null),
  })
    .refine((amount) => amount > 0, 'Enter an amount above 0.')
    .refine((amount) => amount <= MAX_AMOUNT, 'Enter an amount of at most 1 million.')
    .transform(toHundredths);
}

/** Returns the field error for a fractional amount in a currency without minor units, otherwise null. */
export function findMinorUnitError(amountHundredths: number, currency: CurrencyCode): string | null {
  const isRepresentable = getCurrencyFractionDigits(currency) > 0 || amountHundredths % 100 === 0;
  return isRepresentable ? null : `${currency} has no decimals. Enter a whole amount.`;
}

/** Returns a schema for an odometer reading or a distance, where `44,600` and `44.600` are both 44600. */
export function createDistanceSchema(requiredMessage: string): z.ZodType<number, string> {
  return createNumberSchema({
    requiredMessage,
    maxFractionDigits: 1,
    getSeparatorRole: () => 'group',
  }).refine((distance) => distance <= MAX_ODOMETER, 'Enter a number below 10 million.');
}

export const odometerSchema = createDistanceSchema('Enter the odometer reading.');

export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Use at most ${maxLength} characters.`);
}

/** Returns a schema for a required title or name. */
export function createNameSchema(requiredMessage: string): z.ZodString {
  return createTextSchema(MAX_NAME_LENGTH).min(1, requiredMessage);
}

/** Returns a schema that maps blank text to null and passes other text to `schema`. */
export function allowBlank<Output>(schema: z.ZodType<Output, string>): z.ZodType<Output | null, string> {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(schema.nullable());
}

export const noteSchema = allowBlank(createTextSchema(MAX_NOTE_LENGTH));
