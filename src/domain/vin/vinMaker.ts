import makePrefixes from '../../data/vinMakes.json';
import { findCountry, findRegion, type VinRegion } from './vinOrigin';
import { loadStoredWmis } from './vpicTables';

/** The facts that follow from a VIN's world manufacturer identifier (WMI). */
export interface VinMaker {
  wmi: string;
  region: VinRegion | null;
  country: string | null;
  /** The usual brand of the WMI. A model pattern can name another. */
  make: string | null;
  isMotorcycle: boolean;
}

/** Longer prefixes are tried first, because they identify a brand that shares its WMI with another brand. */
const PREFIX_LENGTHS = [8, 7, 6, 5, 4, 3];

let makesByPrefix: Map<string, string> | undefined;

function findWorldMake(vin: string): string | undefined {
  makesByPrefix ??= new Map(
    Object.entries(makePrefixes).flatMap(([make, prefixes]) =>
      prefixes.split(' ').map((prefix) => [prefix, make]),
    ),
  );
  return PREFIX_LENGTHS.map((length) => makesByPrefix?.get(vin.slice(0, length))).find(Boolean);
}

/** A `9` at position 3 marks a low-volume maker, whose WMI continues at positions 12-14. */
function getWmi(vin: string): string {
  return vin.charAt(2) === '9' ? vin.slice(0, 3) + vin.slice(11, 14) : vin.slice(0, 3);
}

export function getMaker(vin: string): VinMaker {
  const wmi = getWmi(vin);
  const vpicWmi = loadStoredWmis()[wmi];
  return {
    wmi,
    region: findRegion(vin),
    country: findCountry(vin),
    // vPIC lists the brand sold in the United States: Chevrolet for Holden, Eagle for Renault.
    make: findWorldMake(vin) ?? vpicWmi?.make ?? null,
    isMotorcycle: vpicWmi?.isMotorcycle ?? false,
  };
}
