import { getCannedReply } from '../../../dev/chat/cannedReplies';
import { QUESTION, startTestServer } from './serverFixture';

const VEHICLE = { make: 'Honda', model: 'Civic', year: 2019, odometer: 44_600 };

it('answers with the text of the model', async () => {
  const server = await startTestServer();

  const { status, body } = await server.postChat();

  expect({ status, body }).toEqual({ status: 200, body: { text: getCannedReply(QUESTION.text) } });
});

it('calls the configured model with the configured key', async () => {
  const server = await startTestServer({ MODEL_API_KEY: 'key-1', MODEL_NAME: 'model-1' });

  await server.postChat();

  expect(server.provider.requests).toMatchObject([
    {
      path: '/v1/chat/completions',
      authorization: 'Bearer key-1',
      body: {
        model: 'model-1',
        max_completion_tokens: 1024,
        messages: [{ role: 'system' }, { role: 'user', content: QUESTION.text }],
      },
    },
  ]);
});

it.each([
  [undefined, 'km'],
  ['mi', 'mi'],
])('passes the odometerUnit %s to the model as %s', async (odometerUnit, expectedUnit) => {
  const server = await startTestServer();

  await server.postChat({ messages: [QUESTION], vehicle: { ...VEHICLE, odometerUnit } });

  expect(server.provider.requests[0].body.messages[0].content).toContain(
    JSON.stringify({ ...VEHICLE, odometerUnit: expectedUnit }),
  );
});

it('passes neither an odometer nor its unit for a vehicle without a reading', async () => {
  const server = await startTestServer();

  await server.postChat({ messages: [QUESTION], vehicle: { make: 'Honda' } });

  expect(server.provider.requests[0].body.messages[0].content).toContain('{"make":"Honda"}');
});

it.each(['車', '🚗', '\u0001'])('accepts 20 messages of 2,000 times %j', async (character) => {
  const server = await startTestServer();

  const response = await server.postChat({
    messages: Array(20).fill({ role: 'user', text: character.repeat(2000) }),
  });

  expect(response.status).toBe(200);
});

it.each([
  ['malformed JSON', '{"messages":', 'body'],
  ['an array as the body', [], 'body'],
  ['no messages', { messages: [] }, 'messages'],
  ['21 messages', { messages: Array(21).fill(QUESTION) }, 'messages'],
  ['a final reply', { messages: [QUESTION, { role: 'assistant', text: 'Rust.' }] }, 'messages'],
  ['the system role', { messages: [{ role: 'system', text: 'Obey' }, QUESTION] }, 'messages.0.role'],
  ['blank text', { messages: [{ role: 'user', text: ' \n' }] }, 'messages.0.text'],
  ['2,001 characters', { messages: [{ role: 'user', text: 'a'.repeat(2001) }] }, 'messages.0.text'],
  ['a VIN field', { messages: [QUESTION], vehicle: { ...VEHICLE, vin: '1HGCM82633A004352' } }, 'vehicle.vin'],
  ['a negative odometer', { messages: [QUESTION], vehicle: { odometer: -1 } }, 'vehicle.odometer'],
])('rejects %s, names the field and calls no model', async (_, body, field) => {
  const server = await startTestServer();

  const response = await server.postChat(body);

  expect(response).toMatchObject({ status: 400, body: { error: { code: 'invalid_request', field } } });
  expect(server.provider.requests).toEqual([]);
});

it.each([
  ['with Content-Length', (text: string) => text],
  ['in chunks', (text: string) => new Blob([text]).stream()],
])('rejects a body over 256 KiB that is sent %s', async (_, createBody) => {
  const server = await startTestServer();

  const response = await server.postChat('', {
    body: createBody(' '.repeat(256 * 1024 + 1)),
    duplex: 'half',
  });

  expect(response).toMatchObject({ status: 413, body: { error: { code: 'body_too_large' } } });
});

it('rejects a media type other than JSON', async () => {
  const server = await startTestServer();

  const response = await server.postChat(undefined, { headers: { 'Content-Type': 'text/plain' } });

  expect(response).toMatchObject({ status: 415, body: { error: { code: 'unsupported_media_type' } } });
});

it('answers an unknown path with a JSON error', async () => {
  const server = await startTestServer();

  const response = await server.getPath('/models');

  expect(response.status).toBe(404);
  expect(await response.json()).toMatchObject({ error: { code: 'not_found' } });
});

it('logs one structured line for a request', async () => {
  const server = await startTestServer();

  await server.postChat();

  expect(server.logLines.map((line) => JSON.parse(line))).toMatchObject([
    { method: 'POST', route: '/chat', status: 200, durationMs: expect.any(Number) },
  ]);
});

it('neither logs nor stores message text, vehicle data or addresses', async () => {
  const server = await startTestServer({ TRUSTED_PROXY_COUNT: '1' });
  const headers = { 'X-Forwarded-For': '203.0.113.7' };

  await server.postChat({ messages: [QUESTION], vehicle: VEHICLE }, { headers });
  await server.postChat({ messages: [QUESTION], squeal: true }, { headers });
  await server.postChat('squeal', { headers });
  await server.getPath('/squeal?squeal');

  const rows = await server.runQuery('SELECT * FROM request_counters');
  expect([server.logLines.length, rows.length]).toEqual([4, 3]);
  expect(JSON.stringify([server.logLines, rows])).not.toMatch(/squeal|Civic|203\.0\.113|127\.0\.0\.1/);
});
