import { convertVolume, VOLUME_UNIT_SYMBOLS, type VolumeUnit } from '../units';
import type { Vehicle } from '../vehicle';
import type { Expense } from './expense';

/** The field of an expense that holds the quantity of a fill. */
export type QuantityField = 'liters' | 'kilowattHours';

/** The unit in which the quantity of a fill is entered and shown. */
export interface FuelUnit {
  quantityField: QuantityField;
  symbol: string;
  /** The value of `quantityField` for one of this unit. */
  storedQuantityPerUnit: number;
}

/** A stored quantity keeps its field when the vehicle's fuel type differs, as for a plug-in hybrid's charge. */
export function getQuantityField(
  vehicle: Pick<Vehicle, 'fuelType'>,
  expense?: Pick<Expense, QuantityField>,
): QuantityField {
  if (expense?.liters) return 'liters';
  return expense?.kilowattHours || vehicle.fuelType === 'electric' ? 'kilowattHours' : 'liters';
}

export function getFuelUnit(quantityField: QuantityField, volumeUnit: VolumeUnit): FuelUnit {
  if (quantityField === 'kilowattHours') return { quantityField, symbol: 'kWh', storedQuantityPerUnit: 1 };
  return {
    quantityField,
    symbol: VOLUME_UNIT_SYMBOLS[volumeUnit],
    storedQuantityPerUnit: convertVolume(1, volumeUnit, 'liter'),
  };
}

/** Returns the expense's quantity in `fuelUnit`. */
export function findDisplayQuantity(
  expense: Pick<Expense, QuantityField>,
  fuelUnit: FuelUnit,
): number | null {
  const storedQuantity = expense[fuelUnit.quantityField];
  return storedQuantity === null ? null : storedQuantity / fuelUnit.storedQuantityPerUnit;
}
