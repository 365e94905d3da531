import { addDays, toCalendarDate, toLocalInstant } from '../domain/common/calendarDate';
import type { Adapters } from '../platform/adapters';
import { addDueOccurrences } from '../services/recurring/recurringExpenseService';
import type { Services } from '../services/services';
import { startServices } from '../services/startServices';
import { createAppStore, reloadAppStore, type AppStore } from './appStore';
import { createChecklistStore, type ChecklistStore } from './checklistStore';
import { createNotificationStore, type NotificationStore } from './notificationStore';
import { createSoundStore, type SoundStore } from './soundStore';
import { watchAudioRoute } from './watchAudioRoute';

/** The services and stores of one launch. */
export interface Runtime {
  services: Services;
  appStore: AppStore;
  checklistStore: ChecklistStore;
  notificationStore: NotificationStore;
  soundStore: SoundStore;
  stopRuntime: () => Promise<void>;
}

function getMillisecondsUntilMidnight(now: Date): number {
  return toLocalInstant(addDays(toCalendarDate(now), 1), 0).getTime() - now.getTime();
}

/** Creates the stores, and refreshes them after each write, on foreground and at midnight. */
async function createRuntime(services: Services): Promise<Runtime> {
  const { clock, database, system } = services;
  // The first screen must include the due occurrences, but a failed write must not prevent the launch.
  await addDueOccurrences(services).catch(system.logError);
  const appStore = await createAppStore(services);
  const notificationStore = await createNotificationStore(services);
  const checklistStore = await createChecklistStore(services);
  const soundStore = createSoundStore(services);
  let midnightTimer: ReturnType<typeof setTimeout> | undefined;

  function updateSchedules(): void {
    notificationStore.getState().synchronizeNotifications().catch(system.logError);
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(refreshStores, getMillisecondsUntilMidnight(clock.getNow()));
  }

  function refreshStores(): void {
    // A write can also make an occurrence due, as a restore or a changed schedule does.
    addDueOccurrences(services).catch(system.logError);
    reloadAppStore(appStore, services).catch(system.logError);
    updateSchedules();
  }

  const unsubscribeFunctions = [
    database.subscribeToWrites(refreshStores),
    system.subscribeToForeground(refreshStores),
    watchAudioRoute(soundStore, services),
  ];
  updateSchedules();

  function stopRuntime(): Promise<void> {
    clearTimeout(midnightTimer);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    return database.close();
  }

  return { services, appStore, checklistStore, notificationStore, soundStore, stopRuntime };
}

/** On failure it leaves no connection open, so that the database's files can be replaced. */
export async function startRuntime(adapters: Adapters): Promise<Runtime> {
  const services = await startServices(adapters);
  try {
    return await createRuntime(services);
  } catch (error) {
    await services.database.close();
    throw error;
  }
}
