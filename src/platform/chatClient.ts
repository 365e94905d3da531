import type { ChatFailureReason } from '../domain/chat/chat';
import type { ChatRequest } from '../domain/chat/chatApi';

export type ChatResult =
  { status: 'replied'; text: string } | { status: 'failed'; reason: ChatFailureReason };

export interface ChatClient {
  /** The company that runs the model, as the consent sheet names it. */
  providerName: string;
  /** Never rejects. The caller discards the result after aborting `signal`. */
  sendRequest: (request: ChatRequest, signal: AbortSignal) => Promise<ChatResult>;
}
