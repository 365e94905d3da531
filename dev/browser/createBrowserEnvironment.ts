import type { Adapters } from '../../src/platform/adapters';
import type { DevEnvironment } from '../createDevEnvironment';
import { FakeNotificationScheduler } from '../fakes/FakeNotificationScheduler';
import { createFileSection } from '../panel/fileSection';
import { createNotificationSection } from '../panel/panelSections';
import { BrowserCalendar } from './BrowserCalendar';
import { BrowserFileStore } from './BrowserFileStore';
import { BrowserImagePicker, createBrowserDocumentPicker, createDownloadSharer } from './browserFileTransfer';

/** Replaces the adapters that a browser cannot run. */
export async function createBrowserEnvironment(deviceAdapters: Adapters): Promise<DevEnvironment> {
  const fileStore = await BrowserFileStore.loadPersistedStore();
  const imagePicker = new BrowserImagePicker(deviceAdapters.imagePicker, fileStore);
  const notificationScheduler = new FakeNotificationScheduler();
  notificationScheduler.setPermission('granted');

  return {
    adapters: {
      ...deviceAdapters,
      datePicker: { kind: 'inline', Calendar: BrowserCalendar },
      documentPicker: createBrowserDocumentPicker(deviceAdapters.documentPicker, fileStore),
      fileSharer: createDownloadSharer(fileStore),
      fileStore,
      imagePicker,
      notificationScheduler,
      system: {
        ...deviceAdapters.system,
        openSettings: async () => window.alert('A phone opens its system settings here. Use the dev panel.'),
      },
    },
    panelSections: [
      createNotificationSection(notificationScheduler),
      createFileSection(fileStore, imagePicker),
    ],
  };
}
