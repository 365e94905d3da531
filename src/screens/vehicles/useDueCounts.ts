import type { TagProps } from '../../components/Tag';
import { listOpenReminders } from '../../db/maintenance/reminderRepository';
import type { CalendarDate } from '../../domain/common/calendarDate';
import { DUE_STATE_LABELS, getDueStatus, type DueState } from '../../domain/maintenance/dueStatus';
import type { Reminder } from '../../domain/maintenance/reminder';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useToday, useUnarchivedVehicles } from '../../hooks/useAppState';
import { useQuery } from '../../hooks/useQuery';
import { DUE_STATE_COLORS } from '../maintenance/reminderAppearance';

/** The number of a vehicle's open reminders in each state. */
export type DueCounts = Record<Exclude<DueState, 'done'>, number>;

function countDueStates(reminders: Reminder[], vehicle: Vehicle, today: CalendarDate): DueCounts {
  const counts = { overdue: 0, dueSoon: 0, upcoming: 0 };
  for (const reminder of reminders) {
    // A forecast never affects the state, so none is loaded.
    const { state } = getDueStatus(reminder, { vehicle, today, forecast: null });
    if (state !== 'done') counts[state] += 1;
  }
  return counts;
}

/**
 * Returns the counts of each unarchived vehicle by its id. The result is empty until they are loaded.
 * A reminder that belongs to all vehicles counts only for `focusedVehicleId`, whose reminder list shows it.
 */
export function useDueCounts(focusedVehicleId: string | undefined): Record<string, DueCounts> {
  const today = useToday();
  const vehicles = useUnarchivedVehicles();
  const query = useQuery(listOpenReminders);
  if (query.status !== 'loaded') return {};
  return Object.fromEntries(
    vehicles.map((vehicle) => {
      const reminders = query.data.filter(({ vehicleId }) => (vehicleId ?? focusedVehicleId) === vehicle.id);
      return [vehicle.id, countDueStates(reminders, vehicle, today)];
    }),
  );
}

/** Returns `1 overdue` and `2 due soon`, or `Up to date` when neither applies. No open reminder gives no tag. */
export function listDueTags(counts: DueCounts | undefined): TagProps[] {
  if (!counts) return [];
  const urgentTags = (['overdue', 'dueSoon'] as const)
    .filter((state) => counts[state] > 0)
    .map((state) => ({
      label: `${counts[state]} ${DUE_STATE_LABELS[state].toLowerCase()}`,
      color: DUE_STATE_COLORS[state],
    }));
  const isUpToDate = urgentTags.length === 0 && counts.upcoming > 0;
  return isUpToDate ? [{ label: 'Up to date', color: DUE_STATE_COLORS.upcoming }] : urgentTags;
}
