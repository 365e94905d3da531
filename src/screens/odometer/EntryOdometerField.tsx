import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldBinding } from '../../components/form/fieldBinding';
import { TextField } from '../../components/form/TextField';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsNarrowLayout } from '../../theme/useScaledWidth';

/** The reading of an expense or a service record. */
export function EntryOdometerField<Input extends FieldValues, Output>({
  vehicle: { odometer, odometerUnit },
  hint,
  isRequired = false,
  ...binding
}: FieldBinding<Input, Output, string> & {
  vehicle: Vehicle;
  hint?: string;
  isRequired?: boolean;
}): ReactNode {
  const { formatNumber } = useFormatter();
  const isNarrow = useIsNarrowLayout();
  const lastReading = odometer === null ? undefined : `Last ${formatNumber(odometer)}`;
  const defaultPlaceholder = isRequired ? undefined : 'Optional';
  return (
    <TextField
      {...binding}
      label="Odometer"
      placeholder={lastReading && !isNarrow ? lastReading : defaultPlaceholder}
      suffix={odometerUnit}
      hint={hint ?? (isNarrow ? lastReading : undefined)}
      inputMode="numeric"
      selectTextOnFocus
    />
  );
}
