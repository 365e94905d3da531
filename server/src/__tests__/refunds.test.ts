import type { ServerResponse } from 'node:http';
import { sendCompletion, sendJson } from '../../../dev/chat/FakeModelProvider';
import { startTestServer, type TestServer } from './serverFixture';

type ResponseSender = (response: ServerResponse) => void;

const sendServerError: ResponseSender = (response) => sendJson(response, 500, {});

/** Returns the client's daily count and the global count. */
async function readDailyCounts(server: TestServer) {
  const rows = await server.runQuery(
    "SELECT request_count FROM request_counters WHERE key NOT LIKE 'chat:minute:%' ORDER BY key",
  );
  return rows.map((row) => row.request_count);
}

it.each<[string, ResponseSender]>([
  ['a server error', sendServerError],
  ['a rejected key', (response) => sendJson(response, 401, {})],
  ['a rate limit', (response) => sendJson(response, 429, {})],
  [
    'an account without credit',
    (response) => sendJson(response, 429, { error: { type: 'insufficient_quota' } }),
  ],
  ['a filtered prompt', (response) => sendJson(response, 400, { error: { code: 'content_filter' } })],
  ['an error with status 200', (response) => sendJson(response, 200, { error: { code: 502 } })],
  ['a dropped connection', (response) => response.destroy()],
])('does not count %s against the daily limits', async (_, sendResponse) => {
  const server = await startTestServer();
  server.provider.sendResponse = sendResponse;

  await server.postChat();

  expect(await readDailyCounts(server)).toEqual([0, 0]);
});

it.each<[string, ResponseSender]>([
  ['a refusal by the model', (response) => sendCompletion(response, { refusal: 'No.' })],
  ['an empty reply', (response) => sendCompletion(response, {}, 'length')],
  ['a timeout', () => undefined],
])('counts %s, for which the provider can charge', async (_, sendResponse) => {
  const server = await startTestServer({ REQUEST_DEADLINE_MS: '500' });
  server.provider.sendResponse = sendResponse;

  await server.postChat();

  expect(await readDailyCounts(server)).toEqual([1, 1]);
});

it('answers after more provider errors than the daily quota', async () => {
  const server = await startTestServer({ GLOBAL_REQUESTS_PER_DAY: '2' });
  server.provider.sendResponse = sendServerError;
  for (let index = 0; index < 3; index += 1) await server.postChat();

  server.provider.sendResponse = (response) => sendCompletion(response, { content: 'Surface rust.' });

  expect((await server.postChat()).body).toEqual({ text: 'Surface rust.' });
});

it('counts a rejected call against the limit for one minute', async () => {
  const server = await startTestServer({ CLIENT_REQUESTS_PER_MINUTE: '1' });
  server.provider.sendResponse = sendServerError;
  await server.postChat();

  expect((await server.postChat()).body).toMatchObject({ error: { code: 'rate_limited' } });
});

it('refunds each of 50 concurrent rejected calls exactly once', async () => {
  const server = await startTestServer({ CLIENT_REQUESTS_PER_MINUTE: '100' });
  await server.postChat();
  server.provider.sendResponse = sendServerError;

  await Promise.all(Array.from({ length: 50 }, () => server.postChat()));

  expect(await readDailyCounts(server)).toEqual([1, 1]);
});

it('does not subtract a call from the counters of the next day', async () => {
  const server = await startTestServer();
  const chatResponse = server.postChat();
  const providerResponse = await server.provider.interceptNextResponse();
  await server.runQuery("UPDATE request_counters SET expires_at = expires_at + interval '24 hours'");

  sendServerError(providerResponse);
  await chatResponse;

  expect(await readDailyCounts(server)).toEqual([1, 1]);
});
