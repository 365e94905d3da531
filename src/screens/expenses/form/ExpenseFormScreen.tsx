import { useCallback, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Columns } from '../../../components/Columns';
import { TextField } from '../../../components/form/TextField';
import { listAttachments } from '../../../db/attachments/attachmentRepository';
import type { SqlReader } from '../../../db/database';
import { findExpense } from '../../../db/expenses/expenseRepository';
import { getLastEnergyType } from '../../../db/fuel/fillQueries';
import { getVehicle } from '../../../db/vehicles/vehicleRepository';
import type { ExpenseCategory } from '../../../domain/expenses/expense';
import { useToday, useUnarchivedVehicles } from '../../../hooks/useAppState';
import type { ScreenProps } from '../../../navigation/routes';
import { AttachmentsField } from '../../attachments/AttachmentsField';
import { DateField } from '../../common/DateField';
import { FormLoader } from '../../common/FormLoader';
import { FormScreen } from '../../common/FormScreen';
import { EntryOdometerField } from '../../odometer/EntryOdometerField';
import { ReceiptScanBanner } from '../../receipts/ReceiptScanBanner';
import { useScanHint } from '../../receipts/useScanHint';
import { RepeatField } from '../../recurring/RepeatField';
import { AmountField } from './AmountField';
import { CategoryField } from './CategoryField';
import { EnergyTypeField } from './EnergyTypeField';
import { FigureFields } from './FigureFields';
import { FillOptions } from './FillOptions';
import { useExpenseActions } from './useExpenseActions';
import { useExpenseForm, type ExpenseFormData } from './useExpenseForm';
import { useExpenseScan } from './useExpenseScan';
import { VehicleField } from './VehicleField';

interface ExpenseFormProps {
  data: ExpenseFormData;
  initialCategory: ExpenseCategory;
  startsScan: boolean;
}

function ExpenseForm({ data, initialCategory, startsScan }: ExpenseFormProps): ReactNode {
  const today = useToday();
  const hasSeveralVehicles = useUnarchivedVehicles().length > 1;
  const editor = useExpenseForm(data, initialCategory);
  const { form, vehicle, storedExpense } = editor;
  const { control } = form;
  const { submitExpense, confirmAndDeleteExpense } = useExpenseActions(editor);
  const { scan, scannedFields } = useExpenseScan(editor, startsScan);
  const dateHint = useScanHint(control, scannedFields, 'date');
  const isFuel = useWatch({ control, name: 'category' }) === 'fuel';

  const detailFields = (
    <>
      <VehicleField editor={editor} />
      <TextField control={control} name="note" label="Note" placeholder="Optional" />
      <AttachmentsField editor={scan.editor} label="Receipt" />
    </>
  );

  return (
    <FormScreen
      title={storedExpense ? 'Edit expense' : 'Add expense'}
      subtitle={hasSeveralVehicles ? vehicle.nickname : undefined}
      form={form}
      submitLabel="Save expense"
      onSubmit={submitExpense}
      onDelete={storedExpense && (() => confirmAndDeleteExpense(storedExpense))}
    >
      <CategoryField editor={editor} />
      <ReceiptScanBanner scan={scan} />
      {isFuel && <EnergyTypeField editor={editor} />}
      <AmountField
        editor={editor}
        scannedFields={scannedFields}
        autoFocus={!storedExpense && !startsScan}
        onScan={scan.openSheet}
      />
      {isFuel && <FigureFields editor={editor} scannedFields={scannedFields} />}
      <Columns>
        <EntryOdometerField control={control} name="odometer" vehicle={vehicle} />
        <DateField control={control} name="date" label="Date" hint={dateHint} maxDate={today} />
      </Columns>
      {isFuel && editor.initialFields.tripDistance !== '' && (
        <TextField
          control={control}
          name="tripDistance"
          label="Distance since the previous fill"
          suffix={vehicle.odometerUnit}
          inputMode="decimal"
        />
      )}
      <RepeatField control={control} expense={storedExpense} />
      {isFuel ? <FillOptions editor={editor}>{detailFields}</FillOptions> : detailFields}
    </FormScreen>
  );
}

export function ExpenseFormScreen({ route }: ScreenProps<'ExpenseForm'>): ReactNode {
  const { vehicleId, expenseId, category = 'fuel', startsScan = false, repeatInterval } = route.params;
  const loadData = useCallback(
    async (sql: SqlReader): Promise<ExpenseFormData | null> => {
      const storedExpense = expenseId ? await findExpense(sql, expenseId) : undefined;
      if (storedExpense === null) return null;
      const vehicle = await getVehicle(sql, vehicleId);
      return {
        vehicle,
        storedExpense,
        repeatInterval,
        lastEnergyType: await getLastEnergyType(sql, vehicle),
        attachments: expenseId ? await listAttachments(sql, { expenseId }) : [],
      };
    },
    [vehicleId, expenseId, repeatInterval],
  );
  return (
    <FormLoader loadData={loadData}>
      {(data) => <ExpenseForm data={data} initialCategory={category} startsScan={startsScan} />}
    </FormLoader>
  );
}
