import type { ReactNode } from 'react';
import type { Control, UseFormReturn } from 'react-hook-form';
import { Columns } from '../../components/Columns';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import {
  createRecordSchema,
  type RecordDetails,
  type RecordFields,
} from '../../domain/maintenance/serviceRecordForm';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useToday } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useRuntime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { DateField } from '../common/DateField';
import { useCurrencyOptions } from '../common/useCurrencyOptions';
import { EntryOdometerField } from '../odometer/EntryOdometerField';

export interface RecordFieldsProps {
  control: Control<RecordFields, unknown, RecordDetails>;
  vehicle: Vehicle;
}

export function useRecordForm(
  vehicle: Vehicle,
  record: Partial<RecordDetails>,
): UseFormReturn<RecordFields, unknown, RecordDetails> {
  const { region } = useServices();
  const { formatAmountInput, formatNumberInput } = useFormatter();
  const today = useToday();
  return useSchemaForm(createRecordSchema(region), {
    title: record.title ?? '',
    date: record.date ?? today,
    odometer: formatNumberInput(record.odometer),
    cost: record.cost ? formatAmountInput(record.cost) : '',
    currency: record.cost?.currency ?? vehicle.currency,
    notes: record.notes ?? '',
  });
}

/** The fields that Mark done and the service record form share. */
export function RecordDetailFields({ control, vehicle }: RecordFieldsProps): ReactNode {
  const today = useToday();
  const currencyOptions = useCurrencyOptions();
  return (
    <>
      <Columns>
        <DateField control={control} name="date" label="Date" maxDate={today} />
        <EntryOdometerField control={control} name="odometer" vehicle={vehicle} />
      </Columns>
      <Columns>
        <TextField
          control={control}
          name="cost"
          label="Cost"
          placeholder="Optional"
          hint="Counts under Service"
          inputMode="decimal"
        />
        <SelectField control={control} name="currency" label="Currency" options={currencyOptions} />
      </Columns>
      <TextField control={control} name="notes" label="Notes" placeholder="Workshop, parts used…" multiline />
    </>
  );
}
