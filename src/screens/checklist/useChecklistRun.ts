import { useState } from 'react';
import { listChecklistItems } from '../../db/checklist/checklistRepository';
import type { ChecklistItem, ChecklistRunItem } from '../../domain/checklist/checklist';
import type { Timestamp } from '../../domain/common/calendarDate';
import { useActiveVehicle } from '../../hooks/useAppState';
import { useQuery, type QueryState } from '../../hooks/useQuery';
import { useServices } from '../../hooks/useRuntime';
import { saveChecklistRun } from '../../services/checklist/checklistService';

export interface ChecklistRunDraft {
  templateQuery: QueryState<ChecklistItem[]>;
  /** Empty until the template has loaded. */
  items: ChecklistRunItem[];
  toggleItem: (itemId: string) => void;
  /** Saves the run for the active vehicle. Repeated calls save it once. */
  saveRun: () => Promise<void>;
  resetRun: () => void;
}

/** Holds an unfinished run of the template. The run starts with the first checked item. */
export function useChecklistRun(): ChecklistRunDraft {
  const services = useServices();
  const { clock, generateId } = services;
  const vehicleId = useActiveVehicle()?.id ?? null;
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const [startedAt, setStartedAt] = useState<Timestamp | null>(null);
  const [runId, setRunId] = useState(generateId);
  const templateQuery = useQuery(listChecklistItems);
  const template = templateQuery.status === 'loaded' ? templateQuery.data : [];
  const items = template.map(({ id, label }) => ({ itemId: id, label, isChecked: checkedIds.includes(id) }));

  function toggleItem(itemId: string): void {
    setStartedAt(startedAt ?? clock.getNow().toISOString());
    setCheckedIds((ids) => (ids.includes(itemId) ? ids.filter((id) => id !== itemId) : [...ids, itemId]));
  }

  function saveRun(): Promise<void> {
    const finishedAt = clock.getNow().toISOString();
    const run = { id: runId, vehicleId, startedAt: startedAt ?? finishedAt, finishedAt, items };
    return saveChecklistRun(services, run);
  }

  function resetRun(): void {
    setRunId(generateId());
    setStartedAt(null);
    setCheckedIds([]);
  }

  return { templateQuery, items, toggleItem, saveRun, resetRun };
}
