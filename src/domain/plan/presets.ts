import { addMonths, type CalendarDate } from '../common/calendarDate';
import type { DistanceUnit } from '../common/units';
import type { FuelType } from '../fuel/fuelType';
import { getReminderKind, type ReminderDetails } from '../maintenance/reminder';
import type { Vehicle } from '../vehicles/vehicle';

interface Preset {
  title: string;
  months?: number;
  distance?: Record<DistanceUnit, number>;
  /** Absent when the preset applies to every fuel type. */
  fuelTypes?: FuelType[];
  isRenewal?: boolean;
}

const COMBUSTION_FUEL_TYPES: FuelType[] = ['petrol', 'diesel', 'hybrid', 'cng', 'other'];

const PRESETS: Preset[] = [
  {
    title: 'Oil and filter',
    months: 12,
    distance: { km: 10_000, mi: 6000 },
    fuelTypes: COMBUSTION_FUEL_TYPES,
  },
  { title: 'Tire rotation', distance: { km: 10_000, mi: 6000 } },
  { title: 'Insurance', months: 12, isRenewal: true },
  { title: 'Inspection', months: 12, isRenewal: true },
  { title: 'Brake fluid', months: 24 },
  { title: 'Cabin air filter', months: 12, distance: { km: 20_000, mi: 12_000 } },
  {
    title: 'Engine air filter',
    months: 24,
    distance: { km: 30_000, mi: 20_000 },
    fuelTypes: COMBUSTION_FUEL_TYPES,
  },
  { title: 'Spark plugs', distance: { km: 60_000, mi: 40_000 }, fuelTypes: ['petrol', 'hybrid'] },
  { title: 'Fuel filter', months: 24, distance: { km: 40_000, mi: 25_000 }, fuelTypes: ['diesel'] },
  { title: 'Battery coolant check', months: 48, fuelTypes: ['hybrid', 'electric'] },
  { title: 'Wiper blades', months: 12 },
];

export const PRESET_DISCLAIMER =
  'These are typical intervals, counted from today. You can edit them, and your owner’s manual comes first.';

/** Returns typical reminders for the vehicle's fuel type and unit, each due one interval from now. */
export function listPresetReminders(vehicle: Vehicle, today: CalendarDate): ReminderDetails[] {
  return PRESETS.filter(({ fuelTypes }) => fuelTypes?.includes(vehicle.fuelType) ?? true).map((preset) => {
    const repeatMonths = preset.months ?? null;
    const repeatDistance = preset.distance?.[vehicle.odometerUnit] ?? null;
    const limits = {
      dueDate: repeatMonths === null ? null : addMonths(today, repeatMonths),
      dueOdometer: repeatDistance === null ? null : (vehicle.odometer ?? 0) + repeatDistance,
    };
    return {
      ...limits,
      title: preset.title,
      kind: getReminderKind(limits),
      repeatMonths,
      repeatDistance,
      repeatsFromDueDate: preset.isRenewal ?? false,
      notes: null,
    };
  });
}
