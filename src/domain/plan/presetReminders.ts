import { addDays, addMonths, type CalendarDate } from '../common/calendarDate';
import type { DistanceUnit } from '../common/units';
import { getReminderKind, type DuePoint, type ReminderDetails } from '../maintenance/reminder';
import type { Completion } from '../maintenance/rollReminderForward';
import type { Vehicle } from '../vehicles/vehicle';
import type { Preset } from './presets';

/** A job whose last completion is unknown is due for a check after this many days. */
const CHECK_DELAY_DAYS = 14;

/** Returns the details of the preset's reminder that do not depend on its due point. */
export function getPresetDetails(
  { title, months, distance, renewal }: Preset,
  unit: DistanceUnit,
): Omit<ReminderDetails, 'kind' | keyof DuePoint> {
  return {
    title,
    repeatMonths: months ?? null,
    repeatDistance: distance?.[unit] ?? null,
    repeatsFromDueDate: renewal !== undefined,
    notes: null,
    ...renewal,
  };
}

function addInterval(
  { months, distance }: Preset,
  unit: DistanceUnit,
  { date, odometer }: Completion,
): DuePoint {
  return {
    dueDate: months ? addMonths(date, months) : null,
    dueOdometer: distance && odometer !== null ? odometer + distance[unit] : null,
  };
}

/** The reminder is due one interval after `lastCompletion`, or in two weeks when that gives no due point. */
export function createServiceDetails(
  preset: Preset,
  unit: DistanceUnit,
  lastCompletion: Completion | null,
  today: CalendarDate,
): ReminderDetails {
  const nextPoint = lastCompletion && addInterval(preset, unit, lastCompletion);
  const duePoint =
    nextPoint && (nextPoint.dueDate !== null || nextPoint.dueOdometer !== null)
      ? nextPoint
      : { dueDate: addDays(today, CHECK_DELAY_DAYS), dueOdometer: null };
  return { ...getPresetDetails(preset, unit), ...duePoint, kind: getReminderKind(duePoint) };
}

export function createRenewalDetails(
  preset: Preset,
  unit: DistanceUnit,
  dueDate: CalendarDate,
): ReminderDetails {
  return { ...getPresetDetails(preset, unit), kind: 'date', dueDate, dueOdometer: null };
}

/** Returns the values with which a preset fills the reminder form. A job counts from today; a renewal gets no date. */
export function suggestPresetDetails(
  preset: Preset,
  { odometer, odometerUnit }: Vehicle,
  today: CalendarDate,
): Partial<ReminderDetails> {
  const details = getPresetDetails(preset, odometerUnit);
  if (preset.renewal) return details;
  return {
    ...details,
    ...addInterval(preset, odometerUnit, { date: today, odometer }),
    // Without a reading the kind still includes the distance, so that the form asks for the due odometer.
    kind: getReminderKind(addInterval(preset, odometerUnit, { date: today, odometer: 0 })),
  };
}
