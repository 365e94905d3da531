import type { CalendarDate, Timestamp } from '../common/calendarDate';
import type { CurrencyCode, Money } from '../common/money';
import { isAdditive, type EnergyType } from '../fuel/energyType';

export const EXPENSE_CATEGORIES = [
  'fuel',
  'service',
  'insurance',
  'parking',
  'toll',
  'tax',
  'loan',
  'wash',
  'other',
] as const;
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

export const EXPENSE_CATEGORY_LABELS: Record<ExpenseCategory, string> = {
  fuel: 'Fuel',
  service: 'Service',
  insurance: 'Insurance',
  parking: 'Parking',
  toll: 'Toll',
  tax: 'Tax',
  loan: 'Loan or lease',
  wash: 'Wash',
  other: 'Other',
};

/** The limit of one fill, in liters, kWh or kg. */
export const MAX_FILL_QUANTITY = 500;

/** An expense in the `fuel` category is a fill: fuel, a charge or an additive. */
export interface Expense {
  id: string;
  vehicleId: string;
  date: CalendarDate;
  category: ExpenseCategory;
  /** Above 0, except for a fill, which can also be free (0) or unpriced (null). */
  amountHundredths: number | null;
  currency: CurrencyCode;
  odometer: number | null;
  isOdometerConfirmed: boolean;
  /** Set exactly when this is a fill. */
  energyType: EnergyType | null;
  /** In the `storedUnit` of `energyType`. */
  quantity: number | null;
  /** The distance since the previous fill, from an imported log that has no odometer. */
  tripDistance: number | null;
  isFullTank: boolean;
  /** Whether a fill between the previous logged one and this one was not logged. */
  hasMissedFill: boolean;
  note: string | null;
  /** Set when this is the cost of a service record. The record then holds the reading and the notes. */
  serviceRecordId: string | null;
  recurringExpenseId: string | null;
  importBatchId: string | null;
  createdAt: Timestamp;
}

export type FillValues = Pick<
  Expense,
  'energyType' | 'quantity' | 'tripDistance' | 'isFullTank' | 'hasMissedFill'
>;

export const NO_FILL_VALUES: FillValues = {
  energyType: null,
  quantity: null,
  tripDistance: null,
  isFullTank: false,
  hasMissedFill: false,
};

/** The values of an expense's optional fields when none is entered. */
export const EMPTY_EXPENSE_DETAILS = {
  odometer: null,
  isOdometerConfirmed: false,
  ...NO_FILL_VALUES,
  note: null,
  serviceRecordId: null,
  recurringExpenseId: null,
  importBatchId: null,
} satisfies Partial<Expense>;

/** Returns null for a free or unpriced fill. */
export function findCost({
  amountHundredths,
  currency,
}: Pick<Expense, 'amountHundredths' | 'currency'>): Money | null {
  return amountHundredths ? { amountHundredths, currency } : null;
}

/** Returns whether `expense` is a fill with neither a quantity nor a distance, as Driving Mode logs it. */
export function isIncompleteFill(expense: Expense): expense is Expense & { energyType: EnergyType } {
  const { energyType, quantity, odometer, tripDistance } = expense;
  return energyType !== null && !isAdditive(energyType) && (quantity ?? odometer ?? tripDistance) === null;
}
