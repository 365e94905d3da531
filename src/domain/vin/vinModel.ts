import modelCodeGroups from '../../data/vinModelCodes.json';
import type { FuelType } from '../fuel/fuelType';
import { findLatestYear } from './modelYear';
import { splitVin } from './vinFormat';
import type { VinMaker } from './vinMaker';
import { listVpicSchemas } from './vpicTables';

/** A null field is unknown. */
export interface VehicleIdentity {
  /** The brand. */
  manufacturer: string | null;
  model: string | null;
  modelYear: number | null;
  fuelType: FuelType | null;
}

/** Looks `vin` up in the patterns that its maker filed with NHTSA, for the first of `years` with a match. */
export function findVpicModel(vin: string, { wmi }: VinMaker, years: number[]): VehicleIdentity | null {
  const { plant } = splitVin(vin);
  for (const modelYear of years) {
    const schemas = listVpicSchemas(wmi, modelYear).filter(({ plants }) => plants?.includes(plant) ?? true);
    for (const schema of schemas) {
      const match = schema.models.find(({ pattern }) => pattern.test(vin));
      if (!match) continue;
      // Some makers file the engines of all their models in a separate schema.
      const engineSchemas = schemas.filter(({ models }) => models.length === 0);
      const fuel = [schema, ...engineSchemas]
        .flatMap(({ fuels }) => fuels)
        .find(({ pattern }) => pattern.test(vin));
      return { manufacturer: match.make, model: match.model, modelYear, fuelType: fuel?.fuelType ?? null };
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
  for (const { prefix, models, lastYear = Infinity, isElectric } of MODEL_CODE_GROUPS) {
    const codeIndex = prefix.exec(vin)?.[0].length;
    if (codeIndex === undefined) continue;
    const modelEntry = Object.entries<string | undefined>(models).find(([, codes]) =>
      codes?.split(' ').some((code) => vin.startsWith(code, codeIndex)),
    );
    if (!modelEntry) continue;
    return {
      manufacturer: make,
      model: modelEntry[0],
      modelYear: findLatestYear(years.filter((year) => year <= lastYear)),
      fuelType: isElectric ? 'electric' : null,
    };
  }
  return null;
}
