import { useEffect } from 'react';
import { findDocumentByReminder } from '../../db/documents/documentRepository';
import { findReminder } from '../../db/maintenance/reminderRepository';
import { findActiveVehicle } from '../../domain/vehicles/vehicle';
import { useFeedback } from '../../hooks/useFeedback';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppNavigation } from '../../navigation/routes';
import { saveSettings } from '../../services/settings/settingsService';

/** Opens the reminder of a tapped notification, and makes its vehicle, if it has one, the active one. */
export function useNotificationTaps(): void {
  const navigation = useAppNavigation();
  const { appStore, services } = useRuntime();
  const { database, notificationScheduler } = services;
  const { runAction } = useFeedback();

  useEffect(() => {
    async function openReminderDocument(reminderId: string): Promise<void> {
      const document = await database.read((sql) => findDocumentByReminder(sql, reminderId));
      if (document) navigation.navigate('DocumentViewer', { documentId: document.id });
    }

    async function openTappedReminder(reminderId: string): Promise<void> {
      const reminder = await database.read((sql) => findReminder(sql, reminderId));
      // A delivered notification can outlive its reminder.
      if (!reminder) return;
      const { vehicles, settings } = appStore.getState();
      const vehicleId = reminder.vehicleId ?? findActiveVehicle(vehicles, settings.activeVehicleId)?.id;
      // The reminder page needs a vehicle.
      if (!vehicleId) return openReminderDocument(reminderId);
      await saveSettings(services, { activeVehicleId: vehicleId });
      // A screen above the tabs may hold unsaved input, so it stays in the stack.
      if (navigation.isFocused())
        navigation.navigate('Tabs', { screen: 'Maintenance', params: { segment: 'reminders' } });
      navigation.navigate('ReminderDetail', { vehicleId, reminderId });
    }

    return notificationScheduler.subscribeToTaps((reminderId) =>
      runAction(() => openTappedReminder(reminderId), 'That reminder couldn’t be opened.'),
    );
  }, [appStore, database, navigation, notificationScheduler, runAction, services]);
}
