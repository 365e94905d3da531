import type { StoredSchema } from '../../src/domain/vin/vpicTables';
import { buildBodyPatterns } from './bodyPatterns';
import { getBadgeNames, getBrandName } from './brandNames';
import { formatEntries } from './formatEntries';
import { buildFuelPatterns } from './fuelPatterns';
import { buildUnionPattern, mergePatterns } from './patternKeys';
import { ELEMENT_IDS, type PatternRow } from './vpicDatabase';

/** vPIC's ids for the gross weight classes 6 to 8, which start at 19,501 lb. */
const HEAVY_WEIGHT_CLASS_IDS = ['7', '8', '9'];

/** Returns the make of each model pattern in `rows`. */
export function listMakes(rows: PatternRow[]): string[] {
  return rows.flatMap(({ make }) => (make ? [getBrandName(make)] : []));
}

/** Returns null when `makes` is empty, or when the share of the most frequent one is below `minShare`. */
export function findMostFrequentMake(makes: string[], minShare = 0): string | null {
  const counts = new Map<string, number>();
  for (const make of makes) counts.set(make, (counts.get(make) ?? 0) + 1);
  const [mostFrequent] = [...counts].sort(([, firstCount], [, secondCount]) => secondCount - firstCount);
  return mostFrequent && mostFrequent[1] >= makes.length * minShare ? mostFrequent[0] : null;
}

function isHeavyVehicleSchema(rows: PatternRow[]): boolean {
  const weightRows = rows.filter(({ elementId }) => elementId === ELEMENT_IDS.weightClass);
  return weightRows.length > 0 && weightRows.every(({ value }) => HEAVY_WEIGHT_CLASS_IDS.includes(value));
}

function buildModelPatterns(rows: PatternRow[], defaultMake: string | null): string[][] {
  const entries = rows.flatMap(({ keys, value, make }) =>
    make ? [{ keys, value: getBadgeNames(make, value) }] : [],
  );
  return mergePatterns(entries).map(([pattern, { make, model }]) =>
    make === defaultMake ? [pattern, model] : [pattern, model, make],
  );
}

/**
 * Converts the `rows` of one schema to its stored form. Returns null when the schema describes heavy
 * vehicles, or has neither a model nor a fuel.
 */
export function buildSchema(rows: PatternRow[], includesLayout: boolean): StoredSchema | null {
  if (isHeavyVehicleSchema(rows)) return null;
  const make = findMostFrequentMake(listMakes(rows));
  const fuels = buildFuelPatterns(rows);
  if (!make && fuels.length === 0) return null;
  return {
    make,
    models: formatEntries(buildModelPatterns(rows, make)),
    fuels: formatEntries(fuels),
    bodies: formatEntries(buildBodyPatterns(rows)),
    layout: includesLayout ? buildUnionPattern(rows.map(({ keys }) => keys)) : undefined,
  };
}
