import { inferModelYear, listModelYears } from './modelYear';
import { computeCheckDigit, findVinError, normalizeVin, splitVin } from './vinFormat';
import { getMaker, type VinMaker } from './vinMaker';
import { findVpicModel, findWorldModel, type VehicleIdentity } from './vinModel';

export interface VinDecode
  extends VehicleIdentity, Pick<VinMaker, 'wmi' | 'region' | 'country' | 'isMotorcycle'> {
  vin: string;
  valid: true;
  /** A mismatch leaves the VIN valid: many makers outside North America compute no check digit. */
  checkDigitOk: boolean;
  plant: string;
  serial: string;
}

interface InvalidVin {
  vin: string;
  valid: false;
  errorMessage: string;
}

function identifyVehicle(
  vin: string,
  maker: VinMaker,
  years: number[],
  checkDigitOk: boolean,
): VehicleIdentity {
  // A vehicle built elsewhere for North America has a check digit. Without one, a vPIC match is accidental.
  const usesVpicLayout = maker.region === 'North America' || checkDigitOk;
  const identity =
    findWorldModel(vin, maker, years) ?? (usesVpicLayout ? findVpicModel(vin, maker, years) : null);
  if (identity) return identity;
  return {
    manufacturer: maker.make,
    model: null,
    modelYear: inferModelYear(vin, maker, years, checkDigitOk),
    fuelType: null,
  };
}

/** Decodes `input` as typed or pasted. The model year is at most `currentYear + 1`. */
export function decodeVin(input: string, currentYear: number): VinDecode | InvalidVin {
  const vin = normalizeVin(input);
  const errorMessage = findVinError(vin);
  if (errorMessage) return { vin, valid: false, errorMessage };

  const { checkDigit, plant, serial } = splitVin(vin);
  const checkDigitOk = checkDigit === computeCheckDigit(vin);
  const maker = getMaker(vin);
  const { wmi, region, country, isMotorcycle } = maker;
  const identity = identifyVehicle(vin, maker, listModelYears(vin, maker, currentYear), checkDigitOk);
  return { vin, valid: true, checkDigitOk, wmi, region, country, isMotorcycle, ...identity, plant, serial };
}
