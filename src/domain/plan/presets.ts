import presetKeywords from '../../data/presetKeywords.json';
import type { DistanceUnit } from '../common/units';
import { createKeywordMatcher } from '../common/words';
import type { DocumentType } from '../documents/document';
import type { ExpenseCategory } from '../expenses/expense';
import type { EnergyType } from '../fuel/energyType';
import { listVehicleFuels } from '../fuel/fuelType';
import type { Vehicle } from '../vehicles/vehicle';

export type PresetId = Exclude<keyof typeof presetKeywords, 'unrelated'>;

/** A typical reminder. */
export interface Preset {
  id: PresetId;
  title: string;
  months?: number;
  distance?: Record<DistanceUnit, number>;
  /** One of the vehicle's fuels must satisfy it. Absent when the preset applies to every fuel. */
  appliesTo?: (energyType: EnergyType) => boolean;
  /** Whether a new plan has it selected. */
  isPreselected?: boolean;
  /** Whether an ordinary service includes it, so that it counts from the last service by default. */
  isRoutine?: boolean;
  /** Present when an insurer or an authority sets the due date. */
  renewal?: { expenseCategory: ExpenseCategory; documentType: DocumentType | null };
}

const isElectricity = (energyType: EnergyType): boolean => energyType === 'electricity';
const isDiesel = (energyType: EnergyType): boolean => energyType === 'diesel';
const isCombusted = (energyType: EnergyType): boolean => !isElectricity(energyType);
const isSparkIgnited = (energyType: EnergyType): boolean => isCombusted(energyType) && !isDiesel(energyType);

const ROUTINE = { isPreselected: true, isRoutine: true };
const OIL = { id: 'oil', title: 'Oil and filter', months: 12, appliesTo: isCombusted, ...ROUTINE } as const;
const AIR_FILTER = { id: 'airFilter', months: 24, appliesTo: isCombusted } as const;
const SPARK_PLUGS = { id: 'sparkPlugs', title: 'Spark plugs', appliesTo: isSparkIgnited } as const;
const COOLANT = { id: 'coolant', title: 'Coolant', appliesTo: isCombusted } as const;
const BRAKE_FLUID: Preset = { id: 'brakeFluid', title: 'Brake fluid', months: 24, isPreselected: true };
const BATTERY: Preset = { id: 'battery', title: '12 V battery', months: 48 };

const CAR_PRESETS: Preset[] = [
  { ...OIL, distance: { km: 10_000, mi: 6000 } },
  { id: 'tireRotation', title: 'Tire rotation', distance: { km: 10_000, mi: 6000 }, ...ROUTINE },
  BRAKE_FLUID,
  {
    id: 'cabinFilter',
    title: 'Cabin air filter',
    months: 12,
    distance: { km: 20_000, mi: 12_000 },
    isRoutine: true,
  },
  { ...AIR_FILTER, title: 'Engine air filter', distance: { km: 30_000, mi: 20_000 } },
  { ...SPARK_PLUGS, distance: { km: 60_000, mi: 40_000 } },
  {
    id: 'fuelFilter',
    title: 'Fuel filter',
    months: 24,
    distance: { km: 40_000, mi: 25_000 },
    appliesTo: isDiesel,
  },
  { id: 'brakePads', title: 'Brake pads', distance: { km: 50_000, mi: 30_000 } },
  {
    id: 'transmissionFluid',
    title: 'Transmission fluid',
    distance: { km: 80_000, mi: 50_000 },
    appliesTo: isCombusted,
  },
  { ...COOLANT, months: 60 },
  { id: 'batteryCoolant', title: 'Battery coolant check', months: 48, appliesTo: isElectricity },
  {
    id: 'timingBelt',
    title: 'Timing belt',
    months: 72,
    distance: { km: 100_000, mi: 60_000 },
    appliesTo: isCombusted,
  },
  BATTERY,
  { id: 'seasonalTires', title: 'Seasonal tires', months: 6 },
  { id: 'wipers', title: 'Wiper blades', months: 12, isRoutine: true },
];

const MOTORCYCLE_PRESETS: Preset[] = [
  { ...OIL, distance: { km: 6000, mi: 4000 } },
  { id: 'chain', title: 'Chain care', distance: { km: 1000, mi: 600 }, ...ROUTINE },
  BRAKE_FLUID,
  { id: 'tires', title: 'Tires', months: 60, distance: { km: 12_000, mi: 8000 } },
  { id: 'brakePads', title: 'Brake pads', distance: { km: 15_000, mi: 10_000 } },
  { ...AIR_FILTER, title: 'Air filter', distance: { km: 18_000, mi: 12_000 } },
  { ...SPARK_PLUGS, distance: { km: 12_000, mi: 8000 } },
  { id: 'valves', title: 'Valve clearance', distance: { km: 24_000, mi: 16_000 }, appliesTo: isCombusted },
  { id: 'sprockets', title: 'Chain and sprockets', distance: { km: 25_000, mi: 15_000 } },
  { id: 'forkOil', title: 'Fork oil', months: 48, distance: { km: 30_000, mi: 20_000 } },
  { ...COOLANT, months: 36 },
  BATTERY,
];

function createRenewal(
  id: PresetId,
  title: string,
  expenseCategory: ExpenseCategory,
  documentType: DocumentType | null,
): Preset {
  return { id, title, months: 12, renewal: { expenseCategory, documentType } };
}

const RENEWAL_PRESETS = [
  createRenewal('insurance', 'Insurance', 'insurance', 'insurance'),
  createRenewal('inspection', 'Inspection', 'service', 'inspection'),
  createRenewal('registration', 'Registration', 'tax', 'registration'),
  createRenewal('roadTax', 'Road tax', 'tax', null),
];

/** Returns the presets for the vehicle's body type and fuels: service jobs, the most common first, then renewals. */
export function listPresets(vehicle: Vehicle): Preset[] {
  const fuels = listVehicleFuels(vehicle);
  const servicePresets = vehicle.bodyType === 'motorcycle' ? MOTORCYCLE_PRESETS : CAR_PRESETS;
  return [...servicePresets, ...RENEWAL_PRESETS].filter(
    ({ appliesTo }) => !appliesTo || fuels.some(appliesTo),
  );
}

// The first match wins, so `presetKeywords` lists `oil pan` and `fork oil` before `oil`.
const findKeywordGroup = createKeywordMatcher(presetKeywords);

/** Returns the preset that the `title` of a reminder or a job names. */
export function findPresetId(title: string): PresetId | undefined {
  const group = findKeywordGroup(title);
  return group === 'unrelated' ? undefined : group;
}
