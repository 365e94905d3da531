import { useCallback } from 'react';
import type { TagProps } from '../../components/Tag';
import { listDueStatusesByVehicle } from '../../db/maintenance/reminderRepository';
import { DUE_STATE_LABELS, type DueStatus } from '../../domain/maintenance/dueStatus';
import { useToday } from '../../hooks/useAppState';
import { useQuery } from '../../hooks/useQuery';
import { DUE_STATE_COLORS } from '../maintenance/reminderAppearance';

function createReminderTag(dueStatuses: DueStatus[]): TagProps | undefined {
  const state = dueStatuses[0]?.state ?? 'done';
  if (state === 'done') return undefined;
  const count = dueStatuses.filter((status) => status.state === state).length;
  const label = state === 'upcoming' ? 'Up to date' : `${count} ${DUE_STATE_LABELS[state].toLowerCase()}`;
  return { label, color: DUE_STATE_COLORS[state] };
}

/** Maps the id of each vehicle with an open reminder to a tag for its most urgent state: `2 overdue`. */
export function useReminderTags(): Map<string, TagProps | undefined> {
  const today = useToday();
  const query = useQuery(useCallback((sql) => listDueStatusesByVehicle(sql, today), [today]));
  const vehicleStatuses = query.status === 'loaded' ? query.data : [];
  return new Map(
    vehicleStatuses.map(({ vehicle, dueStatuses }) => [vehicle.id, createReminderTag(dueStatuses)]),
  );
}
