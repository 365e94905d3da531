import { inferModelYears, listModelYears, sortYearsByPosition7 } from './modelYear';
import { computeCheckDigit, findVinError, normalizeVin, splitVin } from './vinFormat';
import { getMaker, type VinMaker } from './vinMaker';
import { findVpicModel, findWorldModel, type VehicleIdentity } from './vinModel';
import { requiresCheckDigit } from './vinOrigin';

export interface VinDecode
  extends Omit<VehicleIdentity, 'years'>, Pick<VinMaker, 'wmi' | 'region' | 'country'> {
  vin: string;
  valid: true;
  /** A mismatch leaves the VIN valid, because many makers outside North America compute no check digit. */
  checkDigitOk: boolean;
  /**
   * True for a VIN that was issued in North America or China, or that follows a pattern filed with NHTSA.
   * In any other VIN, the check digit can match by chance.
   */
  isCheckDigitExpected: boolean;
  modelYear: number | null;
  /** The year 30 years before or after `modelYear`, when nothing in the VIN rules it out. */
  alternativeYear: number | null;
  plant: string;
  serial: string;
}

interface InvalidVin {
  vin: string;
  valid: false;
  errorMessage: string;
}

function identifyByMaker(vin: string, maker: VinMaker, years: number[]): VehicleIdentity {
  return {
    manufacturer: maker.make,
    model: null,
    years: inferModelYears(vin, maker, years),
    fuelType: null,
    bodyType: null,
  };
}

/** Decodes `input` as typed or pasted. The model year is at most `currentYear + 1`. */
export function decodeVin(input: string, currentYear: number): VinDecode | InvalidVin {
  const vin = normalizeVin(input);
  const errorMessage = findVinError(vin);
  if (errorMessage) return { vin, valid: false, errorMessage };

  const maker = getMaker(vin);
  const codedYears = listModelYears(vin, currentYear);
  const worldIdentity = findWorldModel(vin, maker, codedYears);
  const vpicIdentity = findVpicModel(vin, maker, sortYearsByPosition7(vin, maker, codedYears));
  const { manufacturer, model, years, fuelType, bodyType } =
    worldIdentity ?? vpicIdentity ?? identifyByMaker(vin, maker, codedYears);

  const { checkDigit, plant, serial } = splitVin(vin);
  const checkDigitOk = checkDigit === computeCheckDigit(vin);
  return {
    vin,
    valid: true,
    checkDigitOk,
    isCheckDigitExpected: requiresCheckDigit(vin) || vpicIdentity !== null,
    wmi: maker.wmi,
    region: maker.region,
    country: maker.country,
    manufacturer,
    model,
    modelYear: years[0] ?? null,
    alternativeYear: years[1] ?? null,
    fuelType,
    bodyType: maker.isMotorcycle ? 'motorcycle' : bodyType,
    plant,
    serial,
  };
}

/** Swaps the two years of `decode` if `year` is its `alternativeYear`, and otherwise returns it unchanged. */
export function selectModelYear(decode: VinDecode, year: number | null): VinDecode {
  if (year === null || year !== decode.alternativeYear) return decode;
  return { ...decode, modelYear: year, alternativeYear: decode.modelYear };
}
