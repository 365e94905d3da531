import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { TextField } from '../../../components/form/TextField';
import { MenuButton } from '../../../components/MenuButton';
import { createOptions } from '../../../components/option';
import { DISTANCE_UNIT_LABELS, DISTANCE_UNITS } from '../../../domain/common/units';
import type { VehicleForm } from './useVehicleForm';

const UNIT_OPTIONS = createOptions(DISTANCE_UNITS, DISTANCE_UNIT_LABELS);

/** The current reading, with its unit as a menu inside the field. */
export function OdometerField({ control }: Pick<VehicleForm, 'control'>): ReactNode {
  const { field: unitField } = useController({ control, name: 'odometerUnit' });
  return (
    <TextField
      control={control}
      name="odometer"
      label="Odometer"
      placeholder="Optional"
      inputMode="numeric"
      suffix={
        <MenuButton
          label="Odometer unit"
          options={UNIT_OPTIONS}
          value={unitField.value}
          text={unitField.value}
          onChange={unitField.onChange}
        />
      }
    />
  );
}
