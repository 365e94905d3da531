import { exportBytes, restoreBytes } from '../../../../testing/archives';
import { createTestServices, seedVehicle, type TestServices } from '../../../../testing/seeds';
import { listChatMessages } from '../../../db/chat/chatMessageRepository';
import type { ChatFailureReason } from '../../../domain/chat/chat';
import { chatRequestSchema } from '../../../domain/chat/chatApi';
import type { ChatResult } from '../../../platform/chatClient';
import { deleteAllData } from '../../backup/deleteAllData';
import { startServices } from '../../startServices';
import { grantConsent, revokeConsent, setVehicleSharing } from '../aiConsentService';
import { deleteChatHistory, retryQuestion, sendQuestion, stopQuestion } from '../chatService';

const REPLY = 'Reply';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
  services.chatClient.replyText = REPLY;
  await seedVehicle(services);
  await grantConsent(services, true);
});

function readMessages() {
  return services.database.read((sql) => listChatMessages(sql, 100));
}

async function readTexts() {
  return (await readMessages()).map(({ text }) => text);
}

function getLastRequestTexts() {
  return services.chatClient.requests.at(-1)?.messages.map(({ text }) => text);
}

async function sendFailingQuestion(text: string, reason: ChatFailureReason = 'offline') {
  services.chatClient.failureReason = reason;
  await sendQuestion(services, text);
  services.chatClient.failureReason = null;
  return (await readMessages()).at(-1)!;
}

/** Sends a question through a client that ignores the abort signal and replies only on `deliverReply`. */
function startRequest() {
  return new Promise<{ signal: AbortSignal; deliverReply: () => Promise<unknown> }>((resolveStart) => {
    jest.spyOn(services.chatClient, 'sendRequest').mockImplementationOnce(
      (_, signal) =>
        new Promise<ChatResult>((resolveRequest) => {
          function deliverReply() {
            resolveRequest({ status: 'replied', text: REPLY });
            return completion;
          }
          resolveStart({ signal, deliverReply });
        }),
    );
    const completion = sendQuestion(services, 'Question');
  });
}

it('stores the trimmed question and its reply', async () => {
  await sendQuestion(services, ' Question\n');

  expect(await readMessages()).toMatchObject([
    { role: 'user', text: 'Question', status: 'sent' },
    { role: 'assistant', text: REPLY, status: 'sent' },
  ]);
});

it.each([' \n', 'a'.repeat(2001)])('stores no blank or overlong question (case %#)', async (text) => {
  await expect(sendQuestion(services, text)).rejects.toThrow();

  expect(await readMessages()).toEqual([]);
});

it('sends once for a double tap on Send', async () => {
  await Promise.all([sendQuestion(services, 'Question'), sendQuestion(services, 'Question')]);

  expect(await readTexts()).toEqual(['Question', REPLY]);
});

it('does not retry a question that has its reply', async () => {
  const question = await sendFailingQuestion('Question');
  await retryQuestion(services, question);

  await retryQuestion(services, question);

  expect(services.chatClient.requests).toHaveLength(2);
});

describe('Retry of an earlier question', () => {
  beforeEach(async () => {
    await sendQuestion(services, 'First');
    const question = await sendFailingQuestion('Second');
    await sendQuestion(services, 'Third');
    await retryQuestion(services, question);
  });

  it('ends the context at that question', () => {
    expect(getLastRequestTexts()).toEqual(['First', REPLY, 'Second']);
  });

  it('places the reply below that question', async () => {
    expect(await readTexts()).toEqual(['First', REPLY, 'Second', REPLY, 'Third', REPLY]);
  });
});

it('stores a question as it is sent, without its VIN', async () => {
  await seedVehicle(services, { vin: '1HGCM82633A004352' });

  await sendQuestion(services, 'Is 1HGCM8263A004352 a Civic?');

  expect(getLastRequestTexts()).toEqual(['Is [VIN] a Civic?']);
  expect(await readTexts()).toEqual(['Is [VIN] a Civic?', REPLY]);
});

