import type { Attachment, AttachmentOwner } from '../../domain/attachments/attachment';
import type { SqlReader, SqlWriter } from '../database';
import { selectValue, upsertRow } from '../rows';

const NULL_OWNER_COLUMNS = { documentId: null, serviceRecordId: null, expenseId: null, vehicleId: null };

export type AttachmentRow = Omit<Attachment, 'isDraft'>;

export function toAttachment({ id, filePath, mediaType, pageCount, createdAt }: AttachmentRow): Attachment {
  return { id, filePath, mediaType, pageCount, createdAt, isDraft: false };
}

function getOwnerCondition(owner: AttachmentOwner): string {
  return `${Object.keys(owner)[0]} = ?`;
}

/** Returns the attachments of `owner`, such as `{ expenseId }`, in display order. */
export async function listAttachments(sql: SqlReader, owner: AttachmentOwner): Promise<Attachment[]> {
  const rows = await sql.selectRows<AttachmentRow>(
    `SELECT * FROM attachments WHERE ${getOwnerCondition(owner)} ORDER BY position`,
    Object.values(owner),
  );
  return rows.map(toAttachment);
}

/** Replaces the rows of `owner`, and keeps them when `attachments` is undefined. Call it inside `writeWithAttachments`. */
export async function replaceAttachments(
  sql: SqlWriter,
  owner: AttachmentOwner,
  attachments: Attachment[] | undefined,
): Promise<void> {
  if (!attachments) return;
  await sql.runStatement(`DELETE FROM attachments WHERE ${getOwnerCondition(owner)}`, Object.values(owner));
  for (const [position, { id, filePath, mediaType, pageCount, createdAt }] of attachments.entries()) {
    const row = { id, position, filePath, mediaType, pageCount, createdAt };
    await upsertRow(sql, 'attachments', { ...row, ...NULL_OWNER_COLUMNS, ...owner });
  }
}

export function moveAttachmentsToRecord(
  sql: SqlWriter,
  expenseId: string,
  serviceRecordId: string,
): Promise<void> {
  return sql.runStatement(
    'UPDATE attachments SET expenseId = NULL, serviceRecordId = ? WHERE expenseId = ?',
    [serviceRecordId, expenseId],
  );
}

/** Runs `operation`, and also returns the `filePath` of each row that it deleted, directly or by a cascade. */
export async function trackDeletedPaths<Result>(
  sql: SqlWriter,
  operation: (sql: SqlWriter) => Promise<Result>,
): Promise<{ result: Result; deletedPaths: string[] }> {
  // One JSON value avoids converting thousands of rows to objects on each write.
  const selectPathsJson = 'SELECT json_group_array(filePath) FROM attachments';
  const previousPathsJson = await selectValue<string>(sql, selectPathsJson);
  const result = await operation(sql);
  if ((await selectValue(sql, selectPathsJson)) === previousPathsJson) return { result, deletedPaths: [] };
  const rows = await sql.selectRows<{ value: string }>(
    'SELECT value FROM json_each(?) WHERE value NOT IN (SELECT filePath FROM attachments)',
    [previousPathsJson],
  );
  return { result, deletedPaths: rows.map(({ value }) => value) };
}
