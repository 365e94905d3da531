import { randomUUID } from 'expo-crypto';
import { deviceDisplay } from '../../src/platform/device/deviceDisplay';
import { deviceDocumentPicker } from '../../src/platform/device/deviceDocumentPicker';
import { getFontAsset } from '../../src/platform/device/deviceFonts';
import { deviceImagePicker } from '../../src/platform/device/deviceImagePicker';
import { devicePhotoEncoder } from '../../src/platform/device/devicePhotoEncoder';
import { getDeviceRegion } from '../../src/platform/device/deviceRegion';
import { createDeviceSoundPlayer } from '../../src/platform/device/deviceSoundPlayer';
import { deviceSystem } from '../../src/platform/device/deviceSystem';
import { openInMemoryConnection, openSqlConnection } from '../../src/platform/device/openSqlConnection';
import type { DevEnvironment } from '../createDevEnvironment';
import { FakeAudioRoute } from '../fakes/FakeAudioRoute';
import { FakeBackupExclusion } from '../fakes/FakeBackupExclusion';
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
import { browserPdfViewer } from './pdf/browserPdfViewer';
import { scrollRowWithWheel } from './scrollRowWithWheel';

/** Combines the device adapters that a browser can run with stand-ins for the others. */
export async function createBrowserEnvironment(): Promise<DevEnvironment> {
  const audioRoute = new FakeAudioRoute();
  const fileStore = await BrowserFileStore.loadPersistedStore();
  const imagePicker = new BrowserImagePicker(deviceImagePicker, fileStore);
  const textRecognizer = new FakeTextRecognizer(fileStore);
  const notificationScheduler = new FakeNotificationScheduler();
  notificationScheduler.setPermission('granted');
  // Makes a multiline input grow with its text, as it does on a phone.
  document.head.insertAdjacentHTML('beforeend', '<style>textarea { field-sizing: content }</style>');
  document.addEventListener('wheel', scrollRowWithWheel, { passive: false });

  return {
    adapters: {
      audioRoute,
      backupExclusion: new FakeBackupExclusion(),
      chatClient: null,
      clock: { getNow: () => new Date() },
      datePicker: { kind: 'inline', Calendar: BrowserCalendar },
      // A browser locks the orientation only in full screen, and has no color scheme override.
      display: {
        ...deviceDisplay,
        setColorScheme: () => undefined,
        setRotationAllowed: async () => undefined,
      },
      documentPicker: createBrowserDocumentPicker(deviceDocumentPicker, fileStore),
      fileSharer: createDownloadSharer(fileStore),
      fileStore,
      generateId: randomUUID,
      imagePicker,
      notificationScheduler,
      openInMemoryConnection,
      openSqlConnection: keepConnectionOpen(openSqlConnection),
      pdfViewer: browserPdfViewer,
      photoEncoder: createBrowserPhotoEncoder(devicePhotoEncoder, fileStore),
      readFont: async (weight) => new Uint8Array(await (await fetch(getFontAsset(weight).uri)).arrayBuffer()),
      region: addBrowserCurrency(getDeviceRegion()),
      soundPlayer: createBrowserSoundPlayer(createDeviceSoundPlayer(), fileStore),
      system: {
        ...deviceSystem,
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
