import { APIError, OpenAI } from 'openai';
import type { ChatRequest } from '../../src/domain/chat/chatApi';
import { ApiError, ProviderRejection } from './apiError';
import type { Config } from './config';
import { extractReply, REFUSAL_MESSAGE } from './extractReply';
import { buildPrompt } from './prompt';

interface AbortSignals {
  deadline: AbortSignal;
  disconnect: AbortSignal;
}

export interface ModelClient {
  /** Resolves to non-empty text, or rejects with an ApiError. */
  generateReply: (request: ChatRequest, signals: AbortSignals) => Promise<string>;
}

/** `instanceof` alone would narrow `status` to `any`. */
function isProviderError(error: unknown): error is APIError {
  return error instanceof APIError;
}

/** A provider's error message can quote the key or the prompt, so only its status is kept. */
function convertProviderError(error: unknown, { deadline, disconnect }: AbortSignals): ApiError {
  if (disconnect.aborted) return new ApiError('client_disconnected', 'The client closed the connection');
  if (deadline.aborted) return new ApiError('model_timeout', 'The model did not answer before the deadline');

  const { status, code, type }: Partial<APIError> = isProviderError(error) ? error : {};
  // This error has status 429 too, but it lasts until the operator adds credit to the provider account.
  if (code === 'insufficient_quota' || type === 'insufficient_quota') {
    return new ProviderRejection('model_quota_exhausted', 'The model provider account has no quota left');
  }
  if (status === 429)
    return new ProviderRejection('model_rate_limited', 'The model provider is limiting requests');
  if (code === 'content_filter') return new ProviderRejection('model_refused', REFUSAL_MESSAGE);
  return new ProviderRejection('model_failed', 'The request to the model provider failed', {
    logDetail: status ? `HTTP ${status}` : 'No valid response',
  });
}

/**
 * Runs `operation` with a signal that aborts when one of `sources` does. `AbortSignal.any` would leak here: Node
 * retains its result for as long as it has a listener, and the OpenAI client never removes the one that it adds.
 */
async function runWithCombinedSignal<Result>(
  sources: AbortSignal[],
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abortOperation = (): void => controller.abort();
  if (sources.some(({ aborted }) => aborted)) abortOperation();
  for (const source of sources) source.addEventListener('abort', abortOperation);
  try {
    return await operation(controller.signal);
  } finally {
    for (const source of sources) source.removeEventListener('abort', abortOperation);
  }
}

export function createModelClient(config: Config): ModelClient {
  const client = new OpenAI({
    baseURL: config.MODEL_BASE_URL,
    apiKey: config.MODEL_API_KEY,
    // A retry would not be counted in the quota, and its backoff would exceed the deadline.
    maxRetries: 0,
    // The client's own log can include request bodies.
    logLevel: 'off',
  });

  async function requestCompletion(request: ChatRequest, signals: AbortSignals): Promise<unknown> {
    const body = {
      model: config.MODEL_NAME,
      messages: buildPrompt(request),
      [config.MODEL_TOKEN_LIMIT_PARAMETER]: config.MODEL_MAX_OUTPUT_TOKENS,
    };
    try {
      return await runWithCombinedSignal([signals.deadline, signals.disconnect], (signal) =>
        client.chat.completions.create(body, { signal }),
      );
    } catch (error) {
      throw convertProviderError(error, signals);
    }
  }

  return {
    generateReply: async (request, signals) => extractReply(await requestCompletion(request, signals)),
  };
}
