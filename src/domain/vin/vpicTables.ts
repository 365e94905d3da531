import type { FuelType } from '../vehicle';

// A pattern is a regular expression that must match from position 4 of a VIN. Lists are in precedence order.

export type ModelPattern = [pattern: string, model: string, make?: string];
export type FuelPattern = [pattern: string, fuelType: FuelType];

/** How one maker built its VINs in a range of years. */
export interface VpicSchema {
  /** The make of each model that names none. Null in a schema that lists only engines. */
  make: string | null;
  models: ModelPattern[];
  fuels: FuelPattern[];
  /** The codes of position 11. They tell an old import from a new vehicle for another market. */
  plants?: string;
}

/** `lastYear` is null while the schema is in use. */
export type SchemaRange = [schemaId: number, firstYear: number, lastYear: number | null];

export interface VpicWmi {
  /** Null when several makes share the WMI and none dominates. */
  make: string | null;
  isMotorcycle?: true;
  schemas?: SchemaRange[];
}

// Each `require` evaluates its table on the first call, which keeps both out of the app's launch.

export function loadVpicWmis(): Record<string, VpicWmi> {
  return require('../../data/generated/vpicWmis.json') as Record<string, VpicWmi>;
}

export function loadVpicSchemas(): Record<number, VpicSchema> {
  return require('../../data/generated/vpicSchemas.json') as Record<number, VpicSchema>;
}
