import type { DocumentType, DocumentWithAttachments, VehicleDocument } from '../../domain/documents/document';
import {
  listAttachments,
  replaceAttachments,
  toAttachment,
  type AttachmentRow,
} from '../attachments/attachmentRepository';
import type { SqlReader, SqlWriter } from '../database';
import { selectRow, selectValue, upsertRow } from '../rows';

const VEHICLE_CONDITION = 'documents.vehicleId = ? OR documents.vehicleId IS NULL';

/** Returns the vehicle's own documents and those that belong to all vehicles, the newest first. */
export function listDocuments(sql: SqlReader, vehicleId: string | null): Promise<VehicleDocument[]> {
  return sql.selectRows(
    `SELECT * FROM documents WHERE ${VEHICLE_CONDITION} ORDER BY createdAt DESC, rowid DESC`,
    [vehicleId],
  );
}

export async function listDocumentsWithAttachments(
  sql: SqlReader,
  vehicleId: string | null,
): Promise<DocumentWithAttachments[]> {
  const documents = await listDocuments(sql, vehicleId);
  const documentsById = new Map<string, DocumentWithAttachments>(
    documents.map((document) => [document.id, { ...document, attachments: [] }]),
  );
  const rows = await sql.selectRows<AttachmentRow & { documentId: string }>(
    `SELECT attachments.* FROM documents JOIN attachments ON documentId = documents.id
     WHERE ${VEHICLE_CONDITION} ORDER BY position`,
    [vehicleId],
  );
  for (const row of rows) documentsById.get(row.documentId)?.attachments.push(toAttachment(row));
  return [...documentsById.values()];
}

export async function findDocument(
  sql: SqlReader,
  documentId: string,
): Promise<DocumentWithAttachments | null> {
  const document = await selectRow<VehicleDocument>(sql, 'SELECT * FROM documents WHERE id = ?', [
    documentId,
  ]);
  return document && { ...document, attachments: await listAttachments(sql, { documentId }) };
}

export async function getDocument(sql: SqlReader, documentId: string): Promise<DocumentWithAttachments> {
  const document = await findDocument(sql, documentId);
  if (!document) throw new Error(`No document has id ${documentId}`);
  return document;
}

export function findDocumentByReminder(sql: SqlReader, reminderId: string): Promise<VehicleDocument | null> {
  return selectRow(sql, 'SELECT * FROM documents WHERE reminderId = ?', [reminderId]);
}

/** Returns the earliest open renewal of `documentType` that has no document. A null `vehicleId` matches any vehicle. */
export function findUnlinkedRenewalId(
  sql: SqlReader,
  vehicleId: string | null,
  documentType: DocumentType,
): Promise<string | null> {
  return selectValue<string>(
    sql,
    `SELECT reminders.id FROM reminders JOIN vehicles ON vehicles.id = vehicleId
     WHERE vehicleId = coalesce(?, vehicleId) AND archivedAt IS NULL AND documentType = ? AND kind = 'date'
       AND NOT isDone AND NOT EXISTS (SELECT 1 FROM documents WHERE reminderId = reminders.id)
     ORDER BY dueDate LIMIT 1`,
    [vehicleId, documentType],
  );
}

export async function upsertDocument(
  sql: SqlWriter,
  { attachments, ...document }: DocumentWithAttachments,
): Promise<void> {
  await upsertRow(sql, 'documents', document);
  await replaceAttachments(sql, { documentId: document.id }, attachments);
}

export function deleteDocumentRow(sql: SqlWriter, documentId: string): Promise<void> {
  return sql.runStatement('DELETE FROM documents WHERE id = ?', [documentId]);
}
