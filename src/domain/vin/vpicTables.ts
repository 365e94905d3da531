import type { FuelType } from '../fuel/fuelType';

// The tables store each list as one string, which is parsed when it is first needed. docs/vin.md has examples.

export interface StoredWmi {
  /** Null when several makes share the WMI and none dominates. */
  make: string | null;
  isMotorcycle?: true;
  /** `FIRST_YEAR-LAST_YEAR=SCHEMA_ID` entries, without `LAST_YEAR` while the schema is in use. */
  schemas?: string;
}

/** How one maker built its VINs in a range of years. A pattern is a regular expression from position 4. */
export interface StoredSchema {
  /** The make of each model that names none. Null in a schema that lists only engines. */
  make: string | null;
  /** `PATTERN=MODEL` or `PATTERN=MODEL=MAKE` entries. */
  models?: string;
  /** `PATTERN=FUEL_TYPE` entries. */
  fuels?: string;
  /** The codes of position 11. They tell an old import from a new vehicle for another market. */
  plants?: string;
}

export const ENTRY_SEPARATOR = '; ';
export const FIELD_SEPARATOR = '=';

/** The lists are in precedence order. */
interface VpicSchema extends Pick<StoredSchema, 'plants'> {
  models: { pattern: RegExp; model: string; make: string | null }[];
  fuels: { pattern: RegExp; fuelType: FuelType }[];
}

interface SchemaRange {
  schemaId: string;
  firstYear: number;
  lastYear: number;
}

const rangesByWmi: Record<string, SchemaRange[]> = {};
const schemasById: Record<string, VpicSchema> = {};

// Each `require` evaluates its table on the first call, which keeps both out of the app's launch.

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
  const { make: defaultMake = null, models, fuels, plants } = loadStoredSchemas()[schemaId] ?? {};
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
    plants,
  };
}

function parseRanges(wmi: string): SchemaRange[] {
  return parseEntries(loadStoredWmis()[wmi]?.schemas).map(([years = '', schemaId = '']) => {
    const [firstYear, lastYear] = years.split('-');
    return { schemaId, firstYear: Number(firstYear), lastYear: lastYear ? Number(lastYear) : Infinity };
  });
}

/** Returns the schemas that `wmi` used in `modelYear`, in precedence order. */
export function listVpicSchemas(wmi: string, modelYear: number): VpicSchema[] {
  rangesByWmi[wmi] ??= parseRanges(wmi);
  return rangesByWmi[wmi]
    .filter(({ firstYear, lastYear }) => firstYear <= modelYear && modelYear <= lastYear)
    .map(({ schemaId }) => (schemasById[schemaId] ??= parseSchema(schemaId)));
}
