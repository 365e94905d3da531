import type { FuelType } from '../../src/domain/fuel/fuelType';
import { mergePatterns, type KeyedValue } from './patternKeys';
import { ELEMENT_IDS, type PatternRow } from './vpicDatabase';

const FUEL_TYPES_BY_NAME: Record<string, FuelType> = {
  Gasoline: 'petrol',
  'Flexible Fuel Vehicle (FFV)': 'petrol',
  'Ethanol (E85)': 'petrol',
  Diesel: 'diesel',
  Electric: 'electric',
  'Compressed Natural Gas (CNG)': 'cng',
  'Natural Gas': 'cng',
  'Liquefied Petroleum Gas (propane or LPG)': 'lpg',
};

/** The keys are `PRIMARY+SECONDARY`. vPIC marks a plug-in hybrid by listing electricity as its primary fuel. */
const FUEL_TYPES_BY_PAIR: Record<string, FuelType> = {
  'electric+petrol': 'pluginHybrid',
  'electric+diesel': 'pluginHybrid',
  'petrol+electric': 'hybrid',
  'diesel+electric': 'hybrid',
  'petrol+cng': 'petrolCng',
  'cng+petrol': 'petrolCng',
  'petrol+lpg': 'petrolLpg',
  'lpg+petrol': 'petrolLpg',
};

/** In precedence order: the rows of a plug-in hybrid often also call it a hybrid. */
const DUAL_FUEL_TYPES: FuelType[] = ['pluginHybrid', 'hybrid', 'petrolCng', 'petrolLpg'];

const PLUGIN_HYBRID_NAME = /\b(PHEV|plug.in.hybrid|4xe)\b/i;
const HYBRID_NAME = /\b(hybrid|[FP]?HEV)\b/i;
/** Matches the engine description of a mild hybrid, and one that covers both hybrid and other variants. */
const INCONCLUSIVE_ENGINE_TEXT = /mild|assist|\b48 ?V|\bBAS\b|option|availab|PHEV ?(only|:|-)|version/i;

function getFuelType(fuelName: string): FuelType {
  return FUEL_TYPES_BY_NAME[fuelName] ?? 'other';
}

function findPairFuelType(secondaryRow: PatternRow, rows: PatternRow[]): FuelType | undefined {
  const primaryRow = rows.find(
    ({ elementId, keys }) => elementId === ELEMENT_IDS.primaryFuel && keys === secondaryRow.keys,
  );
  return FUEL_TYPES_BY_PAIR[[primaryRow?.value ?? 'Gasoline', secondaryRow.value].map(getFuelType).join('+')];
}

/** Returns the kind of hybrid that every one of `names` mentions. */
function findHybridType(names: string[]): FuelType | undefined {
  if (names.every((name) => PLUGIN_HYBRID_NAME.test(name))) return 'pluginHybrid';
  return names.every((name) => HYBRID_NAME.test(name)) ? 'hybrid' : undefined;
}

function findDualFuelType(row: PatternRow, rows: PatternRow[]): FuelType | undefined {
  switch (row.elementId) {
    case ELEMENT_IDS.secondaryFuel:
      return findPairFuelType(row, rows);
    case ELEMENT_IDS.engineModel:
    case ELEMENT_IDS.engineNote:
      // Hybrids and plug-in hybrids share engines, so an engine description cannot distinguish them.
      return HYBRID_NAME.test(row.value) && !INCONCLUSIVE_ENGINE_TEXT.test(row.value) ? 'hybrid' : undefined;
    default:
      // One row can list several trims, as in `Base/Hybrid`.
      return findHybridType(row.value.split(/[,/]/));
  }
}

/**
 * Returns the fuel patterns for the `rows` of one schema. Dual-fuel patterns come first, because a
 * primary-fuel pattern matches the same VINs.
 */
export function buildFuelPatterns(rows: PatternRow[]): [pattern: string, fuelType: FuelType][] {
  const dualFuels = DUAL_FUEL_TYPES.flatMap((fuelType) =>
    rows
      .filter((row) => findDualFuelType(row, rows) === fuelType)
      .map(({ keys }): KeyedValue<FuelType> => ({ keys, value: fuelType })),
  );
  const primaryFuels = rows
    .filter(({ elementId }) => elementId === ELEMENT_IDS.primaryFuel)
    .map(({ keys, value }) => ({ keys, value: getFuelType(value) }));
  const engineFuels = rows.flatMap(({ keys, engineFuel }) =>
    engineFuel ? [{ keys, value: getFuelType(engineFuel) }] : [],
  );
  return mergePatterns([...dualFuels, ...primaryFuels, ...engineFuels]);
}
