import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import type { ReminderOverview } from '../../../db/maintenance/reminderOverviewQuery';
import { isUnarchived } from '../../../domain/vehicles/vehicle';
import { useAppNavigation } from '../../../navigation/routes';
import { SPACING } from '../../../theme/metrics';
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
      <View style={styles.row}>
        {isUnarchived(vehicle) && (
          <View style={styles.action}>
            <Button label="Remind me later" variant="secondary" onPress={() => setIsSnoozeOpen(true)} />
          </View>
        )}
        <View style={styles.action}>
          <Button
            label="Mark done"
            onPress={() =>
              navigation.navigate('ServiceRecordForm', { vehicleId: vehicle.id, reminderId: reminder.id })
            }
          />
        </View>
      </View>
      {isSnoozeOpen && <SnoozeSheet reminder={reminder} onClose={() => setIsSnoozeOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.medium },
  // Equal widths would wrap the longer label on a small phone.
  action: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
