import modelCodeGroups from '../../data/vinModelCodes.json';
import type { FuelType } from '../fuel/fuelType';
import type { BodyType } from '../vehicles/vehicle';
import { splitVin } from './vinFormat';
import type { VinMaker } from './vinMaker';
import { listVpicSchemas } from './vpicTables';

/** The vehicle that a VIN describes. A field is null when the VIN does not determine it. */
export interface VehicleIdentity {
  /** The brand on the vehicle, rather than the company that owns it. */
  manufacturer: string | null;
  model: string | null;
  /** The possible model years, the likeliest first. */
  years: number[];
  fuelType: FuelType | null;
  bodyType: BodyType | null;
}

function findMatch<Entry extends { pattern: RegExp }>(entries: Entry[], vin: string): Entry | undefined {
  return entries.find(({ pattern }) => pattern.test(vin));
}

/** In North America, position 9 is a digit or X, and positions 4-6 are never the filler ZZZ. */
function hasNorthAmericanFormat(vin: string): boolean {
  return /[\dX]/.test(splitVin(vin).checkDigit) && !vin.startsWith('ZZZ', 3);
}

/**
 * Looks `vin` up in the patterns that its maker filed with NHTSA, and returns the match for the first of
 * `years` that has one. A maker outside North America uses the same WMI for other markets, whose VINs can
 * match a short model pattern by accident, so its VIN must also fit the format and the schema's `layout`.
 * The value of the check digit is not tested, because one serial in 11 satisfies it by chance.
 */
export function findVpicModel(
  vin: string,
  { wmi, region }: VinMaker,
  years: number[],
): VehicleIdentity | null {
  const isImport = region !== 'North America';
  if (isImport && !hasNorthAmericanFormat(vin)) return null;
  for (const year of years) {
    const schemas = listVpicSchemas(wmi, year).filter(({ layout }) => !isImport || layout.test(vin));
    for (const schema of schemas) {
      const modelMatch = findMatch(schema.models, vin);
      if (!modelMatch) continue;
      // Some makers file the engines of all their models in a separate schema, which lists no models.
      const engineSchemas = schemas.filter(({ models }) => models.length === 0);
      const fuels = [schema, ...engineSchemas].flatMap((source) => source.fuels);
      return {
        manufacturer: modelMatch.make,
        model: modelMatch.model,
        years: [year],
        fuelType: findMatch(fuels, vin)?.fuelType ?? null,
        bodyType: findMatch(schema.bodies, vin)?.bodyType ?? null,
      };
    }
  }
  return null;
}

const MODEL_CODE_GROUPS = modelCodeGroups.map((group) => ({
  ...group,
  prefix: new RegExp(`^${group.prefix}`),
}));

/** Looks `vin` up in the model codes that some makers use outside North America. */
export function findWorldModel(vin: string, { make }: VinMaker, years: number[]): VehicleIdentity | null {
  for (const { prefix, models, firstYear = 0, lastYear = Infinity, isElectric } of MODEL_CODE_GROUPS) {
    const codeIndex = prefix.exec(vin)?.[0].length;
    if (codeIndex === undefined) continue;
    const modelEntry = Object.entries<string | undefined>(models).find(([, codes]) =>
      codes?.split(' ').some((code) => vin.startsWith(code, codeIndex)),
    );
    if (!modelEntry) continue;
    return {
      manufacturer: make,
      model: modelEntry[0],
      years: years.filter((year) => firstYear <= year && year <= lastYear),
      fuelType: isElectric ? 'electric' : null,
      bodyType: null,
    };
  }
  return null;
}
