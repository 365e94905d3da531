/** The unit in which the quantity of a fill is stored. */
export type StoredUnit = 'liters' | 'kilowattHours' | 'kilograms';

interface EnergyDefinition {
  /** Screens use `useFuelLabels`, which applies the region's wording. */
  label: string;
  storedUnit: StoredUnit;
  /** An additive is a cost, and has no economy. */
  isAdditive?: boolean;
  /** Whether a fill counts as full only when the owner says so. */
  isPartialByDefault?: boolean;
}

const DEFINITIONS = {
  petrol: { label: 'Petrol', storedUnit: 'liters' },
  diesel: { label: 'Diesel', storedUnit: 'liters' },
  electricity: { label: 'Charging', storedUnit: 'kilowattHours', isPartialByDefault: true },
  lpg: { label: 'LPG', storedUnit: 'liters' },
  cng: { label: 'CNG', storedUnit: 'kilograms' },
  adblue: { label: 'AdBlue', storedUnit: 'liters', isAdditive: true },
  other: { label: 'Fuel', storedUnit: 'liters' },
  // An imported fill of a second tank whose fuel the file did not name.
  secondFuel: { label: 'Second fuel', storedUnit: 'liters' },
} satisfies Record<string, EnergyDefinition>;

/** What one fill put into the vehicle. */
export type EnergyType = keyof typeof DEFINITIONS;

export const ENERGY_DEFINITIONS: Record<EnergyType, EnergyDefinition> = DEFINITIONS;

export const ENERGY_TYPES = Object.keys(DEFINITIONS) as EnergyType[];

export function isAdditive(energyType: EnergyType): boolean {
  return ENERGY_DEFINITIONS[energyType].isAdditive ?? false;
}

export function isFullByDefault(energyType: EnergyType): boolean {
  return !isAdditive(energyType) && !ENERGY_DEFINITIONS[energyType].isPartialByDefault;
}
