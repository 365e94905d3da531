import { convertVolume, VOLUME_UNIT_SYMBOLS, type VolumeUnit } from '../common/units';
import type { Expense } from '../expenses/expense';
import type { FuelType, Vehicle } from '../vehicles/vehicle';

const QUANTITY_FIELDS = ['liters', 'kilowattHours', 'kilograms'] as const;

/** The field of an expense that holds the quantity of a fill. */
export type QuantityField = (typeof QUANTITY_FIELDS)[number];

const QUANTITY_FIELDS_BY_FUEL_TYPE: Record<FuelType, QuantityField> = {
  petrol: 'liters',
  diesel: 'liters',
  hybrid: 'liters',
  electric: 'kilowattHours',
  cng: 'kilograms',
  other: 'liters',
};

/** The unit in which the quantity of a fill is entered and shown. */
export interface FuelUnit {
  quantityField: QuantityField;
  symbol: string;
  /** The value of `quantityField` for one of this unit. */
  storedQuantityPerUnit: number;
}

export const KILOWATT_HOUR: FuelUnit = {
  quantityField: 'kilowattHours',
  symbol: 'kWh',
  storedQuantityPerUnit: 1,
};
export const KILOGRAM: FuelUnit = { quantityField: 'kilograms', symbol: 'kg', storedQuantityPerUnit: 1 };

/** A stored quantity keeps its field when the vehicle's fuel type differs, as for a plug-in hybrid's charge. */
export function getQuantityField(
  vehicle: Pick<Vehicle, 'fuelType'>,
  expense?: Pick<Expense, QuantityField>,
): QuantityField {
  return QUANTITY_FIELDS.find((field) => expense?.[field]) ?? QUANTITY_FIELDS_BY_FUEL_TYPE[vehicle.fuelType];
}

export function getFuelUnit(quantityField: QuantityField, volumeUnit: VolumeUnit): FuelUnit {
  if (quantityField === 'kilowattHours') return KILOWATT_HOUR;
  if (quantityField === 'kilograms') return KILOGRAM;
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
