// The contract of POST /chat and POST /reports. The app and the server both import it.
import { z } from 'zod';
import { DISTANCE_UNITS } from '../common/units';

/** In Unicode code points, the unit in which zod measures a string. */
export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_VEHICLE_NAME_LENGTH = 80;
export const MAX_CONTEXT_MESSAGE_COUNT = 20;

export const messageTextSchema = z.string().trim().min(1).max(MAX_MESSAGE_LENGTH);

const vehicleNameSchema = z.string().max(MAX_VEHICLE_NAME_LENGTH).nullish();

export const chatRequestSchema = z.strictObject({
  messages: z
    .array(z.strictObject({ role: z.enum(['user', 'assistant']), text: messageTextSchema }))
    .min(1)
    .max(MAX_CONTEXT_MESSAGE_COUNT)
    .refine((messages) => messages.at(-1)?.role === 'user', 'The last message must have the role "user"'),
  vehicle: z
    .strictObject({
      make: vehicleNameSchema,
      model: vehicleNameSchema,
      year: z.int().nullish(),
      /** Absent for a vehicle that has no reading. */
      odometer: z.number().nonnegative().nullish(),
      /** The server assumes km when `odometer` has no unit. */
      odometerUnit: z.enum(DISTANCE_UNITS).optional(),
    })
    .optional(),
});

export type ChatRequest = z.output<typeof chatRequestSchema>;

export const chatResponseSchema = z.object({ text: z.string().trim().min(1) });

export const REPORT_REASONS = ['offensive', 'unsafe', 'incorrect', 'other'] as const;
export const REPORT_RETENTION_DAYS = 30;
/** Above MAX_MESSAGE_LENGTH, because the app stores and shows a longer answer in full. */
export const MAX_REPORTED_ANSWER_LENGTH = 8000;

export const answerReportSchema = z.strictObject({
  answer: z.string().trim().min(1).max(MAX_REPORTED_ANSWER_LENGTH),
  reason: z.enum(REPORT_REASONS),
});

export type AnswerReport = z.output<typeof answerReportSchema>;
export type ReportReason = AnswerReport['reason'];

export const reportResponseSchema = z.object({ status: z.literal('received') });

export const CHAT_ERROR_STATUSES = {
  invalid_request: 400,
  not_found: 404,
  client_disconnected: 408,
  body_too_large: 413,
  unsupported_media_type: 415,
  model_refused: 422,
  rate_limited: 429,
  daily_limit_reached: 429,
  quota_exhausted: 429,
  internal_error: 500,
  model_failed: 502,
  model_reply_empty: 502,
  model_rate_limited: 503,
  model_quota_exhausted: 503,
  database_unavailable: 503,
  model_timeout: 504,
} as const;

export type ChatErrorCode = keyof typeof CHAT_ERROR_STATUSES;

export const chatErrorSchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(CHAT_ERROR_STATUSES) as ChatErrorCode[]),
    message: z.string(),
    /** The path of the invalid value, such as `messages.0.text`. */
    field: z.string().optional(),
  }),
});

export type ChatErrorResponse = z.output<typeof chatErrorSchema>;
