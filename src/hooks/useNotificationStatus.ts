import { useStore } from 'zustand';
import { saveSettings } from '../services/settings/settingsService';
import { useSettings } from './useAppState';
import { useFeedback } from './useFeedback';
import { useRuntime } from './useRuntime';

interface NotificationStatus {
  areNotificationsOff: boolean;
  /** Whether only the system settings can grant the permission. */
  isPermissionDenied: boolean;
  enableNotifications: () => Promise<void>;
}

export function useNotificationStatus(): NotificationStatus {
  const { notificationStore, services } = useRuntime();
  const permission = useStore(notificationStore, (state) => state.permission);
  const { areNotificationsEnabled } = useSettings();
  const { runAction } = useFeedback();

  async function enableNotifications(): Promise<void> {
    if (permission === 'requestable') await services.notificationScheduler.requestPermission();
    // The write also makes the store read the permission again.
    await saveSettings(services, { areNotificationsEnabled: true });
    if (permission === 'denied') await services.system.openSettings();
  }

  return {
    areNotificationsOff: !areNotificationsEnabled || permission === 'denied' || permission === 'requestable',
    isPermissionDenied: permission === 'denied',
    enableNotifications: () => runAction(enableNotifications),
  };
}
