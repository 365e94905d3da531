import type { ChatFailureReason } from '../../src/domain/chat/chat';
import type { FakeChatClient } from '../fakes/FakeChatClient';
import type { PanelSection } from './panelSections';

export const DEFAULT_CHAT_DELAY_MS = 700;
const LONG_CHAT_DELAY_MS = 15_000;

export function createChatSection(chatClient: FakeChatClient): PanelSection {
  function setBehavior(failureReason: ChatFailureReason | null, delayMs = DEFAULT_CHAT_DELAY_MS): void {
    chatClient.failureReason = failureReason;
    chatClient.delayMs = delayMs;
  }

  function describeRequests(): string {
    const bodies = [...chatClient.requests, ...chatClient.reports];
    return bodies.map((body) => JSON.stringify(body)).join('\n\n') || 'No requests';
  }

  return {
    title: 'AI Chat',
    actions: [
      { label: 'Reply normally', runAction: () => setBehavior(null) },
      { label: 'Reply slowly', runAction: () => setBehavior(null, LONG_CHAT_DELAY_MS) },
      { label: 'Fail as offline', runAction: () => setBehavior('offline') },
      { label: 'Fail on the daily limit', runAction: () => setBehavior('dailyLimitReached') },
      { label: 'Refuse questions', runAction: () => setBehavior('refused') },
      { label: 'List chat requests', runAction: describeRequests },
    ],
  };
}
