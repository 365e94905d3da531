import { useCallback, type ReactNode } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Columns } from '../../../components/Columns';
import { Footnote } from '../../../components/Footnote';
import { TextField } from '../../../components/form/TextField';
import { TextButton } from '../../../components/TextButton';
import type { SqlReader } from '../../../db/database';
import { listVehicleFacts } from '../../../db/vehicles/vehicleFactRepository';
import { findVehicle } from '../../../db/vehicles/vehicleRepository';
import type { Vehicle } from '../../../domain/vehicles/vehicle';
import { listFactSuggestions, MAX_FACT_COUNT, type VehicleFact } from '../../../domain/vehicles/vehicleFacts';
import {
  createFactsFields,
  vehicleFactsSchema,
  type VehicleFactsFields,
} from '../../../domain/vehicles/vehicleFactsForm';
import { useFeedback } from '../../../hooks/useFeedback';
import { useServices } from '../../../hooks/useRuntime';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import type { ScreenProps } from '../../../navigation/routes';
import { saveVehicleFacts } from '../../../services/vehicles/vehicleService';
import { SPACING } from '../../../theme/metrics';
import { FormLoader } from '../../common/FormLoader';
import { FormScreen, type FormOutcome } from '../../common/FormScreen';

interface CustomFactFieldsProps {
  control: Control<VehicleFactsFields, unknown, { facts: VehicleFact[] }>;
  rowIndex: number;
  onRemove: () => void;
}

function CustomFactFields({ control, rowIndex, onRemove }: CustomFactFieldsProps): ReactNode {
  return (
    <Card>
      <Columns>
        <TextField control={control} name={`rows.${rowIndex}.label`} label="Name" placeholder="Paint code" />
        <TextField control={control} name={`rows.${rowIndex}.value`} label="Value" autoCorrect={false} />
      </Columns>
      <View style={styles.removeButton}>
        <TextButton label="Remove" icon="trash" color="textMuted" onPress={onRemove} />
      </View>
    </Card>
  );
}

interface VehicleFactsFormProps {
  vehicle: Vehicle;
  storedFacts: VehicleFact[];
  focusedLabel?: string;
}

function VehicleFactsForm({ vehicle, storedFacts, focusedLabel }: VehicleFactsFormProps): ReactNode {
  const services = useServices();
  const { showSuccess } = useFeedback();
  const suggestions = listFactSuggestions(vehicle);
  const form = useSchemaForm(vehicleFactsSchema, createFactsFields(storedFacts, suggestions));
  const { control } = form;
  const { fields: rows, append, remove } = useFieldArray({ control, name: 'rows' });

  async function submitFacts({ facts }: { facts: VehicleFact[] }): Promise<FormOutcome> {
    await saveVehicleFacts(services, vehicle.id, facts);
    showSuccess('Details saved');
    return 'done';
  }

  return (
    <FormScreen
      title="Good to know"
      subtitle={vehicle.nickname}
      form={form}
      submitLabel="Save details"
      onSubmit={submitFacts}
    >
      {rows.map(({ id, label, isSuggested }, rowIndex) =>
        isSuggested ? (
          <TextField
            key={id}
            control={control}
            name={`rows.${rowIndex}.value`}
            label={label}
            placeholder={`e.g. ${suggestions.find((suggestion) => suggestion.label === label)?.exampleValue}`}
            autoCorrect={false}
            autoFocus={label === focusedLabel}
          />
        ) : (
          <CustomFactFields
            key={id}
            control={control}
            rowIndex={rowIndex}
            onRemove={() => remove(rowIndex)}
          />
        ),
      )}
      <Button
        label="Add your own"
        icon="plus"
        variant="secondary"
        isDisabled={rows.length >= MAX_FACT_COUNT}
        onPress={() => append({ label: '', value: '', isSuggested: false })}
      />
      <Footnote text={`Blank details aren’t shown. A vehicle can have up to ${MAX_FACT_COUNT}.`} />
    </FormScreen>
  );
}

export function VehicleFactsFormScreen({ route }: ScreenProps<'VehicleFactsForm'>): ReactNode {
  const { vehicleId, focusedLabel } = route.params;
  const loadData = useCallback(
    async (sql: SqlReader) => {
      const vehicle = await findVehicle(sql, vehicleId);
      return vehicle && { vehicle, storedFacts: await listVehicleFacts(sql, vehicleId) };
    },
    [vehicleId],
  );
  return (
    <FormLoader loadData={loadData}>
      {(data) => <VehicleFactsForm {...data} focusedLabel={focusedLabel} />}
    </FormLoader>
  );
}

const styles = StyleSheet.create({
  removeButton: { alignSelf: 'flex-end', marginBottom: -SPACING.medium },
});
