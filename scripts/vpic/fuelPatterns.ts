import type { FuelType } from '../../src/domain/fuel/fuelType';
import { mergePatterns, type KeyedValue } from './patternKeys';
import { ELEMENT_IDS, type PatternRow } from './vpicDatabase';

const FUEL_TYPES_BY_NAME: Record<string, FuelType> = {
  Gasoline: 'petrol',
  'Flexible Fuel Vehicle (FFV)': 'petrol',
  'Ethanol (E85)': 'petrol',
  Diesel: 'diesel',
  Electric: 'electric',
};

const HYBRID_NAME = /\b(hybrid|[FP]?HEV)\b/i;
/** Engine descriptions of mild hybrids, and those that cover hybrid and other variants. */
const INCONCLUSIVE_ENGINE_TEXT = /mild|assist|\b48 ?V|\bBAS\b|option|availab|PHEV ?(only|:|-)|version/i;

function getFuelType(fuelName: string): FuelType {
  return FUEL_TYPES_BY_NAME[fuelName] ?? 'other';
}

function hasHybridFuels(secondaryRow: PatternRow, rows: PatternRow[]): boolean {
  const primaryRow = rows.find(
    ({ elementId, keys }) => elementId === ELEMENT_IDS.primaryFuel && keys === secondaryRow.keys,
  );
  const fuelTypes = [primaryRow?.value ?? 'Gasoline', secondaryRow.value].map(getFuelType);
  return fuelTypes.includes('electric') && (fuelTypes.includes('petrol') || fuelTypes.includes('diesel'));
}

function isHybridRow(row: PatternRow, rows: PatternRow[]): boolean {
  switch (row.elementId) {
    case ELEMENT_IDS.secondaryFuel:
      return hasHybridFuels(row, rows);
    case ELEMENT_IDS.engineModel:
    case ELEMENT_IDS.engineNote:
      return HYBRID_NAME.test(row.value) && !INCONCLUSIVE_ENGINE_TEXT.test(row.value);
    default:
      // One row can list several trims: `Base/Hybrid`.
      return row.value.split(/[,/]/).every((name) => HYBRID_NAME.test(name));
  }
}

/** `rows` belong to one schema. Hybrids take precedence, since their primary fuel is petrol or electricity. */
export function buildFuelPatterns(rows: PatternRow[]): [pattern: string, fuelType: FuelType][] {
  const hybrids = rows
    .filter((row) => isHybridRow(row, rows))
    .map(({ keys }): KeyedValue<FuelType> => ({ keys, value: 'hybrid' }));
  const primaryFuels = rows
    .filter(({ elementId }) => elementId === ELEMENT_IDS.primaryFuel)
    .map(({ keys, value }) => ({ keys, value: getFuelType(value) }));
  const engineFuels = rows.flatMap(({ keys, engineFuel }) =>
    engineFuel ? [{ keys, value: getFuelType(engineFuel) }] : [],
  );
  return mergePatterns([...hybrids, ...primaryFuels, ...engineFuels]);
}
