import type { Vehicle } from '../vehicles/vehicle';
import type { AiConsent, ChatMessage } from './chat';
import {
  chatRequestSchema,
  MAX_CONTEXT_MESSAGE_COUNT,
  MAX_MESSAGE_LENGTH,
  MAX_VEHICLE_NAME_LENGTH,
  type ChatRequest,
} from './chatApi';
import { redactVins } from './redactVins';

export interface ChatRequestSources {
  consent: AiConsent;
  /** In conversation order, ending with the message being sent. */
  history: ChatMessage[];
  activeVehicle: Vehicle | null;
  storedVins: string[];
}

/** Builds everything that leaves the phone. Throws unless `consent` is granted. */
export function buildChatRequest({
  consent,
  history,
  activeVehicle,
  storedVins,
}: ChatRequestSources): ChatRequest {
  if (!consent.isGranted) throw new Error('A chat request requires consent.isGranted');

  // Redaction comes first: truncation could leave a part of a VIN that no pattern matches.
  function sanitizeText(text: string, maxLength: number): string {
    return [...redactVins(text, storedVins)].slice(0, maxLength).join('');
  }

  const messages = history
    .filter(({ isExcludedFromContext }) => !isExcludedFromContext)
    .slice(-MAX_CONTEXT_MESSAGE_COUNT)
    .map(({ role, text }) => ({ role, text: sanitizeText(text, MAX_MESSAGE_LENGTH) }));
  if (!consent.sharesVehicleData || !activeVehicle) return chatRequestSchema.parse({ messages });

  const { make, model, year, odometer, odometerUnit } = activeVehicle;
  return chatRequestSchema.parse({
    messages,
    vehicle: {
      make: make && sanitizeText(make, MAX_VEHICLE_NAME_LENGTH),
      model: model && sanitizeText(model, MAX_VEHICLE_NAME_LENGTH),
      year,
      odometer: Math.round(odometer),
      odometerUnit,
    },
  });
}
