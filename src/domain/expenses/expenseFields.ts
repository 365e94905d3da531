import type { Attachment } from '../attachments/attachment';
import type { Formatter } from '../common/formatter';
import type { CurrencyCode } from '../common/money';
import type { Region } from '../common/region';
import type { VolumeUnit } from '../common/units';
import { isFullByDefault, type EnergyType } from '../fuel/energyType';
import { findDisplayQuantity, getEnergyUnit, haveSameUnit } from '../fuel/fuelUnit';
import { getPriceFractionDigits } from '../fuel/unitPrice';
import { NO_REPEAT, type Repeat } from '../recurring/repeat';
import type { Vehicle } from '../vehicles/vehicle';
import { findCost, type Expense } from './expense';

export type FigureName = 'amount' | 'quantity' | 'unitPrice';

type CopiedField = 'vehicleId' | 'date' | 'category' | 'currency' | 'isFullTank' | 'hasMissedFill';
type TextField = FigureName | 'odometer' | 'tripDistance' | 'note';

/** The unvalidated values of the expense form. The fields of a fill keep their values under another category. */
export interface ExpenseFields extends Pick<Expense, CopiedField>, Record<TextField, string> {
  energyType: EnergyType;
  isFree: boolean;
  /** The figure that follows the other two, until the owner edits it. */
  calculatedFigure: FigureName | null;
  repeat: Repeat;
  attachments: Attachment[];
}

/** The preferences that decide how the form's numbers are written and read. */
export interface FieldContext {
  region: Region;
  volumeUnit: VolumeUnit;
  formatter: Formatter;
}

export const QUANTITY_FRACTION_DIGITS = 3;

/** Returns `1.680`, the text of a price field. */
export function formatPriceInput(price: number, currency: CurrencyCode, region: Region): string {
  return price.toFixed(getPriceFractionDigits(currency)).replace('.', region.decimalSeparator);
}

export function createBlankFields(
  vehicle: Vehicle,
  { date, category, energyType }: Pick<ExpenseFields, 'date' | 'category' | 'energyType'>,
): ExpenseFields {
  return {
    vehicleId: vehicle.id,
    date,
    category,
    energyType,
    currency: vehicle.currency,
    amount: '',
    quantity: '',
    unitPrice: '',
    calculatedFigure: null,
    odometer: '',
    tripDistance: '',
    isFullTank: isFullByDefault(energyType),
    hasMissedFill: false,
    isFree: false,
    note: '',
    repeat: NO_REPEAT,
    attachments: [],
  };
}

/** Returns the fields that the stored `expense` determines. */
export function toExpenseFields(
  expense: Expense,
  { region, volumeUnit, formatter: { formatAmountInput, formatNumberInput } }: FieldContext,
): Partial<ExpenseFields> {
  const { vehicleId, date, category, currency, energyType, isFullTank, hasMissedFill } = expense;
  const cost = findCost(expense);
  const commonFields = {
    vehicleId,
    date,
    category,
    currency,
    amount: cost ? formatAmountInput(cost) : '',
    odometer: formatNumberInput(expense.odometer),
    note: expense.note ?? '',
  };
  if (!energyType) return commonFields;

  const quantity = findDisplayQuantity(expense, getEnergyUnit(energyType, volumeUnit));
  const unitPrice = cost && quantity && cost.amountHundredths / 100 / quantity;
  return {
    ...commonFields,
    energyType,
    quantity: formatNumberInput(quantity, QUANTITY_FRACTION_DIGITS),
    unitPrice: unitPrice ? formatPriceInput(unitPrice, currency, region) : '',
    calculatedFigure: unitPrice ? 'unitPrice' : null,
    tripDistance: formatNumberInput(expense.tripDistance),
    isFullTank,
    hasMissedFill,
    isFree: expense.amountHundredths === 0,
  };
}

/** Returns the fields that change when the fill becomes one of `energyType`. A quantity in another unit is cleared. */
export function getFuelChanges(fields: ExpenseFields, energyType: EnergyType): Partial<ExpenseFields> {
  const hasSameDefault = isFullByDefault(energyType) === isFullByDefault(fields.energyType);
  const changes = {
    energyType,
    isFullTank: hasSameDefault ? fields.isFullTank : isFullByDefault(energyType),
  };
  if (haveSameUnit(energyType, fields.energyType)) return changes;
  return { ...changes, quantity: '', unitPrice: '', calculatedFigure: null };
}
