import { createStore, type StoreApi } from 'zustand/vanilla';
import { hasOpenReminder } from '../db/maintenance/reminderRepository';
import { createTaskQueue } from '../lib/taskQueue';
import type { NotificationPermission } from '../platform/notificationScheduler';
import { reconcileNotifications } from '../services/notifications/reconcileNotifications';
import type { Services } from '../services/services';

interface NotificationState {
  /** Null until the first synchronization has read it. */
  permission: NotificationPermission | null;
  /** Reads the permission, requests it when the first reminder has appeared, and updates the schedule. */
  synchronizeNotifications: () => Promise<void>;
}

export type NotificationStore = StoreApi<NotificationState>;

export async function createNotificationStore(services: Services): Promise<NotificationStore> {
  const { database, notificationScheduler } = services;
  const enqueueTask = createTaskQueue();
  let hadOpenReminder = await database.read(hasOpenReminder);
  let hasRescheduledAll = false;

  async function resolvePermission(): Promise<NotificationPermission> {
    const hasReminder = await database.read(hasOpenReminder);
    const isFirstReminder = hasReminder && !hadOpenReminder;
    hadOpenReminder = hasReminder;
    const permission = await notificationScheduler.getPermission();
    return isFirstReminder && permission === 'requestable'
      ? notificationScheduler.requestPermission()
      : permission;
  }

  return createStore<NotificationState>((setState) => ({
    permission: null,
    synchronizeNotifications: () =>
      enqueueTask(async () => {
        setState({ permission: await resolvePermission() });
        await reconcileNotifications(services, { shouldRescheduleAll: !hasRescheduledAll });
        hasRescheduledAll = true;
      }),
  }));
}
