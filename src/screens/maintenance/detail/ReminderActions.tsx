import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Columns } from '../../../components/Columns';
import type { ReminderOverview } from '../../../db/maintenance/reminderOverviewQuery';
import { isUnarchived } from '../../../domain/vehicles/vehicle';
import { useAppNavigation } from '../../../navigation/routes';
import { useReopenReminder } from '../useReopenReminder';
import { SnoozeSheet } from './SnoozeSheet';

export function ReminderActions({ vehicle, status: { reminder } }: ReminderOverview): ReactNode {
  const navigation = useAppNavigation();
  const confirmAndReopenReminder = useReopenReminder();
  const [isSnoozeOpen, setIsSnoozeOpen] = useState(false);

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
    <>
      <Columns>
        {isUnarchived(vehicle) && (
          <Button label="Remind me later" variant="secondary" onPress={() => setIsSnoozeOpen(true)} />
        )}
        <Button
          label="Mark done"
          onPress={() =>
            navigation.navigate('ServiceRecordForm', { vehicleId: vehicle.id, reminderId: reminder.id })
          }
        />
      </Columns>
      {isSnoozeOpen && <SnoozeSheet reminder={reminder} onClose={() => setIsSnoozeOpen(false)} />}
    </>
  );
}
