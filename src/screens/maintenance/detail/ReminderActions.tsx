import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Columns } from '../../../components/Columns';
import type { ReminderOverview } from '../../../db/maintenance/reminderOverviewQuery';
import { useAppNavigation } from '../../../navigation/routes';
import { useReopenReminder } from '../useReopenReminder';

export function ReminderActions({ vehicle, status: { reminder } }: ReminderOverview): ReactNode {
  const navigation = useAppNavigation();
  const confirmAndReopenReminder = useReopenReminder();

  if (reminder.isDone) {
    return (
      <Button
        label="Reopen"
        icon="undo"
        variant="secondary"
        onPress={() => confirmAndReopenReminder(reminder)}
      />
    );
  }
  return (
    <Columns>
      <Button
        label="Mark done"
        onPress={() =>
          navigation.navigate('ServiceRecordForm', { vehicleId: vehicle.id, reminderId: reminder.id })
        }
      />
    </Columns>
  );
}
