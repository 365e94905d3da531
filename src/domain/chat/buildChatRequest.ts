import type { Vehicle } from '../vehicles/vehicle';
import type { AiConsent, ChatMessage } from './chat';
import {
  chatRequestSchema,
  MAX_CONTEXT_MESSAGE_COUNT,
  MAX_MESSAGE_LENGTH,
  MAX_REPORTED_ANSWER_LENGTH,
  MAX_VEHICLE_NAME_LENGTH,
  type AnswerReport,
  type ChatRequest,
  type ReportReason,
} from './chatApi';
import { redactVins } from './redactVins';

export interface ChatRequestSources {
  consent: AiConsent;
  /** In conversation order, ending with the message being sent. */
  history: ChatMessage[];
  activeVehicle: Vehicle | null;
  storedVins: string[];
}

/** Redacts before it truncates to `maxLength`, because a truncated VIN would no longer be recognized. */
function sanitizeText(text: string, maxLength: number, storedVins: string[]): string {
  return [...redactVins(text, storedVins)].slice(0, maxLength).join('');
}

/** A stopped or failed question is left out, or the model would answer it together with the next one. */
function isPartOfContext({ status, isExcludedFromContext }: ChatMessage): boolean {
  return status !== 'failed' && !isExcludedFromContext;
}

/** Builds the body of POST /chat. Throws unless `consent` is granted. */
export function buildChatRequest({
  consent,
  history,
  activeVehicle,
  storedVins,
}: ChatRequestSources): ChatRequest {
  if (!consent.isGranted) throw new Error('A chat request requires consent.isGranted');

  const messages = history
    .filter(isPartOfContext)
    .slice(-MAX_CONTEXT_MESSAGE_COUNT)
    .map(({ role, text }) => ({ role, text: sanitizeText(text, MAX_MESSAGE_LENGTH, storedVins) }));
  if (!consent.sharesVehicleData || !activeVehicle) return chatRequestSchema.parse({ messages });

  const { make, model, year, odometer, odometerUnit } = activeVehicle;
  const reading = odometer === null ? {} : { odometer: Math.round(odometer), odometerUnit };
  return chatRequestSchema.parse({
    messages,
    vehicle: {
      make: make && sanitizeText(make, MAX_VEHICLE_NAME_LENGTH, storedVins),
      model: model && sanitizeText(model, MAX_VEHICLE_NAME_LENGTH, storedVins),
      year,
      ...reading,
    },
  });
}

/** Builds the body of POST /reports. */
export function buildAnswerReport(
  answer: ChatMessage,
  reason: ReportReason,
  storedVins: string[],
): AnswerReport {
  return { answer: sanitizeText(answer.text, MAX_REPORTED_ANSWER_LENGTH, storedVins), reason };
}
