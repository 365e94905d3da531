import { z } from 'zod';
import {
  allowBlank,
  createAmountSchema,
  createNumberSchema,
  findMinorUnitError,
  noteSchema,
  odometerSchema,
} from '../common/fieldSchemas';
import type { Region } from '../common/region';
import type { FuelUnit } from '../fuel/fuelUnit';
import { EXPENSE_CATEGORIES, MAX_FILL_QUANTITY, type Expense } from './expense';

export const QUANTITY_FRACTION_DIGITS = 3;

export type ExpenseDetails = Pick<Expense, Exclude<keyof ExpenseFields, 'amount'> | 'amountHundredths'>;

export type ExpenseFields = Pick<
  Expense,
  'vehicleId' | 'date' | 'category' | 'currency' | 'isFullTank' | 'hasMissedFill'
> &
  Record<'amount' | 'quantity' | 'odometer' | 'note', string>;

// No fill reaches 1,000, so the separator in `11,308` is always decimal.
export const quantitySchema = createNumberSchema({
  requiredMessage: 'Enter a number.',
  maxFractionDigits: QUANTITY_FRACTION_DIGITS,
  getSeparatorRole: () => 'decimal',
}).refine((quantity) => quantity > 0, 'Enter a number above 0.');

const NON_FUEL_FIELDS = {
  category: z.enum(EXPENSE_CATEGORIES).exclude(['fuel']),
  quantity: z.string().transform(() => null),
  isFullTank: z.boolean().transform(() => false),
  hasMissedFill: z.boolean().transform(() => false),
};

const FUEL_FIELDS = {
  category: z.literal('fuel'),
  quantity: allowBlank(quantitySchema),
  isFullTank: z.boolean(),
  hasMissedFill: z.boolean(),
};

interface ExpenseSchemaContext {
  region: Region;
  getVehicleFuelUnit: (vehicleId: string) => FuelUnit;
  /** The expense being edited. */
  storedExpense?: Expense;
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

export function createExpenseSchema({
  region,
  getVehicleFuelUnit,
  storedExpense,
}: ExpenseSchemaContext): z.ZodType<ExpenseDetails, ExpenseFields> {
  const commonFields = z.object({
    vehicleId: z.string(),
    date: z.iso.date(),
    amount: createAmountSchema(region),
    currency: z.string(),
    odometer: allowBlank(odometerSchema),
    note: noteSchema,
  });

  return z
    .discriminatedUnion('category', [commonFields.extend(FUEL_FIELDS), commonFields.extend(NON_FUEL_FIELDS)])
    .transform(({ amount, quantity, ...fields }, context) => {
      const amountError = findMinorUnitError(amount, fields.currency);
      if (amountError) context.addIssue({ code: 'custom', path: ['amount'], message: amountError });
      const details = { ...fields, amountHundredths: amount, quantity };
      if (quantity === null) return details;

      const fuelUnit = getVehicleFuelUnit(fields.vehicleId);
      const storedQuantity = toStoredQuantity(quantity, fuelUnit, storedExpense?.quantity ?? 0);
      if (storedQuantity > MAX_FILL_QUANTITY) {
        const maxQuantity = Math.floor(MAX_FILL_QUANTITY / fuelUnit.storedQuantityPerUnit);
        context.addIssue({
          code: 'custom',
          path: ['quantity'],
          message: `Enter at most ${maxQuantity} ${fuelUnit.symbol}.`,
        });
      }
      return { ...details, quantity: storedQuantity };
    });
}
