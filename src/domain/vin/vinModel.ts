import modelCodeGroups from '../../data/vinModelCodes.json';
import type { FuelType } from '../vehicle';
import { findLatestYear } from './modelYear';
import { splitVin } from './vinFormat';
import type { VinMaker } from './vinMaker';
import { loadVpicSchemas, type VpicSchema } from './vpicTables';

/** A null field is unknown. */
export interface VehicleIdentity {
  /** The brand. */
  manufacturer: string | null;
  model: string | null;
  modelYear: number | null;
  fuelType: FuelType | null;
}

const expressionCache = new Map<string, RegExp>();

/** Returns the expression that matches `pattern` at the start of a text. */
function getPrefixExpression(pattern: string): RegExp {
  let expression = expressionCache.get(pattern);
  if (!expression) {
    expression = new RegExp(`^(?:${pattern})`);
    expressionCache.set(pattern, expression);
  }
  return expression;
}

function findFirstMatch<Entry extends [string, ...unknown[]]>(
  entries: Entry[],
  vin: string,
): Entry | undefined {
  const key = vin.slice(3);
  return entries.find((entry) => getPrefixExpression(entry[0]).test(key));
}

function listSchemas({ schemas }: VinMaker, year: number): VpicSchema[] {
  return schemas
    .filter(([, firstYear, lastYear]) => firstYear <= year && year <= (lastYear ?? year))
    .flatMap(([schemaId]) => loadVpicSchemas()[schemaId] ?? []);
}

/** Looks the VIN up in the patterns that its maker filed with NHTSA, for the first of `years` that has a match. */
export function findVpicModel(vin: string, maker: VinMaker, years: number[]): VehicleIdentity | null {
  for (const modelYear of years) {
    const schemas = listSchemas(maker, modelYear);
    for (const schema of schemas) {
      if (schema.plants && !schema.plants.includes(splitVin(vin).plant)) continue;
      const modelPattern = findFirstMatch(schema.models, vin);
      if (!modelPattern) continue;
      const [, model, manufacturer = schema.make] = modelPattern;
      // Some makers file the engines of all their models in a schema of its own.
      const engineSchemas = schemas.filter(({ models }) => models.length === 0);
      const fuelPatterns = [schema, ...engineSchemas].flatMap(({ fuels }) => fuels);
      return { manufacturer, model, modelYear, fuelType: findFirstMatch(fuelPatterns, vin)?.[1] ?? null };
    }
  }
  return null;
}

/** Looks the VIN up in the model codes that some makers use outside North America. */
export function findWorldModel(vin: string, maker: VinMaker, years: number[]): VehicleIdentity | null {
  for (const { prefix, models, lastYear = Infinity, isElectric } of modelCodeGroups) {
    const prefixMatch = getPrefixExpression(prefix).exec(vin);
    if (!prefixMatch) continue;
    const modelEntry = Object.entries<string | undefined>(models).find(([, codes]) =>
      codes?.split(' ').some((code) => vin.startsWith(code, prefixMatch[0].length)),
    );
    if (!modelEntry) continue;
    return {
      manufacturer: maker.make,
      model: modelEntry[0],
      modelYear: findLatestYear(years.filter((year) => year <= lastYear)),
      fuelType: isElectric ? 'electric' : null,
    };
  }
  return null;
}
