import type { ChatClient } from '../../src/platform/chatClient';
import { createHttpChatClient } from '../../src/platform/device/httpChatClient';
import { FAKE_PROVIDER_NAME, FakeChatClient } from '../fakes/FakeChatClient';
import { createChatSection, DEFAULT_CHAT_DELAY_MS } from '../panel/chatSection';
import type { PanelSection } from '../panel/panelSections';

interface DevChat {
  chatClient: ChatClient | null;
  panelSections: PanelSection[];
}

/**
 * Returns the real client when `npm run dev` started a server, otherwise the fake. `appUrl` is the address
 * that the app was loaded from. Its `?chat=PORT` selects another local server, and `?chat=none` simulates a build
 * without one.
 */
export function createDevChat(appUrl: URL): DevChat {
  const port = appUrl.searchParams.get('chat') ?? process.env.EXPO_PUBLIC_DEV_CHAT_PORT;
  if (port === 'none') return { chatClient: null, panelSections: [] };

  if (port) {
    // `appUrl` names the development machine, at the address that this phone or browser can reach.
    const serverUrl = `http://${appUrl.hostname}:${Number(port)}`;
    return { chatClient: createHttpChatClient(serverUrl, FAKE_PROVIDER_NAME), panelSections: [] };
  }

  const chatClient = new FakeChatClient();
  chatClient.delayMs = DEFAULT_CHAT_DELAY_MS;
  return { chatClient, panelSections: [createChatSection(chatClient)] };
}
