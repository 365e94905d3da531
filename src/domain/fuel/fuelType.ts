import { isAdditive, type EnergyType } from './energyType';

export const FUEL_TYPES = [
  'petrol',
  'diesel',
  'hybrid',
  'pluginHybrid',
  'electric',
  'lpg',
  'cng',
  'petrolLpg',
  'petrolCng',
  'other',
] as const;

/** What a vehicle runs on. */
export type FuelType = (typeof FUEL_TYPES)[number];

/** Screens use `useFuelLabels`, which applies the region's wording. */
export const FUEL_TYPE_LABELS: Record<FuelType, string> = {
  petrol: 'Petrol',
  diesel: 'Diesel',
  hybrid: 'Hybrid',
  pluginHybrid: 'Plug-in hybrid',
  electric: 'Electric',
  lpg: 'LPG',
  cng: 'CNG',
  petrolLpg: 'Petrol and LPG',
  petrolCng: 'Petrol and CNG',
  other: 'Other',
};

/** The energy types that a vehicle logs, the main one first. */
const ENERGY_TYPES_BY_FUEL_TYPE: Record<FuelType, [EnergyType, ...EnergyType[]]> = {
  petrol: ['petrol'],
  diesel: ['diesel', 'adblue'],
  hybrid: ['petrol'],
  pluginHybrid: ['petrol', 'electricity'],
  electric: ['electricity'],
  lpg: ['lpg'],
  cng: ['cng'],
  petrolLpg: ['lpg', 'petrol'],
  petrolCng: ['cng', 'petrol'],
  other: ['other'],
};

export function getMainEnergyType({ fuelType }: { fuelType: FuelType }): EnergyType {
  return ENERGY_TYPES_BY_FUEL_TYPE[fuelType][0];
}

export function listEnergyTypes({ fuelType }: { fuelType: FuelType }): EnergyType[] {
  return ENERGY_TYPES_BY_FUEL_TYPE[fuelType];
}

/** Returns the vehicle's energy types without additives. */
export function listVehicleFuels(vehicle: { fuelType: FuelType }): EnergyType[] {
  return listEnergyTypes(vehicle).filter((energyType) => !isAdditive(energyType));
}
