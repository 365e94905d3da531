import { useCallback, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { ChipGroup } from '../../components/ChipGroup';
import { Columns } from '../../components/Columns';
import { LargeNumberField } from '../../components/form/LargeNumberField';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { createOptions } from '../../components/option';
import { useDialogs } from '../../components/overlay/DialogProvider';
import type { SqlReader } from '../../db/database';
import { findRecurringExpense } from '../../db/recurring/recurringExpenseRepository';
import {
  getNextDate,
  getRepeatInterval,
  RECURRING_CATEGORIES,
  REPEAT_INTERVAL_LABELS,
  REPEAT_INTERVALS,
  type RecurringExpense,
} from '../../domain/recurring/recurringExpense';
import {
  createRecurringExpenseSchema,
  getScheduleChanges,
  type RecurringExpenseChanges,
} from '../../domain/recurring/recurringExpenseForm';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useRuntime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/routes';
import {
  deleteRecurringExpense,
  editRecurringExpense,
} from '../../services/recurring/recurringExpenseService';
import { CurrencyButton } from '../common/CurrencyButton';
import { DateField } from '../common/DateField';
import { FormLoader } from '../common/FormLoader';
import { FormScreen, type FormOutcome } from '../common/FormScreen';
import { getCategoryAppearance } from '../expenses/categoryAppearance';
import { ScheduleHint } from './ScheduleHint';

const CATEGORY_OPTIONS = RECURRING_CATEGORIES.map((value) => ({
  value,
  ...getCategoryAppearance(value, null),
}));
const INTERVAL_OPTIONS = createOptions(REPEAT_INTERVALS, REPEAT_INTERVAL_LABELS);

function RecurringExpenseForm({ series }: { series: RecurringExpense }): ReactNode {
  const services = useServices();
  const { formatAmountInput, formatDate } = useFormatter();
  const { requestConfirmation } = useDialogs();
  const { showSuccess } = useFeedback();
  const form = useSchemaForm(createRecurringExpenseSchema(services.region, series), {
    category: series.category,
    amount: formatAmountInput(series),
    currency: series.currency,
    note: series.note ?? '',
    interval: getRepeatInterval(series),
    nextDate: getNextDate(series),
    endDate: series.endDate,
  });
  const { control } = form;
  const { field: categoryField } = useController({ control, name: 'category' });
  const [interval, nextDate, endDate] = useWatch({ control, name: ['interval', 'nextDate', 'endDate'] });

  async function submitChanges(changes: RecurringExpenseChanges): Promise<FormOutcome> {
    await editRecurringExpense(services, series.id, changes);
    showSuccess('Recurring expense saved');
    return 'done';
  }

  async function confirmAndDeleteSeries(): Promise<FormOutcome> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this recurring expense?',
      message: 'No more payments are added. Those already in your list stay.',
      confirmLabel: 'Delete recurring expense',
      isDestructive: true,
    });
    if (!isConfirmed) return 'cancelled';
    await deleteRecurringExpense(services, series.id);
    showSuccess('Recurring expense deleted');
    return 'done';
  }

  return (
    <FormScreen
      title="Recurring expense"
      subtitle="For later payments"
      form={form}
      submitLabel="Save changes"
      onSubmit={submitChanges}
      onDelete={confirmAndDeleteSeries}
    >
      <ChipGroup
        label="Category"
        options={CATEGORY_OPTIONS}
        value={categoryField.value}
        onChange={categoryField.onChange}
      />
      <LargeNumberField
        control={control}
        name="amount"
        label="Amount"
        inputMode="decimal"
        unit={<CurrencyButton control={control} name="currency" textVariant="subheading" />}
      />
      <Columns>
        <SelectField control={control} name="interval" label="Repeat" options={INTERVAL_OPTIONS} />
        <DateField
          control={control}
          name="nextDate"
          label="Next payment"
          hint={`Last on ${formatDate(series.lastOccurrenceDate)}`}
        />
      </Columns>
      <DateField control={control} name="endDate" label="End date" isOptional />
      <ScheduleHint
        schedule={{ ...series, ...getScheduleChanges(series, { interval, nextDate, endDate }) }}
      />
      <TextField control={control} name="note" label="Note" placeholder="Optional" />
    </FormScreen>
  );
}

export function RecurringExpenseFormScreen({ route }: ScreenProps<'RecurringExpenseForm'>): ReactNode {
  const { recurringExpenseId } = route.params;
  const loadSeries = useCallback(
    (sql: SqlReader) => findRecurringExpense(sql, recurringExpenseId),
    [recurringExpenseId],
  );
  return (
    <FormLoader loadData={loadSeries}>{(series) => <RecurringExpenseForm series={series} />}</FormLoader>
  );
}
