import type { SqlWriter } from '../../db/database';
import { deleteDocumentRow, getDocument, upsertDocument } from '../../db/documents/documentRepository';
import { deleteReminderRow, findReminder, upsertReminder } from '../../db/maintenance/reminderRepository';
import { clearReplacedDuePoints } from '../../db/maintenance/serviceJobRepository';
import type { VehicleDocument } from '../../domain/documents/document';
import type { DocumentDetails } from '../../domain/documents/documentForm';
import { createReminder, type ReminderDetails } from '../../domain/maintenance/reminder';
import { deletePhoto, storePhoto } from '../attachments/photoFiles';
import { getToday, type Services } from '../services';

const EXPIRY_REMINDER_DETAILS: Omit<ReminderDetails, 'title' | 'dueDate'> = {
  kind: 'date',
  dueOdometer: null,
  repeatMonths: null,
  repeatDistance: null,
  repeatsFromDueDate: false,
  notes: null,
};

/** Creates, updates or deletes the document's reminder, and returns its id. A new date reopens a done reminder. */
async function synchronizeReminder(
  sql: SqlWriter,
  services: Services,
  { vehicleId, reminderId, title, expiryDate }: VehicleDocument,
): Promise<string | null> {
  if (expiryDate === null) {
    if (reminderId !== null) await deleteReminderRow(sql, reminderId);
    return null;
  }

  const id = reminderId ?? services.generateId();
  const storedReminder = await findReminder(sql, id);
  if (storedReminder?.dueDate === expiryDate) {
    await upsertReminder(sql, { ...storedReminder, title });
  } else {
    const details = { ...EXPIRY_REMINDER_DETAILS, title, dueDate: expiryDate };
    await clearReplacedDuePoints(sql, id);
    await upsertReminder(sql, createReminder(id, vehicleId, details, getToday(services)));
  }
  return id;
}

async function writeDocument(
  sql: SqlWriter,
  services: Services,
  document: VehicleDocument,
): Promise<VehicleDocument> {
  const linkedDocument = { ...document, reminderId: await synchronizeReminder(sql, services, document) };
  await upsertDocument(sql, linkedDocument);
  return linkedDocument;
}

/** Stores a copy of the photo, the document and its reminder. The caller deletes the file at `photoUri`. */
export async function addDocument(
  services: Services,
  vehicleId: string,
  { photoUri, ...details }: DocumentDetails,
): Promise<VehicleDocument> {
  if (photoUri === null) throw new TypeError('photoUri must not be null for a new document');
  const { clock, database, generateId } = services;
  const createdAt = clock.getNow().toISOString();
  const document = { ...details, id: generateId(), vehicleId, reminderId: null, createdAt };
  return storePhoto(services, photoUri, (filePath) =>
    database.write((sql) => writeDocument(sql, services, { ...document, filePath })),
  );
}

/** Updates the document and its reminder. A `photoUri` replaces the photo; the caller deletes that file. */
export async function editDocument(
  services: Services,
  documentId: string,
  { photoUri, ...details }: DocumentDetails,
): Promise<void> {
  /** Returns the document as it was before `changes`. */
  function applyChanges(changes: Partial<VehicleDocument>): Promise<VehicleDocument> {
    return services.database.write(async (sql) => {
      const previousDocument = await getDocument(sql, documentId);
      await writeDocument(sql, services, { ...previousDocument, ...changes });
      return previousDocument;
    });
  }

  if (photoUri === null) {
    await applyChanges(details);
    return;
  }
  const previousDocument = await storePhoto(services, photoUri, (filePath) =>
    applyChanges({ ...details, filePath }),
  );
  await deletePhoto(services, previousDocument.filePath);
}

/** Deletes the document with its reminder and its photo. */
export async function deleteDocument(services: Services, documentId: string): Promise<void> {
  const filePath = await services.database.write(async (sql) => {
    const document = await getDocument(sql, documentId);
    await deleteDocumentRow(sql, documentId);
    if (document.reminderId !== null) await deleteReminderRow(sql, document.reminderId);
    return document.filePath;
  });
  await deletePhoto(services, filePath);
}
