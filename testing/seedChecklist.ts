import { upsertChecklistItem } from '../src/db/checklistRepository';
import type { Services } from '../src/services/services';

export function seedChecklist({ database, generateId }: Services, labels = ['Tires', 'Lights', 'Mirrors']) {
  return database.write(async (sql) => {
    for (const label of labels) await upsertChecklistItem(sql, { id: generateId(), label });
  });
}
