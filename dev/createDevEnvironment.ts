import { Platform } from 'react-native';
import type { Adapters } from '../src/platform/adapters';
import { applyUrlOptions } from './browser/applyUrlOptions';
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

/** Adds controllable time, database faults and the chat stand-in to `base`. */
export async function createDevEnvironment(base: DevEnvironment): Promise<DevEnvironment> {
  const isBrowser = Platform.OS === 'web';
  // `createDevChat` reads `import.meta.url`, which in a browser is null if its first read follows an `await`.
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
