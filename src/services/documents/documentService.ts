import type { SqlWriter } from '../../db/database';
import { deleteDocumentRow, getDocument, upsertDocument } from '../../db/documents/documentRepository';
import { deleteReminderRow } from '../../db/maintenance/reminderRepository';
import type { DocumentWithAttachments } from '../../domain/documents/document';
import type { DocumentDetails } from '../../domain/documents/documentForm';
import { deleteWithAttachments, writeWithAttachments } from '../attachments/attachmentService';
import type { Services } from '../services';
import { synchronizeReminder } from './documentReminder';

async function writeDocument(
  sql: SqlWriter,
  services: Services,
  document: DocumentWithAttachments,
): Promise<void> {
  await upsertDocument(sql, { ...document, reminderId: await synchronizeReminder(sql, services, document) });
}

/** Stores the document with its attachments and its reminder. */
export function addDocument(services: Services, details: DocumentDetails): Promise<DocumentWithAttachments> {
  const id = services.generateId();
  const createdAt = services.clock.getNow().toISOString();
  return writeWithAttachments(services, details.attachments, async (sql) => {
    await writeDocument(sql, services, { ...details, id, reminderId: null, createdAt });
    return getDocument(sql, id);
  });
}

/** Applies `changes` to the document, its attachments and its reminder. */
export function editDocument(
  services: Services,
  documentId: string,
  changes: Partial<DocumentDetails>,
): Promise<void> {
  return writeWithAttachments(services, changes.attachments, async (sql) =>
    writeDocument(sql, services, { ...(await getDocument(sql, documentId)), ...changes }),
  );
}

/** Deletes the document with its reminder and its attachments. */
export function deleteDocument(services: Services, documentId: string): Promise<void> {
  return deleteWithAttachments(services, async (sql) => {
    const { reminderId } = await getDocument(sql, documentId);
    await deleteDocumentRow(sql, documentId);
    if (reminderId !== null) await deleteReminderRow(sql, reminderId);
  });
}
