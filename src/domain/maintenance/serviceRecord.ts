import type { CalendarDate, Timestamp } from '../common/calendarDate';
import type { Money } from '../common/money';
import { EXPENSE_CATEGORY_LABELS, type ExpenseCategory } from '../expenses/expense';

/** One visit to a workshop, or one renewal. */
export interface ServiceRecord {
  id: string;
  vehicleId: string;
  date: CalendarDate;
  odometer: number | null;
  isOdometerConfirmed: boolean;
  /** The category of the cost: `service`, or for a renewal such as a policy, its own. */
  category: ExpenseCategory;
  workshop: string | null;
  notes: string | null;
  importBatchId: string | null;
  createdAt: Timestamp;
}

export interface ServiceJob {
  title: string;
  /** The reminder that this job completes. */
  reminderId: string | null;
}

/** A service record with its jobs and its cost, which is stored as one linked expense. */
export interface ServiceVisit extends ServiceRecord {
  /** Empty for a Service expense that names no job. */
  jobs: ServiceJob[];
  cost: Money | null;
}

/** A cost without jobs is a service record only in the Service category. */
export function isPlainExpense({ jobs, category, cost }: ServiceVisit): boolean {
  return cost !== null && jobs.length === 0 && category !== 'service';
}

/** Returns `Oil and filter, Tire rotation`, or the category's label for a visit without jobs. */
export function formatVisitTitle({ jobs, category }: Pick<ServiceVisit, 'jobs' | 'category'>): string {
  return jobs.map(({ title }) => title).join(', ') || EXPENSE_CATEGORY_LABELS[category];
}
