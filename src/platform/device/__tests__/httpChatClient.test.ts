import type { ChatRequest } from '../../../domain/chat/chatApi';
import { createHttpChatClient } from '../httpChatClient';

const REQUEST: ChatRequest = { messages: [{ role: 'user', text: 'Which oil?' }] };

const fetchMock = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.fetch = fetchMock.mockReset();
});

function sendRequest(signal = new AbortController().signal) {
  return createHttpChatClient('https://chat.example/api/', 'Example AI').sendRequest(REQUEST, signal);
}

function mockResponse(status: number, body: string) {
  fetchMock.mockResolvedValue({ status, json: async () => JSON.parse(body) });
}

/** As Expo's fetch does, it rejects an aborted request with an error that is not named AbortError. */
function mockUnansweredRequest() {
  fetchMock.mockImplementation(
    (_, { signal }) =>
      new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Error('fetch failed')))),
  );
}

it('posts the request as JSON, without cookies or redirects', async () => {
  mockResponse(200, '{"text":"0W-20"}');

  expect(await sendRequest()).toEqual({ status: 'replied', text: '0W-20' });
  expect(fetchMock.mock.calls).toMatchObject([
    [
      'https://chat.example/api/chat',
      { method: 'POST', body: JSON.stringify(REQUEST), credentials: 'omit', redirect: 'error' },
    ],
  ]);
});

it.each([
  [429, 'rate_limited', 'rateLimited'],
  [429, 'quota_exhausted', 'dailyLimitReached'],
  [422, 'model_refused', 'refused'],
  [504, 'model_timeout', 'timeout'],
  [503, 'model_quota_exhausted', 'serverError'],
  [503, 'database_unavailable', 'serverError'],
  [500, 'code_of_a_later_server', 'serverError'],
])('maps status %i with %s to %s', async (status, code, reason) => {
  mockResponse(status, JSON.stringify({ error: { code, message: '' } }));

  expect(await sendRequest()).toEqual({ status: 'failed', reason });
});

it.each([
  [200, '<html>Sign in to Wi-Fi</html>'],
  [200, '{"text":" "}'],
  [202, '{"text":"0W-20"}'],
])('fails on status %i with the body %s', async (status, body) => {
  mockResponse(status, body);

  expect(await sendRequest()).toEqual({ status: 'failed', reason: 'serverError' });
});

it('reports a network failure as offline', async () => {
  fetchMock.mockRejectedValue(new Error('fetch failed'));

  expect(await sendRequest()).toEqual({ status: 'failed', reason: 'offline' });
});

it('times out after exactly 20 seconds', async () => {
  mockUnansweredRequest();
  const result = sendRequest();

  jest.advanceTimersByTime(19_999);
  expect(fetchMock.mock.calls[0][1].signal.aborted).toBe(false);
  jest.advanceTimersByTime(1);

  expect(await result).toEqual({ status: 'failed', reason: 'timeout' });
});

it('ends the request when the caller aborts', async () => {
  mockUnansweredRequest();
  const abortController = new AbortController();
  const result = sendRequest(abortController.signal);

  abortController.abort();

  expect(await result).toMatchObject({ status: 'failed' });
});

describe('a report', () => {
  const REPORT = { answer: 'Use water.', reason: 'unsafe' } as const;

  function sendReport() {
    return createHttpChatClient('https://chat.example', 'Example AI').sendReport(
      REPORT,
      new AbortController().signal,
    );
  }

  it('is posted to /reports', async () => {
    mockResponse(200, '{"status":"received"}');

    await sendReport();

    expect(fetchMock.mock.calls).toMatchObject([
      ['https://chat.example/reports', { body: JSON.stringify(REPORT) }],
    ]);
  });

  it.each([
    [200, '{"status":"received"}', { status: 'received' }],
    [200, '<html>Sign in to Wi-Fi</html>', { status: 'failed', reason: 'serverError' }],
    [429, '{"error":{"code":"rate_limited","message":""}}', { status: 'failed', reason: 'rateLimited' }],
  ])('with status %i and the body %s resolves to %j', async (status, body, expectedResult) => {
    mockResponse(status, body);

    expect(await sendReport()).toEqual(expectedResult);
  });
});
