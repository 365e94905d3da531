import type { Expense, ExpenseCategory } from '../expenses/expense';
import type { Vehicle } from '../vehicles/vehicle';

/**
 * An expense, a maintenance record with its cost, or an odometer reading: one row of a CSV file.
 * A `fuel` entry without an amount is a missed fill, which is stored as an odometer reading.
 */
export interface HistoryEntry extends Omit<
  Expense,
  'id' | 'vehicleId' | 'createdAt' | 'maintenanceRecordId' | 'category' | 'amountHundredths'
> {
  category: ExpenseCategory | 'reading';
  amountHundredths: number | null;
  /** Set exactly when the entry is a maintenance record. */
  title: string | null;
}

export interface VehicleHistory {
  vehicle: Vehicle;
  /** Oldest first. */
  entries: HistoryEntry[];
}
