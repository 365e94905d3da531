import { Platform } from 'react-native';
import type { Adapters } from '../src/platform/adapters';
import { createDeviceAdapters } from '../src/platform/device/createDeviceAdapters';
import { applyUrlOptions } from './browser/applyUrlOptions';
import { createBrowserEnvironment } from './browser/createBrowserEnvironment';
import { createDevChat } from './chat/createDevChat';
import { FakeClock } from './fakes/FakeClock';
import { FakeTextRecognizer } from './fakes/FakeTextRecognizer';
import { SqlFaultInjector } from './fakes/SqlFaultInjector';
import { createDocumentSection } from './panel/documentSection';
import {
  createClockSection,
  createDatabaseSection,
  createDataSection,
  type PanelSection,
} from './panel/panelSections';
import { createReceiptScanSection } from './panel/receiptScanSection';
import { createSoundFileSection } from './panel/soundFileSection';

export interface DevEnvironment {
  adapters: Adapters;
  panelSections: PanelSection[];
}

/** Returns the device adapters with controllable time and faults, and in a browser with its stand-ins. */
export async function createDevEnvironment(): Promise<DevEnvironment> {
  const isBrowser = Platform.OS === 'web';
  // With `inlineRequires`, `import.meta.url` is null in a browser once the entry point has returned.
  const chat = createDevChat(new URL(isBrowser ? window.location.href : import.meta.url));
  const base = isBrowser
    ? await createBrowserEnvironment()
    : { adapters: createDeviceAdapters(), panelSections: [] };
  const clock = new FakeClock();
  const sqlFaults = new SqlFaultInjector(base.adapters.openSqlConnection);
  const adapters: Adapters = {
    ...base.adapters,
    chatClient: chat.chatClient,
    clock,
    openSqlConnection: sqlFaults.openSqlConnection,
  };
  if (isBrowser) await applyUrlOptions(adapters, clock);

  return {
    adapters,
    panelSections: [
      createDataSection(adapters),
      createClockSection(clock),
      createDatabaseSection(sqlFaults),
      createDocumentSection(adapters),
      ...chat.panelSections,
      createSoundFileSection(adapters.fileStore),
      ...base.panelSections,
      // A phone keeps its real recognizer.
      ...(adapters.textRecognizer instanceof FakeTextRecognizer
        ? [createReceiptScanSection(adapters.textRecognizer, clock)]
        : []),
    ],
  };
}
