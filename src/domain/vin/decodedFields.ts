import { splitWords } from '../common/words';
import type { FuelType } from '../fuel/fuelType';
import type { VehicleFields } from '../vehicles/vehicleForm';
import { selectModelYear, type VinDecode } from './decodeVin';

export const DECODED_FIELD_NAMES = ['make', 'model', 'year', 'fuelType', 'bodyType'] as const;
export type DecodedFieldName = (typeof DECODED_FIELD_NAMES)[number];
export type DecodedFields = Pick<VehicleFields, DecodedFieldName>;

/** The state of the vehicle form that a decode is applied to. */
interface DecodeTarget {
  fields: DecodedFields;
  /** The decode of the VIN that `fields` described until now. */
  previousDecode: VinDecode | null;
  /** In a saved vehicle, the default fuel and body type count as the owner's entries. */
  isSaved: boolean;
}

export interface DecodeProposal {
  currentFields: DecodedFields;
  /** The values that the VIN determines. */
  knownFields: Partial<DecodedFields>;
  proposedFields: DecodedFields;
  /** The fields in which `proposedFields` would replace a value that the owner entered. */
  conflictNames: DecodedFieldName[];
}

const BLANK_FIELDS: DecodedFields = { make: '', model: '', year: '', fuelType: 'petrol', bodyType: 'sedan' };

/** A VIN does not show a gas conversion, and vPIC lists some plug-in hybrids as hybrids. */
const BASE_FUEL_TYPES: Partial<Record<FuelType, FuelType>> = {
  petrolLpg: 'petrol',
  petrolCng: 'petrol',
  pluginHybrid: 'hybrid',
};

function getKnownFields({
  manufacturer,
  model,
  modelYear,
  fuelType,
  bodyType,
}: VinDecode): Partial<DecodedFields> {
  return {
    make: manufacturer ?? undefined,
    model: model ?? undefined,
    year: modelYear?.toString(),
    fuelType: fuelType ?? undefined,
    bodyType: bodyType ?? undefined,
  };
}

/** Ignores case, accents, punctuation and further words: `Accord EX` is `Accord`, and `f150` is `F-150`. */
function isSameName(firstName: string, secondName: string): boolean {
  const firstWords = splitWords(firstName);
  const secondWords = splitWords(secondName);
  if (firstWords.length === 0 || secondWords.length === 0) return false;
  if (firstWords.join('') === secondWords.join('')) return true;
  return firstWords.slice(0, secondWords.length).every((word, index) => word === secondWords[index]);
}

/** Returns whether the owner's value for `name` says the same as `decode`, or says it more precisely. */
function agreesWithDecode(fields: DecodedFields, name: DecodedFieldName, decode: VinDecode): boolean {
  const decodedValue = getKnownFields(selectModelYear(decode, Number(fields.year)))[name];
  if (decodedValue === undefined) return false;
  if (name === 'fuelType' && BASE_FUEL_TYPES[fields.fuelType] === decodedValue) return true;
  return isSameName(fields[name], decodedValue);
}

/** Returns whether the field `name` holds a value that is neither blank nor from `previousDecode`. */
function isOwnerEntry(
  { fields, previousDecode, isSaved }: DecodeTarget,
  name: DecodedFieldName,
  newVin: string,
): boolean {
  const value = fields[name].trim();
  if (value === '' || (!isSaved && value === BLANK_FIELDS[name])) return false;
  if (!previousDecode) return true;
  // The alternative year is the owner's choice for the same VIN, but belongs to the old vehicle for a new one.
  const isSameVin = previousDecode.vin === newVin;
  const appliedDecode = isSameVin ? previousDecode : selectModelYear(previousDecode, Number(fields.year));
  return value !== getKnownFields(appliedDecode)[name];
}

/** Returns `fields` with the values that `source` has for `names`. */
export function copyFields(
  fields: DecodedFields,
  source: Partial<DecodedFields>,
  names: readonly DecodedFieldName[],
): DecodedFields {
  return { ...fields, ...Object.fromEntries(names.map((name) => [name, source[name] ?? fields[name]])) };
}

/**
 * Returns the changes that `decode` would make to `target`. Values from the previous VIN are replaced, or
 * cleared when `decode` lacks them. An owner's entry stays when it agrees with `decode`. It also stays when
 * `decode` lacks that field, unless `decode` names another make, which means that it is another vehicle.
 */
export function proposeDecode(decode: VinDecode, target: DecodeTarget): DecodeProposal {
  const { fields } = target;
  const knownFields = getKnownFields(decode);
  const isOtherMake =
    Boolean(knownFields.make && fields.make.trim()) && !agreesWithDecode(fields, 'make', decode);

  const enteredNames = DECODED_FIELD_NAMES.filter((name) => isOwnerEntry(target, name, decode.vin));
  const keptNames = enteredNames.filter((name) =>
    knownFields[name] === undefined ? !isOtherMake : agreesWithDecode(fields, name, decode),
  );
  const decodedFields = copyFields(BLANK_FIELDS, knownFields, DECODED_FIELD_NAMES);
  const proposedFields = copyFields(decodedFields, fields, keptNames);
  const conflictNames = enteredNames.filter((name) => proposedFields[name] !== fields[name]);
  return { currentFields: fields, knownFields, proposedFields, conflictNames };
}
