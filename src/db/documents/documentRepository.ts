import type { VehicleDocument } from '../../domain/documents/document';
import type { SqlReader, SqlWriter } from '../database';
import { selectRow, upsertRow } from '../rows';

/** Returns the vehicle's documents, the newest first. */
export function listDocuments(sql: SqlReader, vehicleId: string): Promise<VehicleDocument[]> {
  return sql.selectRows('SELECT * FROM documents WHERE vehicleId = ? ORDER BY createdAt DESC, rowid DESC', [
    vehicleId,
  ]);
}

export function findDocument(sql: SqlReader, documentId: string): Promise<VehicleDocument | null> {
  return selectRow(sql, 'SELECT * FROM documents WHERE id = ?', [documentId]);
}

export async function getDocument(sql: SqlReader, documentId: string): Promise<VehicleDocument> {
  const document = await findDocument(sql, documentId);
  if (!document) throw new Error(`No document has id ${documentId}`);
  return document;
}

export function findDocumentByReminder(sql: SqlReader, reminderId: string): Promise<VehicleDocument | null> {
  return selectRow(sql, 'SELECT * FROM documents WHERE reminderId = ?', [reminderId]);
}

export function upsertDocument(sql: SqlWriter, document: VehicleDocument): Promise<void> {
  return upsertRow(sql, 'documents', document);
}

export function deleteDocumentRow(sql: SqlWriter, documentId: string): Promise<void> {
  return sql.runStatement('DELETE FROM documents WHERE id = ?', [documentId]);
}
