import type { ChatFailureReason } from '../../domain/chat/chat';

const FAILURE_MESSAGES: Record<ChatFailureReason, string> = {
  offline: 'Failed. Check your connection.',
  timeout: 'Failed. The answer took too long.',
  rateLimited: 'Too many questions. Wait a minute.',
  dailyLimitReached: 'Daily limit reached. Try again tomorrow.',
  refused: 'The AI won’t answer this. Try other words.',
  serverError: 'Failed. The AI service has a problem.',
};

export function describeChatFailure(reason: ChatFailureReason | null): string {
  return reason ? FAILURE_MESSAGES[reason] : 'Stopped before the answer arrived.';
}

const REPORT_FAILURE_MESSAGES: Partial<Record<ChatFailureReason, string>> = {
  offline: 'Check your connection and try again.',
  rateLimited: 'Too many reports. Wait a minute.',
  dailyLimitReached: FAILURE_MESSAGES.dailyLimitReached,
};

export function describeReportFailure(reason: ChatFailureReason): string {
  return REPORT_FAILURE_MESSAGES[reason] ?? 'The server has a problem. Try again later.';
}
