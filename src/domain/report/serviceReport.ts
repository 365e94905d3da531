import type { Region } from '../common/region';
import type { Reminder } from '../maintenance/reminder';
import type { ServiceVisit } from '../maintenance/serviceRecord';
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

/** What a buyer or a workshop may see of a vehicle's history. */
export interface ServiceReport {
  vehicle: Vehicle;
  /** The last fitting reading of each month, the earliest first. */
  readings: OdometerReading[];
  /** The newest first. A mistyped reading is null. */
  visits: ServiceVisit[];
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
export function selectMaintenanceVisits(visits: ServiceVisit[], reminders: Reminder[]): ServiceVisit[] {
  const privateIds = new Set<string | null>(
    reminders.filter((reminder) => !isMaintenanceReminder(reminder)).map(({ id }) => id),
  );
  return visits.flatMap((visit) => {
    if (visit.category !== 'service') return [];
    const jobs = visit.jobs.filter(
      ({ title, reminderId }) => !privateIds.has(reminderId) && !PRIVATE_TITLE_PATTERN.test(title),
    );
    if (jobs.length === visit.jobs.length) return visit;
    // The visit's cost includes that of the omitted jobs.
    return jobs.length === 0 ? [] : { ...visit, jobs, cost: null };
  });
}

export function selectOpenReminders(reminders: Reminder[], documentReminderIds: string[]): Reminder[] {
  return reminders.filter(
    (reminder) =>
      !reminder.isDone && isMaintenanceReminder(reminder) && !documentReminderIds.includes(reminder.id),
  );
}
