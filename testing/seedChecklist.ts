import { upsertChecklistItem } from '../src/db/checklist/checklistRepository';
import type { Services } from '../src/services/services';

export function seedChecklist({ database, generateId }: Services) {
  return database.write(async (sql) => {
    for (const label of ['Tires', 'Lights', 'Mirrors'])
      await upsertChecklistItem(sql, { id: generateId(), label });
  });
}
