import type { ChatMessage } from '../../domain/chat/chat';
import type { SqlReader, SqlWriter } from '../database';
import { FIRST_PAGE, type Page } from '../paging';
import { insertRows, selectValue, updateRow, type StoredRow } from '../rows';

/** Returns one page of the messages up to `maxPosition`, the latest first. */
export async function listLatestChatMessages(
  sql: SqlReader,
  { rowLimit, rowOffset }: Page,
  maxPosition = Number.MAX_SAFE_INTEGER,
): Promise<ChatMessage[]> {
  const rows = await sql.selectRows<StoredRow<ChatMessage>>(
    'SELECT * FROM chatMessages WHERE position <= ? ORDER BY position DESC LIMIT ? OFFSET ?',
    [maxPosition, rowLimit, rowOffset],
  );
  return rows.map((row) => ({
    ...row,
    isExcludedFromContext: Boolean(row.isExcludedFromContext),
    isReported: Boolean(row.isReported),
  }));
}

/** Returns the last `rowLimit` messages up to `maxPosition`, in conversation order. */
export async function listChatMessages(
  sql: SqlReader,
  rowLimit: number,
  maxPosition?: number,
): Promise<ChatMessage[]> {
  return (await listLatestChatMessages(sql, { ...FIRST_PAGE, rowLimit }, maxPosition)).reverse();
}

export async function countChatMessages(sql: SqlReader): Promise<number> {
  return (await selectValue<number>(sql, 'SELECT count(*) FROM chatMessages')) ?? 0;
}

/** At most one message is pending. */
export function findPendingMessageId(sql: SqlReader): Promise<string | null> {
  return selectValue<string>(sql, "SELECT id FROM chatMessages WHERE status = 'pending'");
}

/** Leaves one position free, for the reply to an unanswered last question. */
export async function getNextQuestionPosition(sql: SqlReader): Promise<number> {
  return (await selectValue<number>(sql, 'SELECT max(position) + 2 FROM chatMessages')) ?? 0;
}

export function insertChatMessage(sql: SqlWriter, message: ChatMessage): Promise<void> {
  return insertRows(sql, 'chatMessages', [message]);
}

export function updateChatMessage(
  sql: SqlWriter,
  messageId: string,
  changes: Partial<ChatMessage>,
): Promise<void> {
  return updateRow(sql, 'chatMessages', messageId, changes);
}

export function markFailedMessagePending(sql: SqlWriter, messageId: string): Promise<void> {
  return sql.runStatement(
    `UPDATE chatMessages SET status = 'pending', failureReason = NULL, isExcludedFromContext = 0
     WHERE id = ? AND status = 'failed'`,
    [messageId],
  );
}

export function failPendingMessages(sql: SqlWriter): Promise<void> {
  return sql.runStatement("UPDATE chatMessages SET status = 'failed' WHERE status = 'pending'");
}

export function excludeMessagesFromContext(sql: SqlWriter): Promise<void> {
  return sql.runStatement('UPDATE chatMessages SET isExcludedFromContext = 1');
}

export function deleteChatMessages(sql: SqlWriter): Promise<void> {
  return sql.runStatement('DELETE FROM chatMessages');
}
