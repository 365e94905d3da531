import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  DECODED_FIELD_NAMES,
  proposeDecode,
  type DecodedFields,
  type DecodeProposal,
} from '../../domain/vin/decodedFields';
import type { VinDecode } from '../../domain/vin/decodeVin';
import { useAppState } from '../../hooks/useAppState';
import type { VehicleForm } from '../vehicles/form/useVehicleForm';
import { useVinDecoder } from './useVinDecoder';

interface AppliedDecode {
  /** The proposal whose conflicts the owner has not resolved yet. */
  pendingProposal: DecodeProposal | null;
  applyFields: (fields: DecodedFields) => void;
  dismissProposal: () => void;
}

export const SET_VALUE_OPTIONS = { shouldDirty: true, shouldValidate: true };

/**
 * Fills the vehicle form each time `decode` is a new object. When that would replace a value that the owner
 * entered, it sets only the VIN and returns a `pendingProposal`.
 */
export function useAppliedDecode(
  { getValues, setValue }: VehicleForm,
  decode: VinDecode | null,
  vehicleId: string | null,
): AppliedDecode {
  const { findDecode } = useVinDecoder();
  const savedVin = useAppState(({ vehicles }) => vehicles.find(({ id }) => id === vehicleId)?.vin ?? '');
  const appliedDecodeRef = useRef<VinDecode | null>(null);
  const [pendingProposal, setPendingProposal] = useState<DecodeProposal | null>(null);

  function applyFields(fields: DecodedFields): void {
    for (const name of DECODED_FIELD_NAMES) setValue(name, fields[name], SET_VALUE_OPTIONS);
    appliedDecodeRef.current = decode;
    setPendingProposal(null);
  }

  const receiveDecode = useEffectEvent((newDecode: VinDecode) => {
    setValue('vin', newDecode.vin, SET_VALUE_OPTIONS);
    const proposal = proposeDecode(newDecode, {
      fields: getValues(),
      previousDecode: appliedDecodeRef.current ?? findDecode(savedVin),
      isSaved: vehicleId !== null,
    });
    if (proposal.conflictNames.length > 0) setPendingProposal(proposal);
    else applyFields(proposal.proposedFields);
  });

  useEffect(() => {
    if (decode) receiveDecode(decode);
  }, [decode]);

  return { pendingProposal, applyFields, dismissProposal: () => setPendingProposal(null) };
}
