import type { ReactNode } from 'react';
import { Columns } from '../../components/Columns';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { createOptions } from '../../components/option';
import { DISTANCE_UNIT_LABELS, DISTANCE_UNITS } from '../../domain/common/units';
import { FUEL_TYPES } from '../../domain/fuel/fuelType';
import { useAppState } from '../../hooks/useAppState';
import type { ScreenProps } from '../../navigation/routes';
import { FormScreen } from '../common/FormScreen';
import { useCurrencyOptions } from '../common/useCurrencyOptions';
import { useFuelLabels } from '../fuel/useFuelLabels';
import { VinFields } from '../vin/VinFields';
import { useVehicleForm } from './useVehicleForm';
import { VehicleColorField } from './VehicleColorField';

const DISTANCE_UNIT_OPTIONS = createOptions(DISTANCE_UNITS, DISTANCE_UNIT_LABELS);

export function VehicleFormScreen({ navigation, route }: ScreenProps<'VehicleForm'>): ReactNode {
  const { formatFuelType } = useFuelLabels();
  const vehicle = useAppState(({ vehicles }) => vehicles.find(({ id }) => id === route.params?.vehicleId));
  const { form, submitVehicle } = useVehicleForm(vehicle);
  const { control } = form;
  const currencyOptions = useCurrencyOptions();

  return (
    <FormScreen
      title={vehicle ? 'Edit vehicle' : 'Add vehicle'}
      form={form}
      submitLabel="Save vehicle"
      onSubmit={submitVehicle}
    >
      <TextField
        control={control}
        name="nickname"
        label="Nickname"
        placeholder="Daily, Work van…"
        autoCapitalize="words"
        autoFocus={!vehicle}
      />
      <Columns>
        <TextField control={control} name="odometer" label="Odometer" placeholder="0" inputMode="numeric" />
        <SelectField
          control={control}
          name="odometerUnit"
          label="Odometer unit"
          options={DISTANCE_UNIT_OPTIONS}
        />
      </Columns>
      <VinFields
        vehicleId={vehicle?.id ?? null}
        form={form}
        decode={route.params?.decode ?? null}
        onDecode={(decode) => navigation.setParams({ decode })}
      />
      <Columns>
        <TextField
          control={control}
          name="make"
          label="Make"
          placeholder="Optional"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="model"
          label="Model"
          placeholder="Optional"
          autoCapitalize="words"
          autoCorrect={false}
        />
      </Columns>
      <Columns>
        <TextField control={control} name="year" label="Year" placeholder="Optional" inputMode="numeric" />
        <SelectField
          control={control}
          name="fuelType"
          label="Fuel type"
          options={FUEL_TYPES.map((value) => ({ value, label: formatFuelType(value) }))}
        />
      </Columns>
      <Columns>
        <TextField
          control={control}
          name="plate"
          label="Plate"
          placeholder="Optional"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <SelectField control={control} name="currency" label="Currency" options={currencyOptions} />
      </Columns>
      <VehicleColorField control={control} />
    </FormScreen>
  );
}
