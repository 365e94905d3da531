import type { Timestamp } from '../common/calendarDate';

// A check that is older than this says nothing about the next trip.
const MAX_DRAFT_AGE_MS = 12 * 60 * 60 * 1000;

/** An unfinished run. It starts with its first checked item. */
export interface ChecklistDraft {
  vehicleId: string | null;
  startedAt: Timestamp;
  checkedIds: string[];
}

/** Returns `draft` if it belongs to `vehicleId` and is recent enough to resume at `now`. */
export function findResumableDraft(
  draft: ChecklistDraft | null,
  vehicleId: string | null,
  now: Date,
): ChecklistDraft | null {
  if (!draft || draft.vehicleId !== vehicleId) return null;
  return now.getTime() - Date.parse(draft.startedAt) <= MAX_DRAFT_AGE_MS ? draft : null;
}
