import type { Region } from '../common/region';
import type { Reminder } from '../maintenance/reminder';
import type { ServiceJob, ServiceVisit } from '../maintenance/serviceRecord';
import type { OdometerReading } from '../odometer/odometer';
import type { Vehicle } from '../vehicles/vehicle';

export interface ReportOptions {
  includesPrices: boolean;
  includesReceipts: boolean;
  includesNotes: boolean;
}

export const DEFAULT_REPORT_OPTIONS: ReportOptions = {
  includesPrices: false,
  includesReceipts: false,
  includesNotes: false,
};

export interface ReportVisit extends ServiceVisit {
  /** Whether jobs were left out. The visit's cost, notes and receipts cover those too, so they must not be printed. */
  hasPrivateJobs: boolean;
}

/** What a buyer or a workshop may see of a vehicle's history. */
export interface ServiceReport {
  vehicle: Vehicle;
  /** The last fitting reading of each month, the earliest first. */
  readings: OdometerReading[];
  /** The newest first. A mistyped reading is null. */
  visits: ReportVisit[];
  /** The most urgent first. */
  openReminders: Reminder[];
}

// These are private even when the owner logged them under Service.
const PRIVATE_TITLE_PATTERN = /\b(insurance|loan|lease|leasing|parking (fee|permit|ticket))\b/i;

const LETTER_COUNTRY_CODES = new Set([
  'US',
  'CA',
  'MX',
  'PR',
  'PH',
  'CL',
  'CO',
  'CR',
  'GT',
  'NI',
  'PA',
  'SV',
  'VE',
  'BZ',
]);

/** Returns the width and the height of Letter or A4, in points. */
export function getPageSize({ countryCode }: Region): [number, number] {
  return LETTER_COUNTRY_CODES.has(countryCode) ? [612, 792] : [595.28, 841.89];
}

function isMaintenanceReminder({ title, expenseCategory, documentType }: Reminder): boolean {
  const isPaperwork = documentType !== null && documentType !== 'inspection';
  return expenseCategory === 'service' && !isPaperwork && !PRIVATE_TITLE_PATTERN.test(title);
}

/** Omits the renewal of a policy, a tax or a document, whether it is a whole visit or one of a visit's jobs. */
export function selectMaintenanceVisits(visits: ServiceVisit[], reminders: Reminder[]): ReportVisit[] {
  function isMaintenanceJob({ title, reminderId }: ServiceJob, { category }: ServiceVisit): boolean {
    const reminder = reminders.find(({ id }) => id === reminderId);
    return (
      !PRIVATE_TITLE_PATTERN.test(title) &&
      (reminder ? isMaintenanceReminder(reminder) : category === 'service')
    );
  }

  return visits.flatMap((visit) => {
    const jobs = visit.jobs.filter((job) => isMaintenanceJob(job, visit));
    const hasPrivateJobs = jobs.length < visit.jobs.length;
    const isIncluded = hasPrivateJobs ? jobs.length > 0 : visit.category === 'service';
    return isIncluded ? { ...visit, jobs, hasPrivateJobs } : [];
  });
}

export function selectOpenReminders(reminders: Reminder[], documentReminderIds: string[]): Reminder[] {
  return reminders.filter(
    (reminder) =>
      !reminder.isDone && isMaintenanceReminder(reminder) && !documentReminderIds.includes(reminder.id),
  );
}
