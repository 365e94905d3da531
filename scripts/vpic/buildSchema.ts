import type { StoredSchema } from '../../src/domain/vin/vpicTables';
import { getBadgeNames, getBrandName } from './brandNames';
import { formatEntries } from './formatEntries';
import { buildFuelPatterns } from './fuelPatterns';
import { mergePatterns } from './patternKeys';
import { ELEMENT_IDS, type PatternRow } from './vpicDatabase';

/** Gross weight classes 6 to 8, from 19,501 lb. */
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

/** Returns the characters that position 11 can have, or undefined when `rows` do not list them. */
function listPlantCodes(rows: PatternRow[]): string | undefined {
  const codes = rows
    .filter(({ elementId }) => elementId === ELEMENT_IDS.plantCountry)
    .map(({ keys }) => /^\*{5}\|\*(\w)$/.exec(keys)?.[1]);
  return codes.length > 0 && codes.every(Boolean) ? [...new Set(codes)].sort().join('') : undefined;
}

/** `rows` belong to one schema. Returns null when it describes heavy vehicles, or no model and no fuel. */
export function buildSchema(rows: PatternRow[], includesPlants: boolean): StoredSchema | null {
  if (isHeavyVehicleSchema(rows)) return null;
  const make = findMostFrequentMake(listMakes(rows));
  const fuels = buildFuelPatterns(rows);
  if (!make && fuels.length === 0) return null;
  const plants = includesPlants ? listPlantCodes(rows) : undefined;
  return { make, models: formatEntries(buildModelPatterns(rows, make)), fuels: formatEntries(fuels), plants };
}
