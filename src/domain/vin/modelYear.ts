import { splitVin } from './vinFormat';
import type { VinMaker } from './vinMaker';
import { requiresCheckDigit } from './vinOrigin';

/** The codes of position 10, which repeat every 30 years. */
export const YEAR_CODES = 'ABCDEFGHJKLMNPRSTVWXY123456789';
export const FIRST_CODED_YEAR = 1980;

/** VIN layouts used outside North America whose position 10 is not a year. */
const LAYOUTS_WITHOUT_YEAR: { makes: (string | null)[]; layout: RegExp }[] = [
  // Positions 4-9 are a type number, and position 10 is the side of the steering wheel.
  { makes: ['Mercedes-Benz', 'smart'], layout: /^.{3}\d{6}/ },
  // Position 10 is the model, and the year is at position 11.
  { makes: ['Ford'], layout: /^(WF0|6FPAAA|.{4}XX)/ },
  // Position 10 is the first digit of an eight-digit serial.
  {
    makes: ['Alfa Romeo', 'Citroën', 'Dacia', 'Fiat', 'Iveco', 'Lancia', 'Mazda', 'Peugeot', 'Renault'],
    layout: /\d{8}$/,
  },
  // Positions 7-9 are a chassis code such as J11, and position 10 is the market.
  { makes: ['Nissan', 'Infiniti'], layout: /^.{6}[A-Z].\d[AUZ]/ },
  // Position 10 is the gearbox, the side of the steering wheel or the emission standard.
  { makes: ['Jaguar', 'Rover'], layout: /^(SAJJ|SAX)/ },
  // Position 10 is the revision of the model.
  { makes: ['Land Rover'], layout: /^SALL.{5}[A-Z]/ },
  // Position 10 belongs to the type code when position 9 is a letter that cannot be a check digit.
  { makes: ['Triumph'], layout: /^.{8}[^\dX]/ },
];

/** These makers fill positions 4-6 with ZZZ, except on vehicles built for North America. */
const ZZZ_FILLER_MAKES: (string | null)[] = ['Audi', 'Porsche', 'Volkswagen'];

/**
 * Returns the years up to `currentYear + 1` that position 10 can mean, the latest first. The exception is
 * `currentYear + 1`, which comes last because few vehicles of that model year have been sold.
 */
export function listModelYears(vin: string, currentYear: number): number[] {
  const codeIndex = YEAR_CODES.indexOf(splitVin(vin).yearCode);
  if (codeIndex < 0) return [];
  const years: number[] = [];
  for (let year = FIRST_CODED_YEAR + codeIndex; year <= currentYear + 1; year += YEAR_CODES.length) {
    if (year > currentYear) years.push(year);
    else years.unshift(year);
  }
  return years;
}

/** On a North American car or light truck, position 7 is a digit until 2009 and a letter from 2010. */
function agreesWithPosition7(vin: string, year: number): boolean {
  const isInFirstCycle = year < FIRST_CODED_YEAR + YEAR_CODES.length;
  return /\d/.test(vin.charAt(6)) === isInFirstCycle;
}

/** Moves the `years` that agree with position 7 to the front. Motorcycles do not follow that rule. */
export function sortYearsByPosition7(vin: string, maker: VinMaker, years: number[]): number[] {
  if (maker.isMotorcycle) return years;
  const agreeingYears = years.filter((year) => agreesWithPosition7(vin, year));
  return [...new Set([...agreeingYears, ...years])];
}

function isBuiltForNorthAmerica(vin: string, { region, country, make }: VinMaker): boolean {
  if (region === 'North America') return true;
  return country === 'Germany' && ZZZ_FILLER_MAKES.includes(make) && !vin.startsWith('ZZZ', 3);
}

/** Returns which of `years` are possible for a `vin` whose model is unknown, the likeliest first. */
export function inferModelYears(vin: string, maker: VinMaker, years: number[]): number[] {
  if (isBuiltForNorthAmerica(vin, maker)) return sortYearsByPosition7(vin, maker, years);
  // The laws that require a check digit also require a year code. Elsewhere, an unknown maker may use none.
  if (maker.make === null) return requiresCheckDigit(vin) ? years : [];
  const hasNoYear = LAYOUTS_WITHOUT_YEAR.some(
    ({ makes, layout }) => makes.includes(maker.make) && layout.test(vin),
  );
  return hasNoYear ? [] : years;
}
