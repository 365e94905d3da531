import type { Timestamp } from '../common/calendarDate';

export interface ChecklistItem {
  id: string;
  label: string;
}

/** A copy of a template item at the time of a run. */
export interface ChecklistRunItem {
  itemId: string;
  label: string;
  isChecked: boolean;
}

export interface ChecklistProgress {
  checkedCount: number;
  itemCount: number;
}

export interface ChecklistRun {
  id: string;
  vehicleId: string | null;
  startedAt: Timestamp;
  finishedAt: Timestamp;
  items: ChecklistRunItem[];
}

export interface ChecklistRunSummary extends ChecklistProgress {
  id: string;
  finishedAt: Timestamp;
  vehicleNickname: string | null;
}

export const SUGGESTED_LABELS = [
  'Tires look inflated',
  'No leaks under the car',
  'Lights and signals work',
  'Windows and mirrors clear',
  'Enough fuel or charge',
  'No warning lights',
  'License and papers on board',
  'Seat belts fastened',
];

export function listUnusedSuggestions(items: ChecklistItem[]): string[] {
  const usedLabels = new Set(items.map(({ label }) => label.toLowerCase()));
  return SUGGESTED_LABELS.filter((label) => !usedLabels.has(label.toLowerCase()));
}

export function getProgress(items: ChecklistRunItem[]): ChecklistProgress {
  return { checkedCount: items.filter(({ isChecked }) => isChecked).length, itemCount: items.length };
}

export function isRunComplete({ checkedCount, itemCount }: ChecklistProgress): boolean {
  return checkedCount === itemCount;
}

/** Returns `2 of 3`. */
export function formatProgress({ checkedCount, itemCount }: ChecklistProgress): string {
  return `${checkedCount} of ${itemCount}`;
}

export function describeProgress(progress: ChecklistProgress): string {
  return `${formatProgress(progress)} checked`;
}
