import type { Expense, ExpenseCategory } from '../expenses/expense';
import type { Vehicle } from '../vehicles/vehicle';

/** An expense, a service record with its cost, or an odometer reading: one row of a CSV file. */
export interface HistoryEntry extends Pick<
  Expense,
  | 'date'
  | 'amountHundredths'
  | 'currency'
  | 'odometer'
  | 'energyType'
  | 'quantity'
  | 'isFullTank'
  | 'hasMissedFill'
  | 'note'
> {
  category: ExpenseCategory | 'reading';
  /** The jobs of a service record. */
  title: string | null;
}

export interface VehicleHistory {
  vehicle: Vehicle;
  /** Oldest first. */
  entries: HistoryEntry[];
}
