import { useCallback, type ReactNode } from 'react';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { createOptions } from '../../components/option';
import { useDialogs } from '../../components/overlay/DialogProvider';
import type { SqlReader } from '../../db/database';
import { findReminder } from '../../db/maintenance/reminderRepository';
import { getVehicle } from '../../db/vehicles/vehicleRepository';
import { EXPENSE_CATEGORY_LABELS } from '../../domain/expenses/expense';
import type { Reminder, ReminderDetails } from '../../domain/maintenance/reminder';
import {
  createReminderSchema,
  hasPendingDistanceRepeat,
  toReminderFields,
} from '../../domain/maintenance/reminderForm';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useRuntime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/routes';
import { addReminders, deleteReminder, editReminder } from '../../services/maintenance/reminderService';
import { FormLoader } from '../common/FormLoader';
import { FormScreen, type FormOutcome } from '../common/FormScreen';
import { PresetChips } from '../plan/PresetChips';
import { ReminderLimitFields } from './ReminderLimitFields';

const CATEGORY_OPTIONS = createOptions(['service', 'insurance', 'tax'], EXPENSE_CATEGORY_LABELS);

function ReminderForm({ vehicle, reminder }: { vehicle: Vehicle; reminder?: Reminder }): ReactNode {
  const services = useServices();
  const { requestConfirmation } = useDialogs();
  const { showSuccess } = useFeedback();
  const form = useSchemaForm(
    createReminderSchema(reminder),
    toReminderFields(reminder ?? {}, useFormatter()),
  );

  async function submitReminder(details: ReminderDetails): Promise<FormOutcome> {
    if (reminder) await editReminder(services, reminder.id, details);
    else await addReminders(services, vehicle.id, [details]);
    showSuccess('Reminder saved');
    return 'done';
  }

  async function confirmAndDeleteReminder({ id, title }: Reminder): Promise<FormOutcome> {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${title}”?`,
      message: 'This removes the reminder and its notifications. Your service history stays.',
      confirmLabel: 'Delete reminder',
      isDestructive: true,
    });
    if (!isConfirmed) return 'cancelled';
    await deleteReminder(services, id);
    showSuccess('Reminder deleted');
    return 'done';
  }

  return (
    <FormScreen
      title={reminder ? 'Edit reminder' : 'Add reminder'}
      subtitle={vehicle.nickname}
      form={form}
      submitLabel="Save reminder"
      onSubmit={submitReminder}
      onDelete={reminder && (() => confirmAndDeleteReminder(reminder))}
    >
      <TextField
        control={form.control}
        name="title"
        label="Title"
        placeholder="What needs doing?"
        autoFocus={!reminder}
      />
      {!reminder && <PresetChips form={form} vehicle={vehicle} />}
      <ReminderLimitFields
        control={form.control}
        vehicle={vehicle}
        hasPendingDistanceRepeat={hasPendingDistanceRepeat(reminder)}
      />
      <SelectField
        control={form.control}
        name="expenseCategory"
        label="Expense category"
        options={CATEGORY_OPTIONS}
      />
      <TextField control={form.control} name="notes" label="Notes" placeholder="Optional" multiline />
    </FormScreen>
  );
}

export function ReminderFormScreen({ route }: ScreenProps<'ReminderForm'>): ReactNode {
  const { vehicleId, reminderId } = route.params;
  const loadData = useCallback(
    async (sql: SqlReader) => {
      const reminder = reminderId ? await findReminder(sql, reminderId) : undefined;
      return reminder === null ? null : { vehicle: await getVehicle(sql, vehicleId), reminder };
    },
    [vehicleId, reminderId],
  );
  return <FormLoader loadData={loadData}>{(data) => <ReminderForm {...data} />}</FormLoader>;
}
