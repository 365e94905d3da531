import { convertVolume, VOLUME_UNIT_SYMBOLS, type VolumeUnit } from '../common/units';
import type { Expense } from '../expenses/expense';
import type { Vehicle } from '../vehicles/vehicle';
import { ENERGY_DEFINITIONS, type EnergyType, type StoredUnit } from './energyType';
import { getMainEnergyType } from './fuelType';

/** The unit in which the quantity of a fill is entered and shown. */
export interface FuelUnit {
  storedUnit: StoredUnit;
  symbol: string;
  /** The quantity in `storedUnit` that equals one of this unit. */
  storedQuantityPerUnit: number;
}

export const KILOWATT_HOUR: FuelUnit = {
  storedUnit: 'kilowattHours',
  symbol: 'kWh',
  storedQuantityPerUnit: 1,
};
export const KILOGRAM: FuelUnit = { storedUnit: 'kilograms', symbol: 'kg', storedQuantityPerUnit: 1 };

/** Returns the unit of the fill's energy type, or without a fill, that of the vehicle's main energy type. */
export function getStoredUnit(
  vehicle: Pick<Vehicle, 'fuelType'>,
  expense?: Pick<Expense, 'energyType'>,
): StoredUnit {
  return ENERGY_DEFINITIONS[expense?.energyType ?? getMainEnergyType(vehicle)].storedUnit;
}

export function getFuelUnit(storedUnit: StoredUnit, volumeUnit: VolumeUnit): FuelUnit {
  if (storedUnit === 'kilowattHours') return KILOWATT_HOUR;
  if (storedUnit === 'kilograms') return KILOGRAM;
  return {
    storedUnit,
    symbol: VOLUME_UNIT_SYMBOLS[volumeUnit],
    storedQuantityPerUnit: convertVolume(1, volumeUnit, 'liter'),
  };
}

/** Returns the expense's quantity in `fuelUnit`. */
export function findDisplayQuantity(
  { quantity }: Pick<Expense, 'quantity'>,
  fuelUnit: FuelUnit,
): number | null {
  return quantity === null ? null : quantity / fuelUnit.storedQuantityPerUnit;
}

export function getEnergyUnit(energyType: EnergyType, volumeUnit: VolumeUnit): FuelUnit {
  return getFuelUnit(ENERGY_DEFINITIONS[energyType].storedUnit, volumeUnit);
}

export function haveSameUnit(first: EnergyType, second: EnergyType): boolean {
  return ENERGY_DEFINITIONS[first].storedUnit === ENERGY_DEFINITIONS[second].storedUnit;
}
