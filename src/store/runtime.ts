import { addDays, toCalendarDate, toLocalInstant } from '../domain/calendarDate';
import type { Adapters } from '../platform/adapters';
import type { Services } from '../services/services';
import { startServices } from '../services/startServices';
import { createAppStore, reloadAppStore, type AppStore } from './appStore';
import { createNotificationStore, type NotificationStore } from './notificationStore';

/** The services and stores of one launch. */
export interface Runtime {
  services: Services;
  appStore: AppStore;
  notificationStore: NotificationStore;
  stopRuntime: () => Promise<void>;
}

function getMillisecondsUntilMidnight(now: Date): number {
  return toLocalInstant(addDays(toCalendarDate(now), 1), 0).getTime() - now.getTime();
}

/** Starts the services, and refreshes the stores after each write, on foreground and at midnight. */
export async function startRuntime(adapters: Adapters): Promise<Runtime> {
  const services = await startServices(adapters);
  const { clock, database, system } = services;
  const appStore = await createAppStore(services);
  const notificationStore = await createNotificationStore(services);
  let midnightTimer: ReturnType<typeof setTimeout> | undefined;

  function refreshStores(): void {
    reloadAppStore(appStore, services).catch(system.logError);
    notificationStore.getState().synchronizeNotifications().catch(system.logError);
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(refreshStores, getMillisecondsUntilMidnight(clock.getNow()));
  }

  const unsubscribeFunctions = [
    database.subscribeToWrites(refreshStores),
    system.subscribeToForeground(refreshStores),
  ];
  refreshStores();

  function stopRuntime(): Promise<void> {
    clearTimeout(midnightTimer);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    return database.close();
  }

  return { services, appStore, notificationStore, stopRuntime };
}
