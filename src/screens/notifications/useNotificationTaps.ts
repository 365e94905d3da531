import { useEffect } from 'react';
import { findReminder } from '../../db/maintenance/reminderRepository';
import { getVehicle } from '../../db/vehicles/vehicleRepository';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';
import { useAppNavigation } from '../../navigation/routes';
import { saveSettings } from '../../services/settings/settingsService';

/** Opens the reminder of a tapped notification, and makes its vehicle the active one. */
export function useNotificationTaps(): void {
  const navigation = useAppNavigation();
  const services = useServices();
  const { database, notificationScheduler } = services;
  const { runAction } = useFeedback();

  useEffect(() => {
    async function openTappedReminder(reminderId: string): Promise<void> {
      const reminder = await database.read((sql) => findReminder(sql, reminderId));
      // A delivered notification can outlive its reminder.
      const vehicleId = reminder?.vehicleId;
      if (!vehicleId) return;
      const vehicle = await database.read((sql) => getVehicle(sql, vehicleId));
      await saveSettings(services, { activeVehicleId: vehicle.id });
      // A screen above the tabs may hold unsaved input, so it stays in the stack.
      if (navigation.isFocused())
        navigation.navigate('Tabs', { screen: 'Maintenance', params: { segment: 'reminders' } });
      navigation.navigate('ReminderDetail', { vehicleId, reminderId });
    }

    return notificationScheduler.subscribeToTaps((reminderId) =>
      runAction(() => openTappedReminder(reminderId), 'That reminder couldn’t be opened.'),
    );
  }, [database, navigation, notificationScheduler, runAction, services]);
}
