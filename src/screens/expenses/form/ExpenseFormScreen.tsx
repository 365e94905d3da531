import { useCallback, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ChipGroup } from '../../../components/ChipGroup';
import { Columns } from '../../../components/Columns';
import { LargeNumberField } from '../../../components/form/LargeNumberField';
import { Select } from '../../../components/form/SelectField';
import { TextField } from '../../../components/form/TextField';
import type { SqlReader } from '../../../db/database';
import { findExpense } from '../../../db/expenses/expenseRepository';
import { getVehicle } from '../../../db/vehicles/vehicleRepository';
import { EXPENSE_CATEGORIES } from '../../../domain/expenses/expense';
import { isUnarchived } from '../../../domain/vehicles/vehicle';
import { useAppState, useToday } from '../../../hooks/useAppState';
import type { ScreenProps } from '../../../navigation/routes';
import { DateField } from '../../common/DateField';
import { FormLoader } from '../../common/FormLoader';
import { FormScreen } from '../../common/FormScreen';
import { EntryOdometerField } from '../../odometer/EntryOdometerField';
import { getCategoryAppearance } from '../categoryAppearance';
import { CurrencyButton } from './CurrencyButton';
import { FillSwitches } from './FillSwitches';
import { QuantityField } from './QuantityField';
import { useExpenseForm, type ExpenseFormProps } from './useExpenseForm';

function ExpenseForm(props: ExpenseFormProps): ReactNode {
  const { expense } = props;
  const today = useToday();
  const { form, vehicle, fuelUnit, selectVehicle, submitExpense, confirmAndDeleteExpense } =
    useExpenseForm(props);
  const { control } = form;
  const { field: categoryField } = useController({ control, name: 'category' });
  const selectableVehicles = useAppState(({ vehicles }) =>
    vehicles.filter((candidate) => isUnarchived(candidate) || candidate.id === expense?.vehicleId),
  );
  const isFuel = categoryField.value === 'fuel';

  return (
    <FormScreen
      title={expense ? 'Edit expense' : 'Add expense'}
      form={form}
      submitLabel="Save expense"
      onSubmit={submitExpense}
      onDelete={expense && (() => confirmAndDeleteExpense(expense))}
    >
      <ChipGroup
        label="Category"
        options={EXPENSE_CATEGORIES.map((value) => ({
          value,
          ...getCategoryAppearance(value, fuelUnit.storedUnit),
        }))}
        value={categoryField.value}
        onChange={categoryField.onChange}
      />
      <LargeNumberField
        control={control}
        name="amount"
        label="Amount"
        inputMode="decimal"
        autoFocus={!expense}
        unit={<CurrencyButton control={control} />}
      />
      <Columns>
        {isFuel && <QuantityField control={control} fuelUnit={fuelUnit} />}
        <EntryOdometerField control={control} name="odometer" vehicle={vehicle} />
      </Columns>
      {isFuel && expense?.energyType !== 'adblue' && (
        <FillSwitches control={control} vehicle={vehicle} fuelUnit={fuelUnit} expenseId={expense?.id} />
      )}
      <Columns>
        <DateField control={control} name="date" label="Date" maxDate={today} />
        <Select
          label="Vehicle"
          options={selectableVehicles.map(({ id, nickname }) => ({ value: id, label: nickname }))}
          value={vehicle.id}
          onChange={selectVehicle}
        />
      </Columns>
      <TextField control={control} name="note" label="Note" placeholder="Optional" />
    </FormScreen>
  );
}

export function ExpenseFormScreen({ route }: ScreenProps<'ExpenseForm'>): ReactNode {
  const { vehicleId, expenseId, category } = route.params;
  const loadData = useCallback(
    async (sql: SqlReader) => {
      const expense = expenseId ? await findExpense(sql, expenseId) : undefined;
      return expense === null ? null : { vehicle: await getVehicle(sql, vehicleId), expense };
    },
    [vehicleId, expenseId],
  );
  return (
    <FormLoader loadData={loadData}>{(data) => <ExpenseForm {...data} category={category} />}</FormLoader>
  );
}
