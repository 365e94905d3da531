import type { VehicleDocument } from '../../domain/documents/document';
import type { SqlReader, SqlWriter } from '../database';
import { selectRow, upsertRow } from '../rows';

const SELECT_DOCUMENTS = `
  SELECT *, (SELECT filePath FROM attachments WHERE documentId = documents.id AND position = 0) AS filePath
  FROM documents`;

/** Returns the vehicle's documents, the newest first. */
export function listDocuments(sql: SqlReader, vehicleId: string): Promise<VehicleDocument[]> {
  return sql.selectRows(`${SELECT_DOCUMENTS} WHERE vehicleId = ? ORDER BY createdAt DESC, rowid DESC`, [
    vehicleId,
  ]);
}

export function findDocument(sql: SqlReader, documentId: string): Promise<VehicleDocument | null> {
  return selectRow(sql, `${SELECT_DOCUMENTS} WHERE id = ?`, [documentId]);
}

export async function getDocument(sql: SqlReader, documentId: string): Promise<VehicleDocument> {
  const document = await findDocument(sql, documentId);
  if (!document) throw new Error(`No document has id ${documentId}`);
  return document;
}

export function findDocumentByReminder(sql: SqlReader, reminderId: string): Promise<VehicleDocument | null> {
  return selectRow(sql, `${SELECT_DOCUMENTS} WHERE reminderId = ?`, [reminderId]);
}

export async function upsertDocument(
  sql: SqlWriter,
  { filePath, ...document }: VehicleDocument,
): Promise<void> {
  const { id, createdAt } = document;
  await upsertRow(sql, 'documents', document);
  await upsertRow(sql, 'attachments', {
    id,
    documentId: id,
    position: 0,
    filePath,
    mediaType: 'photo',
    pageCount: 1,
    createdAt,
  });
}

export function deleteDocumentRow(sql: SqlWriter, documentId: string): Promise<void> {
  return sql.runStatement('DELETE FROM documents WHERE id = ?', [documentId]);
}
