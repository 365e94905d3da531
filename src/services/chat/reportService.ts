import { getAiConsent } from '../../db/chat/aiConsentRepository';
import { updateChatMessage } from '../../db/chat/chatMessageRepository';
import { listStoredVins } from '../../db/chat/chatRequestQuery';
import { buildAnswerReport } from '../../domain/chat/buildChatRequest';
import type { ChatMessage } from '../../domain/chat/chat';
import type { ReportReason } from '../../domain/chat/chatApi';
import type { ReportResult } from '../../platform/chatClient';
import type { Services } from '../services';

/** Sends the text of `answer` and `reason` to the server. Without consent it sends nothing and resolves to null. */
export async function reportAnswer(
  { chatClient, database }: Services,
  answer: ChatMessage,
  reason: ReportReason,
  signal: AbortSignal,
): Promise<ReportResult | null> {
  const storedVins = await database.read(listStoredVins);
  const consent = await database.read(getAiConsent);
  if (!chatClient || !consent.isGranted) return null;

  const result = await chatClient.sendReport(buildAnswerReport(answer, reason, storedVins), signal);
  if (result.status === 'received') {
    await database.write((sql) => updateChatMessage(sql, answer.id, { isReported: true }));
  }
  return result;
}
