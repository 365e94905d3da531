import { z } from 'zod';
import { attachmentsSchema } from '../attachments/attachment';
import {
  allowBlank,
  createAmountSchema,
  createDependentSchema,
  createNumberSchema,
  noteSchema,
  odometerSchema,
} from '../common/fieldSchemas';
import { getCurrencyFractionDigits, type CurrencyCode } from '../common/money';
import { isAdditive } from '../fuel/energyType';
import { getEnergyUnit, type FuelUnit } from '../fuel/fuelUnit';
import { checkRepeat, repeatSchema } from '../recurring/repeat';
import {
  EXPENSE_CATEGORIES,
  MAX_FILL_QUANTITY,
  NO_FILL_VALUES,
  type Expense,
  type FillValues,
} from './expense';
import { QUANTITY_FRACTION_DIGITS, type ExpenseFields, type FieldContext } from './expenseFields';

type UnstoredField = 'amount' | 'unitPrice' | 'isFree' | 'calculatedFigure' | 'repeat' | 'attachments';

/** The validated output of the expense form. */
export type ExpenseValues = Pick<Expense, Exclude<keyof ExpenseFields, UnstoredField> | 'amountHundredths'> &
  Pick<ExpenseFields, 'repeat' | 'attachments'>;

interface SchemaContext extends Pick<FieldContext, 'region' | 'volumeUnit'> {
  /** The expense being edited. */
  storedExpense?: Expense;
}

// No fill reaches 1,000, so the separator in `11,308` is always decimal.
export const quantitySchema = createNumberSchema({
  requiredMessage: 'Enter a number.',
  maxFractionDigits: QUANTITY_FRACTION_DIGITS,
  getSeparatorRole: () => 'decimal',
}).refine((quantity) => quantity > 0, 'Enter a number above 0.');

/** The separator in `1,679` is decimal, except in a currency without minor units, whose prices reach thousands. */
export function createPriceSchema(currency: CurrencyCode): z.ZodType<number, string> {
  return createNumberSchema({
    requiredMessage: 'Enter a price.',
    maxFractionDigits: 4,
    getSeparatorRole: () => (getCurrencyFractionDigits(currency) > 0 ? 'decimal' : 'group'),
  }).refine((price) => price > 0, 'Enter a price above 0, or turn on Free.');
}

/** Keeps `storedQuantity` when `quantity` is its rounded display value, so that saving does not change it. */
function toStoredQuantity(
  quantity: number,
  { storedQuantityPerUnit }: FuelUnit,
  storedQuantity: number,
): number {
  const displayedQuantity = Number(
    (storedQuantity / storedQuantityPerUnit).toFixed(QUANTITY_FRACTION_DIGITS),
  );
  return quantity === displayedQuantity ? storedQuantity : quantity * storedQuantityPerUnit;
}

function createCostSchema(
  { category, currency, isFree }: ExpenseFields,
  { region, storedExpense }: SchemaContext,
): z.ZodType<number | null, string> {
  if (category === 'fuel' && isFree) return z.string().transform(() => 0);
  const zeroMessage = category === 'fuel' ? 'Enter an amount above 0, or turn on Free.' : undefined;
  const schema = createAmountSchema(region, currency, zeroMessage);
  // An imported fill without a price can be edited without inventing one.
  return category === 'fuel' && storedExpense?.amountHundredths === null ? allowBlank(schema) : schema;
}

function createFillSchema(
  fields: ExpenseFields,
  { volumeUnit, storedExpense }: SchemaContext,
): z.ZodType<FillValues> {
  if (fields.category !== 'fuel') return z.transform(() => NO_FILL_VALUES);
  const { currency, energyType, isFree } = fields;
  const fuelUnit = getEnergyUnit(energyType, volumeUnit);
  const maxQuantity = Math.floor(MAX_FILL_QUANTITY / fuelUnit.storedQuantityPerUnit);
  return z
    .object({
      quantity: allowBlank(
        quantitySchema
          .transform((quantity) => toStoredQuantity(quantity, fuelUnit, storedExpense?.quantity ?? 0))
          .refine(
            (quantity) => quantity <= MAX_FILL_QUANTITY,
            `Enter at most ${maxQuantity} ${fuelUnit.symbol}.`,
          ),
      ),
      // The price is not stored, since it follows from the amount and the quantity.
      unitPrice:
        isFree || fields.calculatedFigure === 'unitPrice'
          ? z.string()
          : allowBlank(createPriceSchema(currency)),
      tripDistance: allowBlank(
        odometerSchema.refine((distance) => distance > 0, 'Enter a distance above 0.'),
      ),
    })
    .transform(({ quantity, tripDistance }) => ({
      energyType,
      quantity,
      tripDistance,
      isFullTank: fields.isFullTank && !isAdditive(energyType),
      hasMissedFill: fields.hasMissedFill && !isAdditive(energyType),
    }));
}

function createValuesSchema(fields: ExpenseFields, context: SchemaContext): z.ZodType<ExpenseValues> {
  return z
    .object({
      vehicleId: z.string(),
      date: z.iso.date(),
      category: z.enum(EXPENSE_CATEGORIES),
      amount: createCostSchema(fields, context),
      currency: z.string(),
      odometer: allowBlank(odometerSchema),
      note: noteSchema,
      repeat: repeatSchema,
      attachments: attachmentsSchema,
    })
    .superRefine(checkRepeat)
    .transform(({ amount, ...values }) => ({ ...values, amountHundredths: amount }))
    .and(createFillSchema(fields, context));
}

export function createExpenseSchema(context: SchemaContext): z.ZodType<ExpenseValues, ExpenseFields> {
  return createDependentSchema((fields: ExpenseFields) => createValuesSchema(fields, context));
}
