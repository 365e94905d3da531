import type { IconName } from '../../components/Icon';
import type { IconAppearance } from '../../components/IconBadge';
import type { DueState } from '../../domain/maintenance/dueStatus';
import type { ColorName } from '../../theme/palettes';

export const DUE_STATE_COLORS: Record<DueState, ColorName> = {
  overdue: 'danger',
  dueSoon: 'warning',
  upcoming: 'success',
  done: 'textMuted',
};

const TITLE_APPEARANCES: [RegExp, IconAppearance][] = [
  [/\boil\b/i, { icon: 'oil-can', color: 'accentText' }],
  [/winter|season/i, { icon: 'snowflake', color: 'wash' }],
  [/\b(tires?|tyres?|wheels?)\b/i, { icon: 'sync-alt', color: 'info' }],
  [/insur|policy/i, { icon: 'shield-alt', color: 'insurance' }],
  [/inspect|\b(mot|test)\b/i, { icon: 'clipboard-check', color: 'success' }],
  [/registr|licen[cs]e|\btax\b/i, { icon: 'id-card', color: 'tax' }],
  [/fluid|coolant/i, { icon: 'tint', color: 'parking' }],
  [/brake/i, { icon: 'compact-disc', color: 'danger' }],
  [/battery/i, { icon: 'car-battery', color: 'success' }],
  [/belt|valve/i, { icon: 'cogs', color: 'loan' }],
  [/chain/i, { icon: 'link', color: 'loan' }],
  [/\bair\b/i, { icon: 'wind', color: 'wash' }],
  [/filter/i, { icon: 'filter', color: 'accentText' }],
  [/spark/i, { icon: 'bolt', color: 'warning' }],
  [/wiper/i, { icon: 'cloud-rain', color: 'info' }],
];

const DEFAULT_APPEARANCE: IconAppearance = { icon: 'wrench', color: 'service' };

/** Returns an icon and a color that match the title of a reminder or a job. */
export function getMaintenanceAppearance(title: string): IconAppearance {
  return TITLE_APPEARANCES.find(([pattern]) => pattern.test(title))?.[1] ?? DEFAULT_APPEARANCE;
}

export function getMaintenanceIcon(title: string): IconName {
  return getMaintenanceAppearance(title).icon;
}
