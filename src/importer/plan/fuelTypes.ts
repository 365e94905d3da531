import { ENERGY_DEFINITIONS, type EnergyType, type StoredUnit } from '../../domain/fuel/energyType';
import { FUEL_TYPES, listEnergyTypes, listVehicleFuels, type FuelType } from '../../domain/fuel/fuelType';
import type { ImportRow } from '../rows/importRow';
import { getRowFuelUnit, type ImportUnits } from './importUnits';

const DEFAULT_ENERGY_TYPES: Record<StoredUnit, EnergyType> = {
  liters: 'petrol',
  kilowattHours: 'electricity',
  kilograms: 'cng',
};

/** The fills of one vehicle that name the same fuel, or none, and have the same unit. */
export interface FillGroup {
  namedType: EnergyType | null;
  /** Null for fills without a quantity, unless they are known to be charges. */
  storedUnit: StoredUnit | null;
  fillCount: number;
}

function findStoredUnit(row: ImportRow, units: ImportUnits): StoredUnit | null {
  if (row.quantity !== null) return getRowFuelUnit(row, units).storedUnit;
  return row.quantityUnit === 'kilowattHour' ? 'kilowattHours' : null;
}

export function findFillGroup<Group extends FillGroup>(
  groups: Group[],
  row: ImportRow,
  units: ImportUnits,
): Group | undefined {
  const storedUnit = findStoredUnit(row, units);
  return groups.find((group) => group.namedType === row.energyType && group.storedUnit === storedUnit);
}

export function groupFills(rows: ImportRow[], units: ImportUnits): FillGroup[] {
  const groups: FillGroup[] = [];
  rows.forEach((row) => {
    if (row.category !== 'fuel') return;
    const group = findFillGroup(groups, row, units);
    if (group) group.fillCount += 1;
    else groups.push({ namedType: row.energyType, storedUnit: findStoredUnit(row, units), fillCount: 1 });
  });
  return groups;
}

/** Returns the energy type that the fills of `group`, one of `groups`, have in a vehicle that runs on `fuelType`. */
export function resolveEnergyType(
  { namedType, storedUnit }: FillGroup,
  groups: FillGroup[],
  fuelType: FuelType,
): EnergyType {
  const hasUnit = (type: EnergyType): boolean =>
    !storedUnit || ENERGY_DEFINITIONS[type].storedUnit === storedUnit;
  const vehicleTypes = listEnergyTypes({ fuelType });
  if (namedType === 'secondFuel') {
    const secondType = [...vehicleTypes.slice(1), namedType].find(hasUnit);
    if (secondType) return secondType;
  }
  if (namedType && hasUnit(namedType)) return namedType;
  // CNG that was sold by volume cannot be stored as CNG, whose unit is the kilogram.
  if (namedType && storedUnit === 'liters') return 'other';

  // Beside fills that are named LPG, the unnamed ones are the vehicle's other fuel.
  const candidates = listVehicleFuels({ fuelType }).filter(hasUnit);
  const unnamedType = candidates.find((type) => groups.every((other) => other.namedType !== type));
  return unnamedType ?? candidates[0] ?? DEFAULT_ENERGY_TYPES[storedUnit ?? 'liters'];
}

/** Returns the number of fills whose energy type a vehicle that runs on `fuelType` does not use. */
export function countForeignFills(groups: FillGroup[], fuelType: FuelType): number {
  return groups
    .filter((group) => !listEnergyTypes({ fuelType }).includes(resolveEnergyType(group, groups, fuelType)))
    .reduce((count, { fillCount }) => count + fillCount, 0);
}

/** Returns the fuel type that accounts for the most fills. In a tie it prefers one without a fuel that no fill uses. */
export function inferFuelType(allGroups: FillGroup[]): FuelType {
  // A fill with neither a fuel nor a unit, or with an unnamed second fuel, is no evidence for any fuel type.
  const groups = allGroups.filter(
    ({ namedType, storedUnit }) => (namedType ?? storedUnit) && namedType !== 'secondFuel',
  );

  function countUnusedFuels(fuelType: FuelType): number {
    const usedTypes = groups.map((group) => resolveEnergyType(group, groups, fuelType));
    return listVehicleFuels({ fuelType }).filter((type) => !usedTypes.includes(type)).length;
  }

  // Most LPG vehicles also have a petrol tank, so liters that are not named as LPG are taken to be petrol.
  const hasUnnamedLiters = groups.some(({ namedType, storedUnit }) => !namedType && storedUnit === 'liters');
  return FUEL_TYPES.filter((fuelType) => fuelType !== 'lpg' || !hasUnnamedLiters).reduce(
    (bestType, fuelType) => {
      const difference =
        countForeignFills(groups, fuelType) - countForeignFills(groups, bestType) ||
        countUnusedFuels(fuelType) - countUnusedFuels(bestType);
      return difference < 0 ? fuelType : bestType;
    },
  );
}
