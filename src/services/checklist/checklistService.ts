import { listChecklistItems, upsertChecklistItem } from '../../db/checklist/checklistRepository';
import { listUnusedSuggestions } from '../../domain/checklist/checklist';
import type { Services } from '../services';

/** Appends those of the suggested `labels` that the template lacks, so a double tap adds each once. */
export function addSuggestedItems({ database, generateId }: Services, labels: string[]): Promise<void> {
  return database.write(async (sql) => {
    for (const label of listUnusedSuggestions(await listChecklistItems(sql))) {
      if (labels.includes(label)) await upsertChecklistItem(sql, { id: generateId(), label });
    }
  });
}
