import { useState } from 'react';
import { useStore } from 'zustand';
import { listChecklistItems } from '../../db/checklist/checklistRepository';
import {
  getProgress,
  type ChecklistItem,
  type ChecklistProgress,
  type ChecklistRunItem,
} from '../../domain/checklist/checklist';
import { findResumableDraft } from '../../domain/checklist/checklistDraft';
import { useQuery, type QueryState } from '../../hooks/useQuery';
import { useRuntime } from '../../hooks/useRuntime';
import { deleteChecklistRun, saveChecklistRun } from '../../services/checklist/checklistService';

export interface FinishedRun {
  progress: ChecklistProgress;
  /** Deletes the run and checks its items again. */
  undoFinish: () => Promise<void>;
}

export interface ChecklistRunDraft {
  templateQuery: QueryState<ChecklistItem[]>;
  /** Empty until the template has loaded. */
  items: ChecklistRunItem[];
  toggleItem: (itemId: string) => void;
  /** Saves the run and starts a new one. Calls that overlap save it once. */
  finishRun: () => Promise<FinishedRun>;
}

/** Returns the vehicle's unfinished run of the template, which resumes after the screen or the app was closed. */
export function useChecklistRun(vehicleId: string | null): ChecklistRunDraft {
  const { checklistStore, services } = useRuntime();
  const { clock, generateId } = services;
  const { draft: latestDraft, setDraft } = useStore(checklistStore);
  const [mountTime] = useState(() => clock.getNow());
  const [runId, setRunId] = useState(generateId);
  const templateQuery = useQuery(listChecklistItems);

  const draft = findResumableDraft(latestDraft, vehicleId, mountTime);
  const checkedIds = draft?.checkedIds ?? [];
  const template = templateQuery.status === 'loaded' ? templateQuery.data : [];
  const items = template.map(({ id, label }) => ({ itemId: id, label, isChecked: checkedIds.includes(id) }));

  function toggleItem(itemId: string): void {
    setDraft({
      vehicleId,
      startedAt: draft?.startedAt ?? clock.getNow().toISOString(),
      checkedIds: checkedIds.includes(itemId)
        ? checkedIds.filter((id) => id !== itemId)
        : [...checkedIds, itemId],
    });
  }

  async function undoFinish(): Promise<void> {
    await deleteChecklistRun(services, runId);
    setDraft(draft);
  }

  async function finishRun(): Promise<FinishedRun> {
    const finishedAt = clock.getNow().toISOString();
    await saveChecklistRun(services, {
      id: runId,
      vehicleId,
      startedAt: draft?.startedAt ?? finishedAt,
      finishedAt,
      items,
    });
    checklistStore.setState({ draft: null });
    setRunId(generateId());
    return { progress: getProgress(items), undoFinish };
  }

  return { templateQuery, items, toggleItem, finishRun };
}
