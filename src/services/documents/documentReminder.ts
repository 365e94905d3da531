import type { SqlWriter } from '../../db/database';
import { findUnlinkedRenewalId } from '../../db/documents/documentRepository';
import { deleteReminderRow, findReminder, upsertReminder } from '../../db/maintenance/reminderRepository';
import { clearReplacedDuePoints } from '../../db/maintenance/serviceJobRepository';
import type { CalendarDate } from '../../domain/common/calendarDate';
import type { DocumentType, VehicleDocument } from '../../domain/documents/document';
import type { ExpenseCategory } from '../../domain/expenses/expense';
import { createReminder, type Reminder } from '../../domain/maintenance/reminder';
import { getToday, type Services } from '../services';

const EXPIRY_SCHEDULE = {
  kind: 'date',
  dueOdometer: null,
  repeatMonths: null,
  repeatDistance: null,
  repeatsFromDueDate: false,
} as const;

const RENEWAL_CATEGORIES: Record<DocumentType, ExpenseCategory> = {
  registration: 'tax',
  insurance: 'insurance',
  license: 'tax',
  inspection: 'service',
  other: 'service',
};

/** Returns the open renewal that a document without a reminder takes over instead of adding a second one. */
async function findRenewalToLink(
  sql: SqlWriter,
  { vehicleId, type }: VehicleDocument,
  expiryDate: CalendarDate,
  today: CalendarDate,
): Promise<Reminder | null> {
  // Documents of the type `other` are unrelated to each other.
  const renewalId = type === 'other' ? null : await findUnlinkedRenewalId(sql, vehicleId, type);
  const renewal = renewalId === null ? null : await findReminder(sql, renewalId);
  if (!renewal?.dueDate) return null;
  // An expired document from an earlier period must not replace the date of the next renewal.
  return expiryDate < today && expiryDate < renewal.dueDate ? null : renewal;
}

/** Creates, updates or deletes the document's reminder, and returns its id. A new date reopens a done reminder. */
export async function synchronizeReminder(
  sql: SqlWriter,
  services: Services,
  document: VehicleDocument,
): Promise<string | null> {
  const { vehicleId, reminderId, title, type, expiryDate } = document;
  if (expiryDate === null) {
    if (reminderId !== null) await deleteReminderRow(sql, reminderId);
    return null;
  }

  const today = getToday(services);
  const storedReminder =
    reminderId === null
      ? await findRenewalToLink(sql, document, expiryDate, today)
      : await findReminder(sql, reminderId);
  const id = storedReminder?.id ?? services.generateId();
  const details = {
    ...EXPIRY_SCHEDULE,
    title,
    dueDate: expiryDate,
    notes: storedReminder?.notes ?? null,
    documentType: type,
    expenseCategory: RENEWAL_CATEGORIES[type],
  };
  await clearReplacedDuePoints(sql, id);
  await upsertReminder(
    sql,
    storedReminder?.dueDate === expiryDate
      ? { ...storedReminder, ...details, vehicleId }
      : createReminder(id, vehicleId, details, today),
  );
  return id;
}
