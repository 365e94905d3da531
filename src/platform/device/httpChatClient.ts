import type { ChatFailureReason } from '../../domain/chat/chat';
import { chatErrorSchema, chatResponseSchema, type ChatErrorCode } from '../../domain/chat/chatApi';
import type { ChatClient, ChatResult } from '../chatClient';

const REQUEST_TIMEOUT_MS = 20_000;

const FAILURE_REASONS: Partial<Record<ChatErrorCode, ChatFailureReason>> = {
  rate_limited: 'rateLimited',
  model_rate_limited: 'rateLimited',
  daily_limit_reached: 'dailyLimitReached',
  quota_exhausted: 'dailyLimitReached',
  model_refused: 'refused',
  model_timeout: 'timeout',
};

async function parseResponse(response: Response): Promise<ChatResult> {
  // A proxy or a captive portal answers with HTML.
  const body: unknown = await response.json().catch(() => null);
  const reply = chatResponseSchema.safeParse(body).data;
  if (response.status === 200 && reply) return { status: 'replied', text: reply.text };

  const errorCode = chatErrorSchema.safeParse(body).data?.error.code ?? 'internal_error';
  return { status: 'failed', reason: FAILURE_REASONS[errorCode] ?? 'serverError' };
}

export function createHttpChatClient(serverUrl: string, providerName: string): ChatClient {
  const endpointUrl = `${serverUrl.replace(/\/+$/, '')}/chat`;

  return {
    providerName,
    sendRequest: async (request, signal) => {
      const timeoutController = new AbortController();
      const timer = setTimeout(() => timeoutController.abort(), REQUEST_TIMEOUT_MS);
      try {
        const response = await fetch(endpointUrl, {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify(request),
          credentials: 'omit',
          // A redirect would resend the body to an address that the build does not name.
          redirect: 'error',
          signal: AbortSignal.any([signal, timeoutController.signal]),
        });
        const result = await parseResponse(response);
        return timeoutController.signal.aborted ? { status: 'failed', reason: 'timeout' } : result;
      } catch {
        // Expo's fetch rejects with the same error class for an abort and for a network failure.
        return { status: 'failed', reason: timeoutController.signal.aborted ? 'timeout' : 'offline' };
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
