import type { CalendarDate, Timestamp } from '../common/calendarDate';
import type { Money } from '../common/money';

export const EXPENSE_CATEGORIES = [
  'fuel',
  'service',
  'insurance',
  'parking',
  'toll',
  'tax',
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
  other: 'Other',
};

/** The limit of one fill, in liters, kWh or kg. */
export const MAX_FILL_QUANTITY = 500;

export interface Expense extends Money {
  id: string;
  vehicleId: string;
  date: CalendarDate;
  category: ExpenseCategory;
  odometer: number | null;
  /** Only a `fuel` expense has a quantity, in one of these three fields. */
  liters: number | null;
  kilowattHours: number | null;
  kilograms: number | null;
  isFullTank: boolean;
  /** Whether a fill between the previous logged one and this one was not logged. */
  hasMissedFill: boolean;
  /** Whether this is a second fuel or an additive, which fuel economy ignores. */
  isSecondaryFuel: boolean;
  note: string | null;
  /** Set when this expense is the cost of a maintenance record. */
  maintenanceRecordId: string | null;
  createdAt: Timestamp;
}

export const EMPTY_QUANTITIES = { liters: null, kilowattHours: null, kilograms: null };

/** The values of an expense's optional fields when none is entered. */
export const EMPTY_EXPENSE_DETAILS = {
  odometer: null,
  ...EMPTY_QUANTITIES,
  isFullTank: false,
  hasMissedFill: false,
  isSecondaryFuel: false,
  note: null,
  maintenanceRecordId: null,
} satisfies Partial<Expense>;
