import type { SqlWriter } from '../../db/database';
import { listDocuments } from '../../db/documents/documentRepository';
import { upsertReminder } from '../../db/maintenance/reminderRepository';
import { updateRow } from '../../db/rows';
import type { CalendarDate } from '../../domain/common/calendarDate';
import type { VehicleDocument } from '../../domain/documents/document';
import { createReminder, type ReminderDetails } from '../../domain/maintenance/reminder';
import { synchronizeReminder } from '../documents/documentReminder';
import { getToday, type Services } from '../services';

async function writeExpiryDate(
  sql: SqlWriter,
  services: Services,
  document: VehicleDocument,
  expiryDate: CalendarDate | null,
): Promise<void> {
  const reminderId = await synchronizeReminder(sql, services, { ...document, expiryDate });
  await updateRow(sql, 'documents', document.id, { expiryDate, reminderId });
}

/**
 * Adds all of `reminders` or, on failure, none. When the vehicle has a document of a renewal's `documentType` without
 * an expiry date, the renewal's due date becomes that expiry date, and its reminder is the document's.
 */
export function addPlan(services: Services, vehicleId: string, reminders: ReminderDetails[]): Promise<void> {
  return services.database.write(async (sql) => {
    const undatedDocuments = (await listDocuments(sql, vehicleId)).filter(
      (document) => document.vehicleId === vehicleId && document.expiryDate === null,
    );
    for (const details of reminders) {
      const document = undatedDocuments.find(({ type }) => type === details.documentType);
      if (document) await writeExpiryDate(sql, services, document, details.dueDate);
      else
        await upsertReminder(
          sql,
          createReminder(services.generateId(), vehicleId, details, getToday(services)),
        );
    }
  });
}
