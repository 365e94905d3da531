import countryRanges from '../../data/vinCountries.json';
import { VIN_CHARACTERS } from './vinFormat';

const REGIONS = [
  { name: 'Africa', firstCharacters: 'ABCDFG' },
  { name: 'Asia', firstCharacters: 'HJKLMNPR' },
  { name: 'Europe', firstCharacters: 'ESTUVWXYZ' },
  { name: 'North America', firstCharacters: '123457' },
  { name: 'Oceania', firstCharacters: '6' },
  { name: 'South America', firstCharacters: '89' },
] as const;

export type VinRegion = (typeof REGIONS)[number]['name'];

const NEW_ZEALAND_PREFIX = '7A';

let countriesByPrefix: Map<string, string> | undefined;

/** Returns `AA`, `AB` and `AC` for `AA-AC`. */
function expandRange(range: string): string[] {
  const startIndex = VIN_CHARACTERS.indexOf(range.charAt(1));
  const endIndex = VIN_CHARACTERS.indexOf(range.slice(-1));
  return [...VIN_CHARACTERS.slice(startIndex, endIndex + 1)].map((character) => range.charAt(0) + character);
}

export function findCountry(vin: string): string | null {
  countriesByPrefix ??= new Map(
    Object.entries(countryRanges).flatMap(([country, ranges]) =>
      ranges
        .split(' ')
        .flatMap(expandRange)
        .map((prefix) => [prefix, country]),
    ),
  );
  return countriesByPrefix.get(vin.slice(0, 2)) ?? null;
}

export function findRegion(vin: string): VinRegion | null {
  if (vin.startsWith(NEW_ZEALAND_PREFIX)) return 'Oceania';
  return REGIONS.find(({ firstCharacters }) => firstCharacters.includes(vin.charAt(0)))?.name ?? null;
}

/** Whether the law where the VIN was issued requires a check digit. */
export function requiresCheckDigit(vin: string): boolean {
  return findRegion(vin) === 'North America' || findCountry(vin) === 'China';
}
