import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { ReminderNotification } from '../../domain/notifications/notificationPlan';
import type { NotificationPermission, NotificationScheduler } from '../notificationScheduler';

const CHANNEL_ID = 'reminders';
// A trigger without a time fires at once on both platforms.
const IMMEDIATE_TRIGGER = { channelId: CHANNEL_ID };

function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  // Android 13 reports `status: 'denied'` before the first prompt, so `canAskAgain` decides.
  return canAskAgain ? 'requestable' : 'denied';
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function createTrigger(instant: Date): Notifications.NotificationTriggerInput {
  if (Platform.OS === 'android') {
    return { type: Notifications.SchedulableTriggerInputTypes.DATE, date: instant, channelId: CHANNEL_ID };
  }
  // A calendar trigger keeps its wall-clock time when the time zone changes. Android does not support it.
  return {
    type: Notifications.SchedulableTriggerInputTypes.CALENDAR,
    year: instant.getFullYear(),
    month: instant.getMonth() + 1,
    day: instant.getDate(),
    hour: instant.getHours(),
    minute: instant.getMinutes(),
  };
}

async function submitRequest(
  { id, reminderId, triggerTime, title, body }: ReminderNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await createAndroidChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { reminderId, triggerTime } },
    trigger,
  });
}

function toReminderNotification({
  identifier,
  content,
}: Notifications.NotificationRequest): ReminderNotification {
  return {
    id: identifier,
    reminderId: String(content.data?.reminderId),
    triggerTime: Number(content.data?.triggerTime),
    title: content.title ?? '',
    body: content.body ?? '',
  };
}

function subscribeToTaps(listener: (reminderId: string) => void): () => void {
  function reportResponse(response: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    listener(toReminderNotification(response.notification.request).reminderId);
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) reportResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
  return () => subscription.remove();
}

export function createDeviceNotificationScheduler(): NotificationScheduler {
  let areBannersSuppressed = false;

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: !areBannersSuppressed,
      shouldPlaySound: !areBannersSuppressed,
      shouldShowList: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => {
      await createAndroidChannel();
      return toPermission(await Notifications.requestPermissionsAsync());
    },
    listScheduledNotifications: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(toReminderNotification),
    scheduleNotification: (notification) =>
      submitRequest(notification, createTrigger(new Date(notification.triggerTime))),
    deliverNotification: (notification) => submitRequest(notification, IMMEDIATE_TRIGGER),
    cancelNotification: (notificationId) => Notifications.cancelScheduledNotificationAsync(notificationId),
    dismissDeliveredNotifications: () => Notifications.dismissAllNotificationsAsync(),
    setBannersSuppressed: (areSuppressed) => {
      areBannersSuppressed = areSuppressed;
    },
    subscribeToTaps,
  };
}
