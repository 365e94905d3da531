import type { Adapters } from '../../src/platform/adapters';
import type { DevEnvironment } from '../createDevEnvironment';
import { FakeAudioRoute } from '../fakes/FakeAudioRoute';
import { FakeNotificationScheduler } from '../fakes/FakeNotificationScheduler';
import { FakeTextRecognizer } from '../fakes/FakeTextRecognizer';
import { keepConnectionOpen } from '../fakes/keepConnectionOpen';
import { createAudioRouteSection } from '../panel/audioRouteSection';
import { createFileSection } from '../panel/fileSection';
import { createNotificationSection } from '../panel/panelSections';
import { createVinScanSection } from '../panel/vinScanSection';
import { addBrowserCurrency } from './addBrowserCurrency';
import { BrowserCalendar } from './BrowserCalendar';
import { BrowserFileStore } from './BrowserFileStore';
import { BrowserImagePicker, createBrowserDocumentPicker, createDownloadSharer } from './browserFileTransfer';
import { createBrowserSoundPlayer } from './browserSoundPlayer';
import { createBrowserPhotoEncoder } from './createBrowserPhotoEncoder';
import { scrollRowWithWheel } from './scrollRowWithWheel';

/** Replaces the adapters that a browser cannot run. */
export async function createBrowserEnvironment(deviceAdapters: Adapters): Promise<DevEnvironment> {
  const audioRoute = new FakeAudioRoute();
  const fileStore = await BrowserFileStore.loadPersistedStore();
  const imagePicker = new BrowserImagePicker(deviceAdapters.imagePicker, fileStore);
  const textRecognizer = new FakeTextRecognizer(fileStore);
  const notificationScheduler = new FakeNotificationScheduler();
  notificationScheduler.setPermission('granted');
  // Makes a multiline input grow with its text, as it does on a phone.
  document.head.insertAdjacentHTML('beforeend', '<style>textarea { field-sizing: content }</style>');
  document.addEventListener('wheel', scrollRowWithWheel, { passive: false });

  return {
    adapters: {
      ...deviceAdapters,
      audioRoute,
      datePicker: { kind: 'inline', Calendar: BrowserCalendar },
      // A browser locks the orientation only in full screen, and has no color scheme override.
      display: {
        ...deviceAdapters.display,
        setColorScheme: () => undefined,
        setRotationAllowed: async () => undefined,
      },
      documentPicker: createBrowserDocumentPicker(deviceAdapters.documentPicker, fileStore),
      fileSharer: createDownloadSharer(fileStore),
      fileStore,
      imagePicker,
      notificationScheduler,
      openSqlConnection: keepConnectionOpen(deviceAdapters.openSqlConnection),
      photoEncoder: createBrowserPhotoEncoder(deviceAdapters.photoEncoder, fileStore),
      region: addBrowserCurrency(deviceAdapters.region),
      soundPlayer: createBrowserSoundPlayer(deviceAdapters.soundPlayer, fileStore),
      system: {
        ...deviceAdapters.system,
        openSettings: async () => window.alert('A phone opens its system settings here. Use the dev panel.'),
      },
      textRecognizer,
    },
    panelSections: [
      createAudioRouteSection(audioRoute),
      createNotificationSection(notificationScheduler),
      createFileSection(fileStore, imagePicker),
      createVinScanSection(textRecognizer),
    ],
  };
}
