import type { Expense, ExpenseCategory } from '../expenses/expense';
import type { OdometerMark } from '../odometer/odometer';
import type { Vehicle } from '../vehicles/vehicle';

/** Separates the jobs of a service record within one cell. A job's title can contain any other character. */
export const JOB_SEPARATOR = '\n';

/** An expense, a service record with its cost, or an odometer reading: one row of a CSV file. */
export interface HistoryEntry extends Pick<
  Expense,
  | 'date'
  | 'amountHundredths'
  | 'currency'
  | 'odometer'
  | 'isOdometerConfirmed'
  | 'tripDistance'
  | 'energyType'
  | 'quantity'
  | 'isFullTank'
  | 'hasMissedFill'
  | 'note'
> {
  category: ExpenseCategory | 'reading';
  /** The titles of a service record's jobs. It is null for an entry that is no service record. */
  jobs: string[] | null;
  workshop: string | null;
}

export interface StoredEntry extends HistoryEntry, Pick<Expense, 'id' | 'createdAt'> {
  isImported: boolean;
  mark: OdometerMark | null;
}

export interface VehicleHistory {
  vehicle: Vehicle;
  /** Oldest first. */
  entries: StoredEntry[];
}
