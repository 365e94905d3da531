import { deleteAllRows } from '../../src/db/backup/tables';
import { createSilentMonitor } from '../../src/lib/taskMonitor';
import type { Adapters } from '../../src/platform/adapters';
import type { Services } from '../../src/services/services';
import { loadDataset } from '../demo/loadDataset';
import type { FakeClock } from '../fakes/FakeClock';
import type { FakeNotificationScheduler } from '../fakes/FakeNotificationScheduler';
import type { SqlFaultInjector } from '../fakes/SqlFaultInjector';
import { runWithServices } from '../runWithServices';

export interface PanelAction {
  /** Unique in the panel. */
  label: string;
  /** A returned string is shown as the panel's output. */
  runAction?: () => string | void | Promise<string | void>;
  restartsApp?: boolean;
}

export interface PanelSection {
  title: string;
  actions: PanelAction[];
}

/** The next launch finds files and no settings, as it does after the database file was lost. */
function deleteRowsOnly({ database }: Services): Promise<void> {
  return database.write((sql) => deleteAllRows(sql, createSilentMonitor()));
}

export function createDataSection(adapters: Adapters): PanelSection {
  return {
    title: 'Data',
    actions: [
      {
        label: 'Load demo history',
        runAction: () => runWithServices(adapters, (services) => loadDataset(services, 'typical')),
        restartsApp: true,
      },
      {
        label: 'Load extreme values',
        runAction: () => runWithServices(adapters, (services) => loadDataset(services, 'extreme')),
        restartsApp: true,
      },
      {
        label: 'Lose the database',
        runAction: () => runWithServices(adapters, deleteRowsOnly),
        restartsApp: true,
      },
      { label: 'Restart app', restartsApp: true },
    ],
  };
}

export function createClockSection(clock: FakeClock): PanelSection {
  return {
    title: 'Clock',
    actions: [1, 7, 30, 365].map((dayCount) => ({
      label: `+${dayCount} d`,
      runAction: () => clock.advanceDays(dayCount),
      restartsApp: true,
    })),
  };
}

export function createDatabaseSection(sqlFaults: SqlFaultInjector): PanelSection {
  return {
    title: 'Database',
    actions: [
      { label: 'Fail writes', runAction: () => sqlFaults.failWrites() },
      { label: 'Fail reads', runAction: () => sqlFaults.failReads() },
      { label: 'Fail to open', runAction: () => sqlFaults.failOpening(), restartsApp: true },
      { label: 'Damage expenses', runAction: () => sqlFaults.damageTable('expenses') },
      { label: 'Damage settings', runAction: () => sqlFaults.damageTable('settings'), restartsApp: true },
      { label: 'Stop failing', runAction: () => sqlFaults.clearFault() },
    ],
  };
}

export function createNotificationSection(scheduler: FakeNotificationScheduler): PanelSection {
  async function describeSchedule(): Promise<string> {
    const notifications = await scheduler.listScheduledNotifications();
    const lines = notifications.map(
      ({ triggerTime, title, body }) => `${new Date(triggerTime).toLocaleString()}: ${title}. ${body}`,
    );
    return lines.join('\n') || 'None scheduled';
  }

  async function tapEarliestNotification(): Promise<void> {
    const [notification] = await scheduler.listScheduledNotifications();
    if (notification) scheduler.emitTap(notification.reminderId);
  }

  return {
    title: 'Notifications',
    actions: [
      {
        label: 'Allow notifications',
        runAction: () => scheduler.setPermission('granted'),
        restartsApp: true,
      },
      { label: 'Deny notifications', runAction: () => scheduler.setPermission('denied'), restartsApp: true },
      { label: 'List scheduled', runAction: describeSchedule },
      { label: 'Tap the earliest', runAction: tapEarliestNotification },
    ],
  };
}
