import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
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
import { findSchedule } from '../../domain/recurring/repeat';
import { useVehicle } from '../../hooks/useAppState';
import { useAppNavigation } from '../../navigation/routes';
import { DateField } from '../common/DateField';
import type { ExpenseControl } from '../expenses/form/useExpenseForm';
import { ScheduleHint } from './ScheduleHint';

interface RepeatFieldProps {
  control: ExpenseControl;
  /** The expense being edited. */
  expense?: Expense;
}

const INTERVAL_OPTIONS = [
  { value: 'never', label: 'Never' },
  ...createOptions(REPEAT_INTERVALS, REPEAT_INTERVAL_LABELS),
];

/** The expense form's `repeat` field. An occurrence of a series shows a link to that series instead. */
export function RepeatField({ control, expense }: RepeatFieldProps): ReactNode {
  const navigation = useAppNavigation();
  const [category, date, repeat, vehicleId] = useWatch({
    control,
    name: ['category', 'date', 'repeat', 'vehicleId'],
  });
  const vehicle = useVehicle(vehicleId);
  const recurringExpenseId = expense?.recurringExpenseId;

  if (vehicle?.archivedAt) return null;
  if (recurringExpenseId) {
    return (
      <ListGroup>
        <ListRow
          title="Change later payments"
          caption="This form changes this payment only."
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
