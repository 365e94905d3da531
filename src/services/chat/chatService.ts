import { getAiConsent } from '../../db/chat/aiConsentRepository';
import {
  deleteChatMessages,
  failPendingMessages,
  findPendingMessageId,
  getNextQuestionPosition,
  insertChatMessage,
  markFailedMessagePending,
  updateChatMessage,
} from '../../db/chat/chatMessageRepository';
import { listStoredVins, loadChatRequestSources } from '../../db/chat/chatRequestQuery';
import type { SqlReader, SqlWriter } from '../../db/database';
import { buildChatRequest } from '../../domain/chat/buildChatRequest';
import type { ChatMessage } from '../../domain/chat/chat';
import { messageTextSchema } from '../../domain/chat/chatApi';
import { redactVins } from '../../domain/chat/redactVins';
import type { ChatResult } from '../../platform/chatClient';
import type { Services } from '../services';

function createMessage(
  { clock, generateId }: Services,
  content: Pick<ChatMessage, 'position' | 'role' | 'text' | 'status'>,
): ChatMessage {
  return {
    ...content,
    id: generateId(),
    failureReason: null,
    isExcludedFromContext: false,
    isReported: false,
    createdAt: clock.getNow().toISOString(),
  };
}

async function canStartRequest(sql: SqlReader): Promise<boolean> {
  return (await getAiConsent(sql)).isGranted && (await findPendingMessageId(sql)) === null;
}

async function isAwaitingReply(sql: SqlReader, question: ChatMessage): Promise<boolean> {
  return (await getAiConsent(sql)).isGranted && (await findPendingMessageId(sql)) === question.id;
}

async function storeResult(
  services: Services,
  sql: SqlWriter,
  question: ChatMessage,
  result: ChatResult,
): Promise<void> {
  if (result.status === 'failed') {
    return updateChatMessage(sql, question.id, { status: 'failed', failureReason: result.reason });
  }
  const position = question.position + 1;
  await updateChatMessage(sql, question.id, { status: 'sent' });
  await insertChatMessage(
    sql,
    createMessage(services, { position, role: 'assistant', text: result.text, status: 'sent' }),
  );
}

/**
 * Sends the pending `question` and stores the result. Any write that removes consent or the question's pending
 * status aborts the request and discards its result: revoking, Stop, a restore and each kind of deletion.
 */
async function requestReply(services: Services, question: ChatMessage): Promise<ChatResult | null> {
  const { chatClient, database, system } = services;
  const abortController = new AbortController();

  async function abortIfCancelled(): Promise<void> {
    if (!(await database.read((sql) => isAwaitingReply(sql, question)))) abortController.abort();
  }

  const unsubscribe = database.subscribeToWrites(() => abortIfCancelled().catch(system.logError));
  try {
    if (!chatClient) throw new Error('chatClient is null: the build names no chat server');
    const sources = await database.read(async (sql) =>
      (await isAwaitingReply(sql, question)) ? loadChatRequestSources(sql, question) : null,
    );
    if (!sources) return null;

    const result = await chatClient.sendRequest(buildChatRequest(sources), abortController.signal);
    return await database.write(async (sql) => {
      if (abortController.signal.aborted || !(await isAwaitingReply(sql, question))) return null;
      await storeResult(services, sql, question, result);
      return result;
    });
  } catch (error) {
    await database.write(failPendingMessages).catch(system.logError);
    throw error;
  } finally {
    unsubscribe();
  }
}

/**
 * Stores `input` as a question, calls `onStored`, and sends it. Resolves to null without consent, while another
 * question is pending, and when the request is cancelled.
 */
export async function sendQuestion(
  services: Services,
  input: string,
  onStored?: () => void,
): Promise<ChatResult | null> {
  const typedText = messageTextSchema.parse(input);
  const question = await services.database.write(async (sql) => {
    if (!(await canStartRequest(sql))) return null;
    // The stored text is redacted, so that the bubble shows exactly what is sent.
    const text = redactVins(typedText, await listStoredVins(sql));
    const position = await getNextQuestionPosition(sql);
    const message = createMessage(services, { position, role: 'user', text, status: 'pending' });
    await insertChatMessage(sql, message);
    return message;
  });
  if (!question) return null;
  onStored?.();
  return requestReply(services, question);
}

/** Sends the failed `question` again, under the current consent and with the messages that precede it. */
export async function retryQuestion(services: Services, question: ChatMessage): Promise<ChatResult | null> {
  const isAllowed = await services.database.write(async (sql) => {
    if (!(await canStartRequest(sql))) return false;
    await markFailedMessagePending(sql, question.id);
    return true;
  });
  return isAllowed ? requestReply(services, question) : null;
}

export async function deleteChatHistory({ database }: Services): Promise<void> {
  await database.write(deleteChatMessages);
  await database.purgeDeletedContent();
}

/** Marks the pending question as failed, which aborts its request. */
export function stopQuestion({ database }: Services): Promise<void> {
  return database.write(failPendingMessages);
}
