import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { SelectField } from '../../components/form/SelectField';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { createOptions } from '../../components/option';
import type { Expense } from '../../domain/expenses/expense';
import {
  RECURRING_CATEGORIES,
  REPEAT_INTERVAL_LABELS,
  REPEAT_INTERVALS,
} from '../../domain/recurring/recurringExpense';
import { findSchedule, type RepeatedExpense } from '../../domain/recurring/repeat';
import { useVehicle } from '../../hooks/useAppState';
import { useAppNavigation } from '../../navigation/routes';
import { DateField } from '../common/DateField';
import { ScheduleHint } from './ScheduleHint';

type RepeatFormFields = RepeatedExpense & Pick<Expense, 'vehicleId'>;

interface RepeatFieldProps<Input extends RepeatFormFields, Output> {
  control: Control<Input, unknown, Output>;
  /** The expense being edited. */
  expense?: Expense;
}

const INTERVAL_OPTIONS = [
  { value: 'never', label: 'Never' },
  ...createOptions(REPEAT_INTERVALS, REPEAT_INTERVAL_LABELS),
];

/**
 * The expense form's `repeat` field, which starts as `NO_REPEAT`, is validated by `repeatSchema` and `checkRepeat`,
 * and is saved by `startRecurringExpense`. An occurrence shows a link to its series instead.
 */
export function RepeatField<Input extends RepeatFormFields, Output>(
  props: RepeatFieldProps<Input, Output>,
): ReactNode {
  // `Control` is invariant in its field values, so the control of a larger form needs a cast.
  const control = props.control as unknown as Control<RepeatFormFields>;
  const navigation = useAppNavigation();
  const [category, date, repeat, vehicleId] = useWatch({
    control,
    name: ['category', 'date', 'repeat', 'vehicleId'],
  });
  const vehicle = useVehicle(vehicleId);
  const recurringExpenseId = props.expense?.recurringExpenseId;

  if (vehicle?.archivedAt) return null;
  if (recurringExpenseId) {
    return (
      <ListGroup>
        <ListRow
          title="Recurring expense"
          caption="Changes here apply to this payment only. Tap to change later ones."
          icon="redo"
          onPress={() => navigation.navigate('RecurringExpenseForm', { recurringExpenseId })}
        />
      </ListGroup>
    );
  }
  if (!RECURRING_CATEGORIES.includes(category)) return null;

  const schedule = findSchedule({ category, date, repeat });
  return (
    <>
      <SelectField control={control} name="repeat.interval" label="Repeat" options={INTERVAL_OPTIONS} />
      {schedule && <DateField control={control} name="repeat.endDate" label="End date" isOptional />}
      {schedule && <ScheduleHint schedule={schedule} />}
    </>
  );
}
