import type { Reminder } from '../maintenance/reminder';
import type { Completion } from '../maintenance/rollReminderForward';
import type { Vehicle } from '../vehicles/vehicle';
import { findPresetId, listPresets, type Preset } from './presets';

export interface LoggedJob extends Completion {
  title: string;
}

export interface OfferedPreset extends Preset {
  /** The latest job in the service history that this preset names. */
  loggedJob: LoggedJob | null;
}

export interface PlanOffer {
  vehicle: Vehicle;
  /** The presets for which the vehicle has no open reminder. */
  presets: OfferedPreset[];
  /** The titles of the other presets. */
  coveredTitles: string[];
}

/** `jobs` are in date order, the earliest first. */
export function createPlanOffer(vehicle: Vehicle, reminders: Reminder[], jobs: LoggedJob[]): PlanOffer {
  const openReminders = reminders.filter(({ isDone }) => !isDone);
  const coveredIds = new Set(openReminders.map(({ title }) => findPresetId(title)));
  const coveredTypes = new Set(openReminders.map(({ documentType }) => documentType));
  const latestJobs = new Map(jobs.map((job) => [findPresetId(job.title), job]));

  function isCovered({ id, renewal }: Preset): boolean {
    return coveredIds.has(id) || Boolean(renewal?.documentType && coveredTypes.has(renewal.documentType));
  }

  const presets = listPresets(vehicle);
  return {
    vehicle,
    presets: presets
      .filter((preset) => !isCovered(preset))
      .map((preset) => ({ ...preset, loggedJob: latestJobs.get(preset.id) ?? null })),
    coveredTitles: presets.filter(isCovered).map(({ title }) => title),
  };
}
