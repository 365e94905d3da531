import type { z } from 'zod';
import type { ChatFailureReason } from '../../domain/chat/chat';
import {
  chatErrorSchema,
  chatResponseSchema,
  reportResponseSchema,
  type ChatErrorCode,
} from '../../domain/chat/chatApi';
import type { ChatClient, ChatFailure } from '../chatClient';

const REQUEST_TIMEOUT_MS = 20_000;

const FAILURE_REASONS: Partial<Record<ChatErrorCode, ChatFailureReason>> = {
  rate_limited: 'rateLimited',
  model_rate_limited: 'rateLimited',
  daily_limit_reached: 'dailyLimitReached',
  quota_exhausted: 'dailyLimitReached',
  model_refused: 'refused',
  model_timeout: 'timeout',
};

async function parseResponse<Result>(
  response: Response,
  resultSchema: z.ZodType<Result>,
): Promise<Result | ChatFailure> {
  // A proxy or a captive portal answers with HTML.
  const body: unknown = await response.json().catch(() => null);
  const result = resultSchema.safeParse(body);
  if (response.status === 200 && result.success) return result.data;

  const errorCode = chatErrorSchema.safeParse(body).data?.error.code ?? 'internal_error';
  return { status: 'failed', reason: FAILURE_REASONS[errorCode] ?? 'serverError' };
}

async function postJson<Result>(
  url: string,
  body: object,
  resultSchema: z.ZodType<Result>,
  signal: AbortSignal,
): Promise<Result | ChatFailure> {
  const timeoutController = new AbortController();
  const timer = setTimeout(() => timeoutController.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
      credentials: 'omit',
      // A redirect would resend the body to an address that the build does not name.
      redirect: 'error',
      signal: AbortSignal.any([signal, timeoutController.signal]),
    });
    const result = await parseResponse(response, resultSchema);
    return timeoutController.signal.aborted ? { status: 'failed', reason: 'timeout' } : result;
  } catch {
    // Expo's fetch rejects with the same error class for an abort and for a network failure.
    return { status: 'failed', reason: timeoutController.signal.aborted ? 'timeout' : 'offline' };
  } finally {
    clearTimeout(timer);
  }
}

export function createHttpChatClient(serverUrl: string, providerName: string): ChatClient {
  const baseUrl = serverUrl.replace(/\/+$/, '');
  return {
    providerName,
    sendRequest: (request, signal) => {
      const replySchema = chatResponseSchema.transform(({ text }) => ({ status: 'replied' as const, text }));
      return postJson(`${baseUrl}/chat`, request, replySchema, signal);
    },
    sendReport: (report, signal) => postJson(`${baseUrl}/reports`, report, reportResponseSchema, signal),
  };
}
