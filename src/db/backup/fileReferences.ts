import type { SqlReader, SqlWriter } from '../database';
import { selectRow } from '../rows';

export interface AttachmentCounts {
  photoCount: number;
  pdfCount: number;
}

async function listFileTableNames(sql: SqlReader): Promise<string[]> {
  const tables = await sql.selectRows<{ name: string }>(
    `SELECT tables.name FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.type = 'table' AND columns.name = 'filePath'`,
  );
  return tables.map(({ name }) => name);
}

/** Returns the distinct values of every `filePath` column. */
export async function listReferencedPaths(sql: SqlReader): Promise<string[]> {
  const queries = (await listFileTableNames(sql)).map(
    (tableName) => `SELECT filePath FROM ${tableName} WHERE filePath IS NOT NULL`,
  );
  const rows = await sql.selectRows<{ filePath: string }>(queries.join(' UNION '));
  return rows.map(({ filePath }) => filePath);
}

export async function renameReferencedPath(sql: SqlWriter, oldPath: string, newPath: string): Promise<void> {
  for (const tableName of await listFileTableNames(sql)) {
    await sql.runStatement(`UPDATE ${tableName} SET filePath = ? WHERE filePath = ?`, [newPath, oldPath]);
  }
}

/** Counts the attachments that were added after `lastExportAt`, or all of them when there was no export. */
export async function countUnexportedAttachments(sql: SqlReader): Promise<AttachmentCounts> {
  const counts = await selectRow<AttachmentCounts>(
    sql,
    `SELECT total(mediaType = 'photo') AS photoCount, total(mediaType = 'pdf') AS pdfCount
     FROM attachments WHERE createdAt > coalesce((SELECT lastExportAt FROM settings), '')`,
  );
  return counts ?? { photoCount: 0, pdfCount: 0 };
}
