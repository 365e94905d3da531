import { splitVin } from './vinFormat';
import type { VinMaker } from './vinMaker';

/** The codes of position 10, which repeat every 30 years. */
export const YEAR_CODES = 'ABCDEFGHJKLMNPRSTVWXY123456789';
export const FIRST_CODED_YEAR = 1980;

/** VIN layouts used outside North America whose position 10 is not a year. */
const LAYOUTS_WITHOUT_YEAR: { makes: (string | null)[]; layout: RegExp }[] = [
  // A six-digit type number, then the side of the steering wheel.
  { makes: ['Mercedes-Benz', 'smart'], layout: /^.{3}\d{6}/ },
  // The model, with the year at position 11.
  { makes: ['Ford'], layout: /^(WF0|6FPAAA|.{4}XX)/ },
  // A serial of eight digits.
  {
    makes: ['Alfa Romeo', 'Citroën', 'Dacia', 'Fiat', 'Iveco', 'Lancia', 'Mazda', 'Peugeot', 'Renault'],
    layout: /\d{8}$/,
  },
  // A chassis code such as J11, then a market letter.
  { makes: ['Nissan', 'Infiniti'], layout: /^.{6}[A-Z].\d[AUZ]/ },
  // The gearbox, the side of the steering wheel or the emission standard.
  { makes: ['Jaguar', 'Rover'], layout: /^(SAJJ|SAX)/ },
  // A revision letter, in a layout that was used for more than 30 years.
  { makes: ['Land Rover'], layout: /^SALL.{5}[A-Z]/ },
  // Numbers that New Zealand and Australia assign to imported vehicles.
  { makes: [null], layout: /^(7A8|7AT|6U9|6ZZ)/ },
];

/** For these, only a matching check digit shows that the VIN has a year code. Null is an unknown maker. */
const MAKES_WITH_OPTIONAL_YEAR = [null, 'Triumph'];

/** These makers fill positions 4-6 with ZZZ, except for North America. */
const ZZZ_FILLER_MAKES: (string | null)[] = ['Audi', 'Porsche', 'Volkswagen'];

/**
 * Returns the years up to `currentYear + 1` that position 10 can mean, the likeliest first. On a North
 * American car or light truck, position 7 is a digit until 2009 and a letter from 2010.
 */
export function listModelYears(vin: string, maker: VinMaker, currentYear: number): number[] {
  const codeIndex = YEAR_CODES.indexOf(splitVin(vin).yearCode);
  if (codeIndex < 0) return [];
  const years: number[] = [];
  for (let year = FIRST_CODED_YEAR + codeIndex; year <= currentYear + 1; year += YEAR_CODES.length) {
    years.push(year);
  }
  return /\d/.test(vin.charAt(6)) && !maker.isMotorcycle ? years : years.reverse();
}

export function hasSameYearCode(year: number, modelYear: number | null): boolean {
  return modelYear !== null && year >= FIRST_CODED_YEAR && (modelYear - year) % YEAR_CODES.length === 0;
}

export function findLatestYear(years: number[]): number | null {
  return years.length > 0 ? Math.max(...years) : null;
}

function isBuiltForNorthAmerica(vin: string, { region, country, make }: VinMaker): boolean {
  if (region === 'North America') return true;
  return country === 'Germany' && ZZZ_FILLER_MAKES.includes(make) && !vin.startsWith('ZZZ', 3);
}

/** Chooses among `years` for a VIN whose model is unknown. */
export function inferModelYear(
  vin: string,
  maker: VinMaker,
  years: number[],
  checkDigitOk: boolean,
): number | null {
  if (isBuiltForNorthAmerica(vin, maker)) return years[0] ?? null;
  if (MAKES_WITH_OPTIONAL_YEAR.includes(maker.make) && !checkDigitOk) return null;
  const hasNoYear = LAYOUTS_WITHOUT_YEAR.some(
    ({ makes, layout }) => makes.includes(maker.make) && layout.test(vin),
  );
  return hasNoYear ? null : findLatestYear(years);
}