it('sends only the new question after one was stopped', async () => {
  await startRequest();
  await stopQuestion(services);

  await sendQuestion(services, 'Another');

  expect(getLastRequestTexts()).toEqual(['Another']);
});

it.each(['refused', 'offline'] as const)(
  'keeps a question that failed as %s out of later requests',
  async (reason) => {
    await sendFailingQuestion('Failed', reason);

    await sendQuestion(services, 'Question');

    expect(getLastRequestTexts()).toEqual(['Question']);
  },
);

it('sends neither a new question nor a retry after consent is revoked', async () => {
  const question = await sendFailingQuestion('First');
  await revokeConsent(services);

  await sendQuestion(services, 'Second');
  await retryQuestion(services, question);

  expect(services.chatClient.requests).toHaveLength(1);
});

it('retries a question from before a withdrawal without its old context', async () => {
  await sendQuestion(services, 'First');
  const question = await sendFailingQuestion('Second');
  await setVehicleSharing(services, false);

  await retryQuestion(services, question);

  expect(services.chatClient.requests.at(-1)).toEqual({ messages: [{ role: 'user', text: 'Second' }] });
});

it('sends nothing when consent is revoked between storing a question and building its request', async () => {
  await Promise.all([sendQuestion(services, 'Question'), revokeConsent(services)]);

  expect(await readMessages()).toMatchObject([{ status: 'failed' }]);
  expect(services.chatClient.requests).toEqual([]);
});

it.each<[string, () => Promise<unknown>]>([
  ['revoking consent', () => revokeConsent(services)],
  ['turning vehicle sharing off', () => setVehicleSharing(services, false)],
  ['Stop', () => stopQuestion(services)],
  ['deleting the history', () => deleteChatHistory(services)],
  ['deleting all data', () => deleteAllData(services)],
  [
    'restoring an export that has the pending question',
    async () => restoreBytes(services, await exportBytes(services)),
  ],
])('aborts the request in flight and stores no late reply after %s', async (_, cancelRequest) => {
  const { signal, deliverReply } = await startRequest();

  await cancelRequest();
  await deliverReply();

  expect(signal.aborted).toBe(true);
  expect(await readTexts()).not.toContain(REPLY);
});

it('keeps the request in flight during an unrelated write', async () => {
  const { deliverReply } = await startRequest();

  await seedVehicle(services, { nickname: 'Weekend' });
  await deliverReply();

  expect(await readTexts()).toEqual(['Question', REPLY]);
});

it('fails a question that a restart left pending', async () => {
  await startRequest();

  await startServices(services);

  expect(await readMessages()).toMatchObject([{ status: 'failed', failureReason: null }]);
});

it('fails the question when its reply cannot be stored', async () => {
  const { deliverReply } = await startRequest();
  services.sqlFaults.failWhen((statement) => statement.startsWith('INSERT'));

  await expect(deliverReply()).rejects.toThrow('Injected failure');

  expect(await readMessages()).toMatchObject([{ status: 'failed' }]);
});

it('purges deleted content after deleting the history', async () => {
  await sendQuestion(services, 'Question');
  let textsAtPurge;
  jest.spyOn(services.database, 'purgeDeletedContent').mockImplementation(async () => {
    textsAtPurge = await readTexts();
  });

  await deleteChatHistory(services);

  expect(textsAtPurge).toEqual([]);
});

it('keeps working through 30 turns with long replies and failed sends', async () => {
  const longReply = 'Check the pads 🚗.'.repeat(300);
  services.chatClient.replyText = longReply;

  for (let turn = 1; turn <= 30; turn += 1) {
    if (turn % 4 === 0) await sendFailingQuestion(`Abandoned ${turn}`);
    if (turn % 3 === 0) await retryQuestion(services, await sendFailingQuestion(`Question ${turn}`));
    else await sendQuestion(services, `Question ${turn}`);
    expect(getLastRequestTexts()?.at(-1)).toBe(`Question ${turn}`);
  }

  expect(
    services.chatClient.requests.filter((request) => chatRequestSchema.safeParse(request).error),
  ).toEqual([]);
  expect((await readTexts()).filter((text) => text === longReply)).toHaveLength(30);
});
