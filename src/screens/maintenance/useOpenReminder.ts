import { useCallback } from 'react';
import { findDocumentByReminder } from '../../db/documents/documentRepository';
import type { Reminder } from '../../domain/maintenance/reminder';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';
import { useAppNavigation } from '../../navigation/routes';

/** Returns a function that opens a reminder's form, or the document that the reminder follows. */
export function useOpenReminder(): (vehicle: Vehicle, reminder: Reminder) => Promise<void> {
  const navigation = useAppNavigation();
  const { database } = useServices();
  const { runAction } = useFeedback();

  return useCallback(
    (vehicle, reminder) =>
      runAction(async () => {
        const document = await database.read((sql) => findDocumentByReminder(sql, reminder.id));
        if (document) navigation.navigate('DocumentViewer', { documentId: document.id });
        else navigation.navigate('ReminderForm', { vehicleId: vehicle.id, reminderId: reminder.id });
      }, 'That reminder couldn’t be opened.'),
    [database, navigation, runAction],
  );
}
