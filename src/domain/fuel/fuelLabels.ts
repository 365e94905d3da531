import type { Region } from '../common/region';
import { ENERGY_DEFINITIONS, type EnergyType } from './energyType';
import { FUEL_TYPE_LABELS, FUEL_TYPES, type FuelType } from './fuelType';

const GASOLINE_COUNTRY_CODES = new Set(['US', 'CA', 'PR']);

function localizeLabel(label: string, { countryCode }: Region): string {
  return GASOLINE_COUNTRY_CODES.has(countryCode) ? label.replace('Petrol', 'Gasoline') : label;
}

export function getFuelTypeLabel(fuelType: FuelType, region: Region): string {
  return localizeLabel(FUEL_TYPE_LABELS[fuelType], region);
}

export function getEnergyLabel(energyType: EnergyType, region: Region): string {
  return localizeLabel(ENERGY_DEFINITIONS[energyType].label, region);
}

/** Accepts the label of any region. */
export function findFuelTypeByLabel(label: string): FuelType | undefined {
  return FUEL_TYPES.find((fuelType) => FUEL_TYPE_LABELS[fuelType] === label.replace('Gasoline', 'Petrol'));
}
