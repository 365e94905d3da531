import type { CalendarDate, Timestamp } from '../common/calendarDate';

export const MAX_ODOMETER = 9_999_999;
export const MAX_PLAUSIBLE_KM_PER_DAY = 2000;

export interface OdometerReading {
  date: CalendarDate;
  odometer: number;
}

/** The reading of a manual entry, an expense or a service record, with that entry's `id`. */
export interface EntryReading extends OdometerReading {
  id: string;
  /** Whether the reading did not fit when it was entered, and the owner said that it is right. */
  isOdometerConfirmed: boolean;
  createdAt: Timestamp;
}

/** A reading that belongs to no expense or service record. */
export interface ManualReading extends EntryReading {
  vehicleId: string;
  importBatchId: string | null;
}

/**
 * A `mistyped` reading counts in no figure. A `restart` is the first reading of a replaced or corrected odometer, so no
 * distance spans from an earlier reading to it.
 */
export type OdometerMark = 'mistyped' | 'restart';

export interface HistoryReading extends EntryReading {
  source: 'manual' | 'expense' | 'serviceRecord';
  mark: OdometerMark | null;
}
