import { z } from 'zod';
import { ApiError, ProviderRejection } from './apiError';

export const REFUSAL_MESSAGE = 'The model refused to answer';

// Some reasoning models start the reply with their reasoning. It has no closing tag if the token limit cut it.
const LEADING_REASONING_PATTERN = /^\s*<think>.*?(<\/think>|$)/s;

const contentPartSchema = z.object({ type: z.string(), text: z.string().nullish() });

/** Accepts `content` as a string or as an array of parts, and always produces an array. */
const contentSchema = z.union([
  z.string().transform((text) => [{ type: 'text', text }]),
  z.array(contentPartSchema),
]);

// The official client does not validate a response, and compatible servers omit fields.
const completionSchema = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.string().nullish(),
      message: z.object({ content: contentSchema.nullish(), refusal: z.string().nullish() }),
    }),
  ),
});

/** Returns the non-empty answer in the provider's `completion`, or throws an ApiError. */
export function extractReply(completion: unknown): string {
  const choice = completionSchema.safeParse(completion).data?.choices[0];
  // Some gateways report an error in a response with status 200.
  if (!choice) throw new ProviderRejection('model_failed', 'The model provider returned no chat completion');

  const parts = choice.message.content ?? [];
  const hasRefusal = Boolean(choice.message.refusal) || parts.some(({ type }) => type === 'refusal');
  if (hasRefusal || choice.finish_reason === 'content_filter') {
    throw new ApiError('model_refused', REFUSAL_MESSAGE);
  }

  const text = parts
    .filter(({ type }) => type === 'text')
    .map((part) => part.text)
    .join('')
    .replace(LEADING_REASONING_PATTERN, '')
    .trim();
  const isTruncated = choice.finish_reason === 'length';
  if (!text) {
    throw new ApiError('model_reply_empty', 'The model returned no text', {
      logDetail: isTruncated ? 'MODEL_MAX_OUTPUT_TOKENS was reached before any text' : undefined,
    });
  }
  return isTruncated ? `${text}…` : text;
}
