import { useEffect, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { VehicleDetails, VehicleFields } from '../../domain/vehicles/vehicleForm';
import { applyDecode } from '../../domain/vin/decodedFields';
import type { VinDecode } from '../../domain/vin/decodeVin';

const DECODED_FIELD_NAMES = ['vin', 'make', 'model', 'year', 'fuelType'] as const;

/** Fills the vehicle form each time `decode` is a new object. */
export function useAppliedDecode(
  { getValues, setValue }: UseFormReturn<VehicleFields, unknown, VehicleDetails>,
  decode: VinDecode | null,
): void {
  const previousDecodeRef = useRef<VinDecode | null>(null);

  useEffect(() => {
    if (!decode) return;
    const fields = applyDecode(getValues(), decode, previousDecodeRef.current);
    previousDecodeRef.current = decode;
    for (const name of DECODED_FIELD_NAMES) {
      setValue(name, fields[name], { shouldDirty: true, shouldValidate: true });
    }
  }, [decode, getValues, setValue]);
}
