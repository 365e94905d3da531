import { createTestSchema, startTestServer, type TestServer } from './serverFixture';

const HIGH_LIMITS = {
  TRUSTED_PROXY_COUNT: '1',
  CLIENT_REQUESTS_PER_MINUTE: '1000',
  CLIENT_REQUESTS_PER_DAY: '1000',
  GLOBAL_REQUESTS_PER_DAY: '1000',
};

const LIMITS = [
  ['CLIENT_REQUESTS_PER_MINUTE', 'rate_limited', 60],
  ['CLIENT_REQUESTS_PER_DAY', 'daily_limit_reached', 86_400],
  ['GLOBAL_REQUESTS_PER_DAY', 'quota_exhausted', 86_400],
] as const;

/** Sends one request for each of `forwardedAddresses`, in order, and returns the statuses. */
async function postAsClients(server: TestServer, forwardedAddresses: string[]) {
  const statuses = [];
  for (const address of forwardedAddresses) {
    statuses.push((await server.postChat(undefined, { headers: { 'X-Forwarded-For': address } })).status);
  }
  return statuses;
}

describe.each(LIMITS)('%s', (setting, code, windowSeconds) => {
  it('rejects the request after the limit, with Retry-After', async () => {
    const server = await startTestServer({ [setting]: '1' });
    await server.postChat();

    const response = await server.postChat();

    expect(response).toMatchObject({ status: 429, body: { error: { code } } });
    expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
    expect(Number(response.headers.get('Retry-After'))).toBeLessThanOrEqual(windowSeconds);
  });

  it('starts a new window after the counter expires', async () => {
    const server = await startTestServer({ [setting]: '1' });
    await server.postChat();

    await server.runQuery('UPDATE request_counters SET expires_at = now()');

    expect([(await server.postChat()).status, (await server.postChat()).status]).toEqual([200, 429]);
  });

  it('admits exactly the limit when two instances receive 200 concurrent requests', async () => {
    const schema = await createTestSchema();
    const settings = { ...HIGH_LIMITS, [setting]: '50' };
    const servers = await Promise.all([startTestServer(settings, schema), startTestServer(settings, schema)]);

    const statuses = await Promise.all(
      Array.from({ length: 200 }, (_, index) =>
        postAsClients(servers[index % 2], [`203.0.113.${code === 'quota_exhausted' ? index : 1}`]),
      ),
    );

    expect(statuses.flat().sort()).toEqual([...Array(50).fill(200), ...Array(150).fill(429)]);
    expect(servers.flatMap(({ provider }) => provider.requests)).toHaveLength(50);
  });
});

it('spends no global quota on the rejected requests of a limited client', async () => {
  const server = await startTestServer({
    ...HIGH_LIMITS,
    CLIENT_REQUESTS_PER_MINUTE: '1',
    GLOBAL_REQUESTS_PER_DAY: '2',
  });

  const statuses = await postAsClients(server, ['203.0.113.1', '203.0.113.1', '203.0.113.1', '203.0.113.2']);

  expect(statuses).toEqual([200, 429, 429, 200]);
});

it('ignores X-Forwarded-For by default', async () => {
  const server = await startTestServer({ CLIENT_REQUESTS_PER_MINUTE: '1' });

  expect(await postAsClients(server, ['203.0.113.1', '203.0.113.2'])).toEqual([200, 429]);
});

it('does not count an invalid request', async () => {
  const server = await startTestServer();

  await server.postChat({ messages: [] });

  expect(await server.runQuery('SELECT * FROM request_counters')).toEqual([]);
});

it('deletes expired counters and keeps the others', async () => {
  const schema = await createTestSchema();
  const server = await startTestServer({}, schema);
  await server.postChat();
  await server.runQuery("UPDATE request_counters SET expires_at = now() WHERE key <> 'chat:global'");

  await startTestServer({}, schema);

  expect(await server.runQuery('SELECT key FROM request_counters')).toEqual([{ key: 'chat:global' }]);
});
