import type { ChatClient } from '../chatClient';
import type { System } from '../system';
import { createHttpChatClient } from './httpChatClient';

// A zod schema would load that library at every launch.
const HTTPS_URL_PATTERN = /^https:\/\/[^\s/]\S*$/i;

/** Returns the client for the server that the build names, or null when chat is unavailable. */
export function createDeviceChatClient(system: System): ChatClient | null {
  // Expo inlines these two expressions at build time.
  const serverUrl = process.env.EXPO_PUBLIC_CHAT_SERVER_URL?.trim();
  const providerName = process.env.EXPO_PUBLIC_CHAT_PROVIDER_NAME?.trim();
  if (!serverUrl) return null;

  if (!HTTPS_URL_PATTERN.test(serverUrl)) {
    system.logError(new Error(`EXPO_PUBLIC_CHAT_SERVER_URL must be an https URL, received ${serverUrl}`));
    return null;
  }
  if (!providerName) {
    system.logError(new Error('EXPO_PUBLIC_CHAT_PROVIDER_NAME is required with EXPO_PUBLIC_CHAT_SERVER_URL'));
    return null;
  }
  return createHttpChatClient(serverUrl, providerName);
}
