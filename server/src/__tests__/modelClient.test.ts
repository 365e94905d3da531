import { once } from 'node:events';
import type { ServerResponse } from 'node:http';
import { collectGarbage } from '../../../dev/chat/collectGarbage';
import { sendCompletion, sendJson } from '../../../dev/chat/FakeModelProvider';
import { LOCAL_SERVER_SETTINGS } from '../../../dev/chat/startLocalServer';
import { QUESTION, startTestServer } from './serverFixture';

function createErrorSender(status: number, code = 'error') {
  const message = `Key ${LOCAL_SERVER_SETTINGS.MODEL_API_KEY} cannot answer "${QUESTION.text}"`;
  return (response: ServerResponse) => sendJson(response, status, { error: { code, message } });
}

it.each<[string, (response: ServerResponse) => void, number, string]>([
  ['a rejected key', createErrorSender(401), 502, 'model_failed'],
  ['a server error', createErrorSender(500), 502, 'model_failed'],
  ['a rate limit', createErrorSender(429), 503, 'model_rate_limited'],
  ['an account without credit', createErrorSender(429, 'insufficient_quota'), 503, 'model_quota_exhausted'],
  ['a filtered prompt', createErrorSender(400, 'content_filter'), 422, 'model_refused'],
  ['a refusal', (response) => sendCompletion(response, { refusal: 'No.' }), 422, 'model_refused'],
  ['a filtered reply', (response) => sendCompletion(response, {}, 'content_filter'), 422, 'model_refused'],
  ['null content', (response) => sendCompletion(response, {}), 502, 'model_reply_empty'],
  ['blank content', (response) => sendCompletion(response, { content: ' \n' }), 502, 'model_reply_empty'],
  ['no choices', (response) => sendJson(response, 200, { choices: [] }), 502, 'model_failed'],
  ['an HTML page', (response) => response.end('<html></html>'), 502, 'model_failed'],
  ['a dropped connection', (response) => response.destroy(), 502, 'model_failed'],
])('reports %s without retrying', async (_, sendResponse, status, code) => {
  const server = await startTestServer();
  server.provider.sendResponse = sendResponse;

  const response = await server.postChat();

  expect(response).toMatchObject({ status, body: { error: { code } } });
  expect(server.provider.requests).toHaveLength(1);
});

it('keeps a provider error that quotes the key out of the response and the log', async () => {
  const server = await startTestServer();
  server.provider.sendResponse = createErrorSender(401);

  const { body } = await server.postChat();

  expect(JSON.parse(server.logLines[0])).toMatchObject({ errorCode: 'model_failed', detail: 'HTTP 401' });
  expect(JSON.stringify([body, server.logLines])).not.toContain(LOCAL_SERVER_SETTINGS.MODEL_API_KEY);
});

it('marks a reply that reached the token limit', async () => {
  const server = await startTestServer();
  server.provider.sendResponse = (response) => sendCompletion(response, { content: 'Check the ' }, 'length');

  expect((await server.postChat()).body).toEqual({ text: 'Check the…' });
});

it.each<[string, (response: ServerResponse) => void]>([
  ['before the headers', () => undefined],
  [
    'within the body',
    (response) => response.writeHead(200, { 'Content-Type': 'application/json' }).write('{'),
  ],
])('answers 504 at the deadline when the provider stalls %s', async (_, sendResponse) => {
  const server = await startTestServer({ REQUEST_DEADLINE_MS: '200' });
  server.provider.sendResponse = sendResponse;

  expect(await server.postChat()).toMatchObject({ status: 504, body: { error: { code: 'model_timeout' } } });
});

it('aborts the model request when the client disconnects', async () => {
  const server = await startTestServer();
  const abortController = new AbortController();
  const chatRequest = server.postChat(undefined, { signal: abortController.signal });
  const providerResponse = await server.provider.interceptNextResponse();

  abortController.abort();
  await Promise.all([once(providerResponse, 'close'), expect(chatRequest).rejects.toThrow()]);

  expect(JSON.parse(server.logLines[0])).toMatchObject({ errorCode: 'client_disconnected' });
});

it('sends the token limit only under the configured parameter name', async () => {
  const server = await startTestServer({ MODEL_TOKEN_LIMIT_PARAMETER: 'max_tokens' });

  await server.postChat();

  expect(server.provider.requests[0].body).toEqual({
    model: 'fake-model',
    messages: expect.anything(),
    max_tokens: 1024,
  });
});

it('retains no AbortSignal of a completed request', async () => {
  const server = await startTestServer();
  const addListenerSpy = jest.spyOn(AbortSignal.prototype, 'addEventListener');
  await server.postChat();
  const signalReferences = addListenerSpy.mock.contexts.map((signal) => new WeakRef(signal));
  addListenerSpy.mockRestore();

  // A connection refers to its latest request, so a second request releases the first.
  await server.postChat();
  await collectGarbage();

  expect(signalReferences).not.toEqual([]);
  expect(signalReferences.filter((reference) => reference.deref())).toHaveLength(0);
});
