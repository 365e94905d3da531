import { Platform } from 'react-native';
import type { Adapters } from '../src/platform/adapters';
import { createDeviceAdapters } from '../src/platform/device/createDeviceAdapters';
import { applyUrlOptions } from './browser/applyUrlOptions';
import { createBrowserEnvironment } from './browser/createBrowserEnvironment';
import { createDevChat } from './chat/createDevChat';
import { FakeClock } from './fakes/FakeClock';
import { SqlFaultInjector } from './fakes/SqlFaultInjector';
import { createDocumentSection } from './panel/documentSection';
import {
  createClockSection,
  createDataSection,
  createDatabaseSection,
  type PanelSection,
} from './panel/panelSections';
import { createSoundFileSection } from './panel/soundFileSection';

export interface DevEnvironment {
  adapters: Adapters;
  panelSections: PanelSection[];
}

/** Returns the device adapters with controllable time and faults, and in a browser with its stand-ins. */
export async function createDevEnvironment(): Promise<DevEnvironment> {
  const deviceAdapters = createDeviceAdapters();
  const isBrowser = Platform.OS === 'web';
  const base = isBrowser
    ? await createBrowserEnvironment(deviceAdapters)
    : { adapters: deviceAdapters, panelSections: [] };

  const chat = createDevChat(isBrowser ? window.location.search : '');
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
    ],
  };
}
