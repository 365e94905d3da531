import type { IconName } from '../../components/Icon';
import type { DueState } from '../../domain/maintenance/dueStatus';
import type { ColorName } from '../../theme/palettes';

export const DUE_STATE_COLORS: Record<DueState, ColorName> = {
  overdue: 'danger',
  dueSoon: 'warning',
  upcoming: 'success',
  done: 'textMuted',
};

const TITLE_ICONS: [RegExp, IconName][] = [
  [/\boil\b/i, 'oil-can'],
  [/\b(tires?|tyres?|wheels?)\b/i, 'sync-alt'],
  [/insur|policy/i, 'shield-alt'],
  [/inspect|\b(mot|test)\b/i, 'clipboard-check'],
  [/registr|licen[cs]e|\btax\b/i, 'id-card'],
  [/fluid|coolant/i, 'tint'],
  [/battery/i, 'car-battery'],
  [/\bair\b/i, 'wind'],
  [/filter/i, 'filter'],
  [/spark/i, 'bolt'],
  [/wiper/i, 'cloud-rain'],
];

/** Returns an icon that matches the title of a reminder or a maintenance record. */
export function getMaintenanceIcon(title: string): IconName {
  return TITLE_ICONS.find(([pattern]) => pattern.test(title))?.[1] ?? 'wrench';
}
