import type { ReminderNotification } from '../domain/notifications/notificationPlan';

/** `requestable` means not granted, while the system can still show its prompt. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

export interface NotificationScheduler {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Returns those not yet delivered. Android reads its own record, which can include lost alarms. */
  listScheduledNotifications: () => Promise<ReminderNotification[]>;
  /** Replaces a scheduled notification that has the same `id`. */
  scheduleNotification: (notification: ReminderNotification) => Promise<void>;
  /** Shows the notification now, whatever its `triggerTime`. */
  deliverNotification: (notification: ReminderNotification) => Promise<void>;
  cancelNotification: (notificationId: string) => Promise<void>;
  /** Removes this app's notifications from the notification center. */
  dismissDeliveredNotifications: () => Promise<void>;
  /** Hides or shows the banners of notifications that arrive in the foreground. */
  setBannersSuppressed: (areSuppressed: boolean) => void;
  /** Also reports the tap that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps: (listener: (reminderId: string) => void) => () => void;
}
