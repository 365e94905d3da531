import type { Timestamp } from '../common/calendarDate';

export interface AiConsent {
  isGranted: boolean;
  sharesVehicleData: boolean;
  grantedAt: Timestamp | null;
  revokedAt: Timestamp | null;
}

export const CHAT_FAILURE_REASONS = [
  'offline',
  'timeout',
  'rateLimited',
  'dailyLimitReached',
  'refused',
  'serverError',
] as const;
export type ChatFailureReason = (typeof CHAT_FAILURE_REASONS)[number];

export interface ChatMessage {
  id: string;
  /** A reply has its question's position plus 1, which stays free while the question is unanswered. */
  position: number;
  role: 'user' | 'assistant';
  text: string;
  status: 'sent' | 'pending' | 'failed';
  /** Null for a failed message whose request was cancelled, or interrupted by a restart. */
  failureReason: ChatFailureReason | null;
  isExcludedFromContext: boolean;
  /** True for an answer whose report the server has received. */
  isReported: boolean;
  createdAt: Timestamp;
}
