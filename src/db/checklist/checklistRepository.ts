import {
  getProgress,
  isRunComplete,
  type ChecklistItem,
  type ChecklistRun,
  type ChecklistRunItem,
  type ChecklistRunSummary,
} from '../../domain/checklist/checklist';
import type { ChecklistDraft } from '../../domain/checklist/checklistDraft';
import type { SqlReader, SqlWriter } from '../database';
import type { Page } from '../paging';
import { insertRows, selectRow, updateRow, type StoredRow } from '../rows';

const SELECT_RUN_SUMMARIES = `
  SELECT run.id, run.finishedAt,
    (SELECT nickname FROM vehicles WHERE id = run.vehicleId) AS vehicleNickname,
    (SELECT count(*) FROM checklistRunItems WHERE runId = run.id) AS itemCount,
    (SELECT count(*) FROM checklistRunItems WHERE runId = run.id AND isChecked) AS checkedCount
  FROM checklistRuns AS run`;

export function listChecklistItems(sql: SqlReader): Promise<ChecklistItem[]> {
  return sql.selectRows('SELECT id, label FROM checklistItems ORDER BY position');
}

/** Appends the item to the template, or renames the one with its `id`. */
export function upsertChecklistItem(sql: SqlWriter, { id, label }: ChecklistItem): Promise<void> {
  return sql.runStatement(
    `INSERT INTO checklistItems (id, label, position)
     VALUES (?, ?, (SELECT coalesce(max(position) + 1, 0) FROM checklistItems))
     ON CONFLICT (id) DO UPDATE SET label = excluded.label`,
    [id, label],
  );
}

export async function reorderChecklistItems(sql: SqlWriter, items: ChecklistItem[]): Promise<void> {
  for (const [position, { id }] of items.entries()) await updateRow(sql, 'checklistItems', id, { position });
}

export function deleteChecklistItemRow(sql: SqlWriter, itemId: string): Promise<void> {
  return sql.runStatement('DELETE FROM checklistItems WHERE id = ?', [itemId]);
}

export async function findChecklistDraft(sql: SqlReader): Promise<ChecklistDraft | null> {
  const rows = await sql.selectRows<Omit<ChecklistDraft, 'checkedIds'> & { itemId: string }>(
    'SELECT * FROM checklistDraftItems',
  );
  if (!rows[0]) return null;
  const { vehicleId, startedAt } = rows[0];
  return { vehicleId, startedAt, checkedIds: rows.map(({ itemId }) => itemId) };
}

export async function replaceChecklistDraft(sql: SqlWriter, draft: ChecklistDraft | null): Promise<void> {
  await sql.runStatement('DELETE FROM checklistDraftItems');
  if (!draft) return;
  const { vehicleId, startedAt, checkedIds } = draft;
  await insertRows(
    sql,
    'checklistDraftItems',
    checkedIds.map((itemId) => ({ itemId, vehicleId, startedAt })),
  );
}

export function deleteChecklistRunRow(sql: SqlWriter, runId: string): Promise<void> {
  return sql.runStatement('DELETE FROM checklistRuns WHERE id = ?', [runId]);
}

/** Inserts the run, or replaces the one with its `id`. */
export async function replaceChecklistRun(sql: SqlWriter, { items, ...run }: ChecklistRun): Promise<void> {
  await deleteChecklistRunRow(sql, run.id);
  await insertRows(sql, 'checklistRuns', [{ ...run, isComplete: isRunComplete(getProgress(items)) }]);
  await insertRows(
    sql,
    'checklistRunItems',
    items.map((item, position) => ({ runId: run.id, position, ...item })),
  );
}

/** Returns the runs of all vehicles, latest first. */
export function listChecklistRuns(
  sql: SqlReader,
  { rowLimit, rowOffset }: Page,
): Promise<ChecklistRunSummary[]> {
  return sql.selectRows(`${SELECT_RUN_SUMMARIES} ORDER BY finishedAt DESC LIMIT ? OFFSET ?`, [
    rowLimit,
    rowOffset,
  ]);
}

export function findLastChecklistRun(sql: SqlReader, vehicleId: string): Promise<ChecklistRunSummary | null> {
  return selectRow(sql, `${SELECT_RUN_SUMMARIES} WHERE vehicleId = ? ORDER BY finishedAt DESC LIMIT 1`, [
    vehicleId,
  ]);
}

export async function listChecklistRunItems(sql: SqlReader, runId: string): Promise<ChecklistRunItem[]> {
  const rows = await sql.selectRows<StoredRow<ChecklistRunItem>>(
    'SELECT itemId, label, isChecked FROM checklistRunItems WHERE runId = ? ORDER BY position',
    [runId],
  );
  return rows.map((row) => ({ ...row, isChecked: Boolean(row.isChecked) }));
}
