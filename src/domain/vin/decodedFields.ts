import type { VehicleFields } from '../vehicles/vehicleForm';
import type { VinDecode } from './decodeVin';
import { hasSameYearCode } from './modelYear';

export type DecodedFields = Pick<VehicleFields, 'vin' | 'make' | 'model' | 'year' | 'fuelType'>;

const BLANK_FIELDS: DecodedFields = { vin: '', make: '', model: '', year: '', fuelType: 'petrol' };

function getKnownFields({
  vin,
  manufacturer,
  model,
  modelYear,
  fuelType,
}: VinDecode): Partial<DecodedFields> {
  return {
    vin,
    make: manufacturer ?? undefined,
    model: model ?? undefined,
    year: modelYear?.toString(),
    fuelType: fuelType ?? undefined,
  };
}

/**
 * Returns the vehicle form's `fields` after `decode` is applied. A field that `decode` does not know keeps
 * the owner's entry, but not a value that `previousDecode` supplied for another VIN. The owner's year is
 * also kept if the VIN's year code can mean it.
 */
export function applyDecode(
  fields: DecodedFields,
  decode: VinDecode,
  previousDecode: VinDecode | null,
): DecodedFields {
  const knownFields = getKnownFields(decode);
  const previousFields = previousDecode ? getKnownFields(previousDecode) : {};

  function resolveField<Name extends keyof DecodedFields>(name: Name): DecodedFields[Name] {
    return knownFields[name] ?? (fields[name] === previousFields[name] ? BLANK_FIELDS[name] : fields[name]);
  }

  return {
    vin: decode.vin,
    make: resolveField('make'),
    model: resolveField('model'),
    year:
      hasSameYearCode(Number(fields.year), decode.modelYear) && fields.year !== previousFields.year
        ? fields.year
        : resolveField('year'),
    fuelType: resolveField('fuelType'),
  };
}
