import type { ChatFailureReason } from '../../src/domain/chat/chat';
import type { AnswerReport, ChatRequest } from '../../src/domain/chat/chatApi';
import type { ChatClient, ChatResult, ReportResult } from '../../src/platform/chatClient';
import { getCannedReply } from '../chat/cannedReplies';

export const FAKE_PROVIDER_NAME = 'Example AI';

export class FakeChatClient implements ChatClient {
  readonly providerName = FAKE_PROVIDER_NAME;
  readonly requests: ChatRequest[] = [];
  readonly reports: AnswerReport[] = [];
  abortCount = 0;
  delayMs = 0;
  /** Null makes requests succeed. */
  failureReason: ChatFailureReason | null = null;
  /** Replaces the canned replies. */
  replyText: string | null = null;

  async sendRequest(request: ChatRequest, signal: AbortSignal): Promise<ChatResult> {
    this.requests.push(request);
    if (this.delayMs > 0) await this.waitForDelayOrAbort(signal);
    if (this.failureReason) return { status: 'failed', reason: this.failureReason };
    return { status: 'replied', text: this.replyText ?? getCannedReply(request.messages.at(-1)?.text ?? '') };
  }

  async sendReport(report: AnswerReport, signal: AbortSignal): Promise<ReportResult> {
    this.reports.push(report);
    if (this.delayMs > 0) await this.waitForDelayOrAbort(signal);
    // The HTTP client reports an aborted request as offline too.
    const reason = signal.aborted ? 'offline' : this.failureReason;
    return reason ? { status: 'failed', reason } : { status: 'received' };
  }

  private waitForDelayOrAbort(signal: AbortSignal): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, this.delayMs);
      signal.addEventListener('abort', () => {
        this.abortCount += 1;
        clearTimeout(timer);
        resolve();
      });
    });
  }
}
