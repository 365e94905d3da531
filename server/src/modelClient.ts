import { APIError, OpenAI } from 'openai';
import { z } from 'zod';
import type { ChatRequest } from '../../src/domain/chat/chatApi';
import { ApiError } from './apiError';
import type { Config } from './config';
import { buildPrompt } from './prompt';

interface AbortSignals {
  deadline: AbortSignal;
  disconnect: AbortSignal;
}

export interface ModelClient {
  /** Resolves to non-empty text, or rejects with an ApiError. */
  generateReply: (request: ChatRequest, signals: AbortSignals) => Promise<string>;
}

// The official client does not validate a response, and compatible servers omit fields.
const completionSchema = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.string().nullish(),
      message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
    }),
  ),
});

function createRefusalError(): ApiError {
  return new ApiError('model_refused', 'The model refused to answer');
}

function extractReply(completion: unknown): string {
  const choice = completionSchema.safeParse(completion).data?.choices[0];
  if (!choice) throw new ApiError('model_failed', 'The model provider returned no chat completion');
  if (choice.message.refusal || choice.finish_reason === 'content_filter') throw createRefusalError();

  const text = choice.message.content?.trim();
  const isTruncated = choice.finish_reason === 'length';
  if (!text) {
    throw new ApiError('model_reply_empty', 'The model returned no text', {
      logDetail: isTruncated ? 'MODEL_MAX_OUTPUT_TOKENS was reached before any text' : undefined,
    });
  }
  return isTruncated ? `${text}…` : text;
}

/** A provider's error message can quote the key or the prompt, so only its status is kept. */
function convertProviderError(error: unknown, { deadline, disconnect }: AbortSignals): ApiError {
  if (disconnect.aborted) return new ApiError('client_disconnected', 'The client closed the connection');
  if (deadline.aborted) return new ApiError('model_timeout', 'The model did not answer before the deadline');

  const status: unknown = error instanceof APIError ? error.status : undefined;
  if (status === 429) return new ApiError('model_rate_limited', 'The model provider is limiting requests');
  if (error instanceof APIError && error.code === 'content_filter') return createRefusalError();
  return new ApiError('model_failed', 'The request to the model provider failed', {
    logDetail: typeof status === 'number' ? `HTTP ${status}` : 'No valid response',
  });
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
    try {
      return await client.chat.completions.create(
        {
          model: config.MODEL_NAME,
          messages: buildPrompt(request),
          max_completion_tokens: config.MODEL_MAX_OUTPUT_TOKENS,
        },
        { signal: AbortSignal.any([signals.deadline, signals.disconnect]) },
      );
    } catch (error) {
      throw convertProviderError(error, signals);
    }
  }

  return {
    generateReply: async (request, signals) => extractReply(await requestCompletion(request, signals)),
  };
}
