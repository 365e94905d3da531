import type { ReminderNotification } from '../../src/domain/notifications/notificationPlan';
import type { NotificationPermission, NotificationScheduler } from '../../src/platform/notificationScheduler';

export class FakeNotificationScheduler implements NotificationScheduler {
  /** The permission that the next prompt results in. */
  promptResult: NotificationPermission = 'granted';
  promptCount = 0;
  deliveredCount = 0;
  areBannersSuppressed = false;
  /** Every delivery in order, including dismissed ones. */
  readonly deliveredNotifications: ReminderNotification[] = [];
  private permission: NotificationPermission = 'requestable';
  private readonly notifications = new Map<string, ReminderNotification>();
  private readonly idsWithAlarm = new Set<string>();
  private readonly tapListeners = new Set<(reminderId: string) => void>();

  setPermission(permission: NotificationPermission): void {
    this.permission = permission;
  }

  emitTap(reminderId: string): void {
    this.tapListeners.forEach((listener) => listener(reminderId));
  }

  /** Removes the alarms and keeps their notifications listed, as a force-stop does on Android. */
  dropAlarms(): void {
    this.idsWithAlarm.clear();
  }

  /** Delivers each notification that has an alarm at or before `maxTriggerTime`. */
  fireAlarms(maxTriggerTime: number): void {
    for (const [id, notification] of this.notifications) {
      if (!this.idsWithAlarm.has(id) || notification.triggerTime > maxTriggerTime) continue;
      this.notifications.delete(id);
      this.deliveredNotifications.push(notification);
    }
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    this.promptCount += 1;
    this.permission = this.promptResult;
    return this.permission;
  }

  /** Returns them in chronological order. */
  async listScheduledNotifications(): Promise<ReminderNotification[]> {
    return [...this.notifications.values()].sort((first, second) => first.triggerTime - second.triggerTime);
  }

  async scheduleNotification(notification: ReminderNotification): Promise<void> {
    this.notifications.set(notification.id, notification);
    this.idsWithAlarm.add(notification.id);
  }

  async deliverNotification(notification: ReminderNotification): Promise<void> {
    this.deliveredNotifications.push(notification);
  }

  async cancelNotification(notificationId: string): Promise<void> {
    this.notifications.delete(notificationId);
  }

  async dismissDeliveredNotifications(): Promise<void> {
    this.deliveredCount = 0;
  }

  setBannersSuppressed(areSuppressed: boolean): void {
    this.areBannersSuppressed = areSuppressed;
  }

  subscribeToTaps(listener: (reminderId: string) => void): () => void {
    this.tapListeners.add(listener);
    return () => this.tapListeners.delete(listener);
  }
}
