import type { ChatFailureReason } from '../domain/chat/chat';
import type { AnswerReport, ChatRequest } from '../domain/chat/chatApi';

export interface ChatFailure {
  status: 'failed';
  reason: ChatFailureReason;
}

export type ChatResult = { status: 'replied'; text: string } | ChatFailure;
export type ReportResult = { status: 'received' } | ChatFailure;

export interface ChatClient {
  /** The company that runs the model, as the consent sheet names it. */
  providerName: string;
  /** Never rejects. The caller discards the result after aborting `signal`. */
  sendRequest: (request: ChatRequest, signal: AbortSignal) => Promise<ChatResult>;
  /** Never rejects. */
  sendReport: (report: AnswerReport, signal: AbortSignal) => Promise<ReportResult>;
}
