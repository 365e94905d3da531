import { z } from 'zod';
import { MAX_ODOMETER } from '../odometer/odometer';
import { getCurrencyFractionDigits, MAX_AMOUNT, toHundredths, type CurrencyCode } from './money';
import { parseNumberInput, type AmbiguousNumber } from './numberInput';
import type { Region } from './region';

export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 1000;

// Receipts in these currencies print three decimals, so `5,250` is never assumed to be 5250.
const THREE_DECIMAL_CURRENCIES = new Set(['BHD', 'JOD', 'KWD', 'LYD', 'OMR', 'TND']);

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
      return rejectInput(describeAmbiguity(text, result, rules.maxFractionDigits));
    }
    if (result.fractionDigitCount > rules.maxFractionDigits) {
      return rejectInput(describeFractionLimit(rules.maxFractionDigits));
    }
    return result.value;
  });
}

function describeAmbiguity(
  text: string,
  { groupedValue, separator }: AmbiguousNumber,
  maxFractionDigits: number,
): string {
  // `groupedValue` is the decimal reading in thousandths. Rounding that integer avoids a binary error.
  const roundedValue = Math.round(groupedValue / 10 ** (3 - maxFractionDigits)) / 10 ** maxFractionDigits;
  const decimalText = String(roundedValue).replace('.', separator);
  return `${text} can be read two ways. Type ${decimalText}, or leave out the separator if you mean thousands.`;
}

function describeFractionLimit(maxFractionDigits: number): string {
  if (maxFractionDigits === 0) return 'Enter a whole number.';
  return maxFractionDigits === 1 ? 'Use at most 1 decimal.' : `Use at most ${maxFractionDigits} decimals.`;
}

/** Returns a schema that parses an amount in `currency` into integer hundredths. */
export function createAmountSchema(
  region: Region,
  currency: CurrencyCode,
  zeroMessage = 'Enter an amount above 0.',
): z.ZodType<number, string> {
  const groupSeparator = THREE_DECIMAL_CURRENCIES.has(currency) ? null : region.groupSeparator;
  return createNumberSchema({
    requiredMessage: 'Enter an amount.',
    maxFractionDigits: 2,
    getSeparatorRole: (separator) => (separator === groupSeparator ? 'group' : null),
  })
    .refine((amount) => amount > 0, zeroMessage)
    .refine((amount) => amount <= MAX_AMOUNT, 'Enter an amount of at most 1 million.')
    .refine(
      (amount) => getCurrencyFractionDigits(currency) > 0 || Number.isInteger(amount),
      `${currency} has no decimals. Enter a whole amount.`,
    )
    .transform(toHundredths);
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

/** Returns a schema for a form whose rules depend on its own fields, as an amount does on the selected currency. */
export function createDependentSchema<Fields, Output>(
  createSchema: (fields: Fields) => z.ZodType<Output>,
): z.ZodType<Output, Fields> {
  return z.custom<Fields>().transform((fields, context) => {
    const result = createSchema(fields).safeParse(fields);
    for (const { path, message } of result.error?.issues ?? [])
      context.addIssue({ code: 'custom', path, message });
    return result.data ?? z.NEVER;
  });
}
