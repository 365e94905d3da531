import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldBinding } from '../../components/form/fieldBinding';
import { TextField } from '../../components/form/TextField';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useFormatter } from '../../hooks/useFormatter';

/** The optional reading of an expense or a service record. */
export function EntryOdometerField<Input extends FieldValues, Output>({
  vehicle: { odometer, odometerUnit },
  ...binding
}: FieldBinding<Input, Output, string> & { vehicle: Vehicle }): ReactNode {
  const { formatNumber } = useFormatter();
  return (
    <TextField
      {...binding}
      label="Odometer"
      placeholder="Optional"
      suffix={odometerUnit}
      hint={odometer === null ? undefined : `Last reading ${formatNumber(odometer)}`}
      inputMode="numeric"
      selectTextOnFocus
    />
  );
}
