import { createStore, type StoreApi } from 'zustand/vanilla';
import { findChecklistDraft } from '../db/checklist/checklistRepository';
import type { ChecklistDraft } from '../domain/checklist/checklistDraft';
import { saveChecklistDraft } from '../services/checklist/checklistService';
import type { Services } from '../services/services';

interface ChecklistState {
  draft: ChecklistDraft | null;
  /** Takes effect at once. If storing `draft` fails, it still lasts until the app closes. */
  setDraft: (draft: ChecklistDraft | null) => void;
}

export type ChecklistStore = StoreApi<ChecklistState>;

/** Holds the unfinished run, which the checklist screen and Driving Mode share. */
export async function createChecklistStore(services: Services): Promise<ChecklistStore> {
  const storedDraft = await services.database.read(findChecklistDraft);
  return createStore<ChecklistState>((setState) => ({
    draft: storedDraft,
    setDraft: (draft) => {
      setState({ draft });
      saveChecklistDraft(services, draft).catch(services.system.logError);
    },
  }));
}
