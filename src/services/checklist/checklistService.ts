import {
  deleteChecklistItemRow,
  deleteChecklistRunRow,
  listChecklistItems,
  reorderChecklistItems,
  replaceChecklistDraft,
  replaceChecklistRun,
  upsertChecklistItem,
} from '../../db/checklist/checklistRepository';
import {
  listUnusedSuggestions,
  type ChecklistItem,
  type ChecklistRun,
} from '../../domain/checklist/checklist';
import type { ChecklistDraft } from '../../domain/checklist/checklistDraft';
import type { Services } from '../services';

/** Appends those of the suggested `labels` that the template lacks, so a double tap adds each once. */
export function addSuggestedItems({ database, generateId }: Services, labels: string[]): Promise<void> {
  return database.write(async (sql) => {
    for (const label of listUnusedSuggestions(await listChecklistItems(sql))) {
      if (labels.includes(label)) await upsertChecklistItem(sql, { id: generateId(), label });
    }
  });
}

/** Appends the item to the template, or renames the one with its `id`. */
export function saveChecklistItem({ database }: Services, item: ChecklistItem): Promise<void> {
  return database.write((sql) => upsertChecklistItem(sql, item));
}

export function saveChecklistOrder({ database }: Services, items: ChecklistItem[]): Promise<void> {
  return database.write((sql) => reorderChecklistItems(sql, items));
}

export function deleteChecklistItem({ database }: Services, itemId: string): Promise<void> {
  return database.write((sql) => deleteChecklistItemRow(sql, itemId));
}

export function saveChecklistDraft({ database }: Services, draft: ChecklistDraft | null): Promise<void> {
  return database.write((sql) => replaceChecklistDraft(sql, draft));
}

/** Stores the finished `run` in place of the draft. */
export function saveChecklistRun({ database }: Services, run: ChecklistRun): Promise<void> {
  return database.write(async (sql) => {
    await replaceChecklistRun(sql, run);
    await replaceChecklistDraft(sql, null);
  });
}

export function deleteChecklistRun({ database }: Services, runId: string): Promise<void> {
  return database.write((sql) => deleteChecklistRunRow(sql, runId));
}
