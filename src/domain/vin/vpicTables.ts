import type { FuelType } from '../fuel/fuelType';
import type { BodyType } from '../vehicles/vehicle';

// The tables store each list as one string, which is parsed when it is first needed. docs/vin.md has examples.

export interface StoredWmi {
  /** Null when several makes share the WMI and none dominates. */
  make: string | null;
  isMotorcycle?: true;
  /**
   * `YEARS=SCHEMA_IDS` entries. `YEARS` is one year (`2019`), a range (`2015-2019`) or a range that has not
   * ended (`2015-`). `SCHEMA_IDS` are separated by spaces.
   */
  schemas?: string;
}

/** How one maker built its VINs in a range of years. A pattern is a regular expression from position 4. */
export interface StoredSchema {
  /** The make of each entry of `models` that has no `MAKE`. It is null when the schema has no models. */
  make: string | null;
  /** `PATTERN=MODEL` or `PATTERN=MODEL=MAKE` entries. */
  models?: string;
  /** `PATTERN=FUEL_TYPE` entries. */
  fuels?: string;
  /** `PATTERN=BODY_TYPE` entries. */
  bodies?: string;
  /**
   * A pattern of the characters that the maker filed for each position. Only the old schemas of imported
   * vehicles have it, to reject a VIN with the same year code from 30 years later and another market.
   */
  layout?: string;
}

export const ENTRY_SEPARATOR = ';';
export const FIELD_SEPARATOR = '=';

/** A parsed schema. In each list, the first pattern that matches a VIN applies. */
interface VpicSchema {
  layout: RegExp;
  models: { pattern: RegExp; model: string; make: string | null }[];
  fuels: { pattern: RegExp; fuelType: FuelType }[];
  bodies: { pattern: RegExp; bodyType: BodyType }[];
}

interface SchemaRange {
  schemaId: string;
  firstYear: number;
  lastYear: number;
}

const rangesByWmi: Record<string, SchemaRange[]> = {};
const schemasById: Record<string, VpicSchema> = {};

// The tables are loaded with `require` inside functions, so that the app does not evaluate them at launch.

export function loadStoredWmis(): Record<string, StoredWmi> {
  return require('../../data/generated/vpicWmis.json') as Record<string, StoredWmi>;
}

function loadStoredSchemas(): Record<string, StoredSchema> {
  return require('../../data/generated/vpicSchemas.json') as Record<string, StoredSchema>;
}

function parseEntries(list: string | undefined): string[][] {
  return list?.split(ENTRY_SEPARATOR).map((entry) => entry.split(FIELD_SEPARATOR)) ?? [];
}

function parsePattern(pattern = ''): RegExp {
  return new RegExp(`^...(?:${pattern})`);
}

function parseSchema(schemaId: string): VpicSchema {
  const { make: defaultMake = null, models, fuels, bodies, layout } = loadStoredSchemas()[schemaId] ?? {};
  return {
    models: parseEntries(models).map(([pattern, model = '', make]) => ({
      pattern: parsePattern(pattern),
      model,
      make: make ?? defaultMake,
    })),
    fuels: parseEntries(fuels).map(([pattern, fuelType]) => ({
      pattern: parsePattern(pattern),
      fuelType: fuelType as FuelType,
    })),
    bodies: parseEntries(bodies).map(([pattern, bodyType]) => ({
      pattern: parsePattern(pattern),
      bodyType: bodyType as BodyType,
    })),
    layout: parsePattern(layout),
  };
}

function parseRanges(wmi: string): SchemaRange[] {
  return parseEntries(loadStoredWmis()[wmi]?.schemas).flatMap(([years = '', schemaIds = '']) => {
    const [firstYear, lastYear = firstYear] = years.split('-');
    return schemaIds.split(' ').map((schemaId) => ({
      schemaId,
      firstYear: Number(firstYear),
      lastYear: lastYear ? Number(lastYear) : Infinity,
    }));
  });
}

/** Returns the schemas that `wmi` used in `modelYear`, in precedence order. */
export function listVpicSchemas(wmi: string, modelYear: number): VpicSchema[] {
  rangesByWmi[wmi] ??= parseRanges(wmi);
  return rangesByWmi[wmi]
    .filter(({ firstYear, lastYear }) => firstYear <= modelYear && modelYear <= lastYear)
    .map(({ schemaId }) => (schemasById[schemaId] ??= parseSchema(schemaId)));
}
