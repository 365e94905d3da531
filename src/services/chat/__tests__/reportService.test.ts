import { createTestServices, seedVehicle, type TestServices } from '../../../../testing/seeds';
import { listChatMessages } from '../../../db/chat/chatMessageRepository';
import { grantConsent, revokeConsent } from '../aiConsentService';
import { sendQuestion } from '../chatService';
import { reportAnswer } from '../reportService';

const VIN = '1HGCM82633A004352';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
  await seedVehicle(services, { vin: VIN });
  await grantConsent(services, true);
});

async function receiveAnswer(text = 'Use 0W-20.') {
  services.chatClient.replyText = text;
  await sendQuestion(services, 'Which oil?');
}

async function readAnswer() {
  const [answer] = await services.database.read((sql) => listChatMessages(sql, 1));
  return answer;
}

async function sendReport() {
  return reportAnswer(services, await readAnswer(), 'incorrect', new AbortController().signal);
}

it('sends only the answer and the reason', async () => {
  await receiveAnswer();

  await sendReport();

  expect(services.chatClient.reports).toStrictEqual([{ answer: 'Use 0W-20.', reason: 'incorrect' }]);
});

it('sends nothing after consent is revoked', async () => {
  await receiveAnswer();
  await revokeConsent(services);

  await sendReport();

  expect(services.chatClient.reports).toEqual([]);
});

it('removes a VIN from the answer', async () => {
  await receiveAnswer(`${VIN} is an Accord.`);

  await sendReport();

  expect(services.chatClient.reports[0].answer).toBe('[VIN] is an Accord.');
});

it('shortens an answer to the 8,000 characters that the server accepts', async () => {
  await receiveAnswer('🚗'.repeat(8001));

  await sendReport();

  expect(services.chatClient.reports[0].answer).toBe('🚗'.repeat(8000));
});

it('does not mark the answer as reported when sending fails', async () => {
  await receiveAnswer();
  services.chatClient.failureReason = 'offline';

  await sendReport();

  expect((await readAnswer()).isReported).toBe(false);
});
