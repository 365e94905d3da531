import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import path from 'node:path';
import { pipeline } from 'node:stream';
import type { TemporarySchema } from '../../../dev/chat/createTemporarySchema';
import { createTestSchema, registerCleanup, startTestServer } from './serverFixture';

/** Starts a TCP proxy to the test database that can drop all connections, as an outage does. */
async function startDatabaseProxy({ client: { host, port }, databaseUrl }: TemporarySchema) {
  const sockets: Socket[] = [];
  let isAvailable = true;
  const proxy = createServer((socket) => {
    if (!isAvailable) return socket.destroy();
    sockets.push(socket);
    const upstream = host.startsWith('/') ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host);
    pipeline(socket, upstream, socket, () => undefined);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  registerCleanup(() => proxy.close());

  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', String((proxy.address() as AddressInfo).port));
  return {
    databaseUrl: url.href,
    startOutage: () => {
      isAvailable = false;
      sockets.forEach((socket) => socket.destroy());
    },
    endOutage: () => {
      isAvailable = true;
    },
  };
}

describe.each(['before', 'after'])('an outage that begins %s the server starts', (timing) => {
  async function startServerInOutage() {
    const schema = await createTestSchema();
    const { databaseUrl, startOutage, endOutage } = await startDatabaseProxy(schema);
    if (timing === 'before') startOutage();
    const server = await startTestServer({ DATABASE_URL: databaseUrl }, schema);
    if (timing === 'after') startOutage();
    return { server, endOutage };
  }

  it('gives 503 and no model call', async () => {
    const { server } = await startServerInOutage();

    const response = await server.postChat();

    expect(response).toMatchObject({ status: 503, body: { error: { code: 'database_unavailable' } } });
    expect(server.provider.requests).toEqual([]);
  });

  it('fails the health check until it ends', async () => {
    const { server, endOutage } = await startServerInOutage();
    expect((await server.getPath('/health')).status).toBe(503);

    endOutage();

    expect(await (await server.getPath('/health')).json()).toEqual({ status: 'ok' });
  });

  it('needs no restart', async () => {
    const { server, endOutage } = await startServerInOutage();
    await server.postChat();

    endOutage();

    expect((await server.postChat()).status).toBe(200);
  });
});

it('applies each migration once when instances start together', async () => {
  const schema = await createTestSchema();

  const servers = await Promise.all([1, 2, 3].map(() => startTestServer({}, schema)));

  expect(servers.flatMap(({ logLines }) => logLines)).toEqual([]);
  expect(await servers[0].runQuery('SELECT * FROM applied_migrations')).toEqual([
    { file_name: '001_request_counters.sql' },
    { file_name: '002_reports.sql' },
  ]);
});

describe('an upgrade from the first migration', () => {
  const PREVIOUS_RELEASE_QUERY = "SELECT limit_name FROM admit_request('client', 10, 10, 1)";

  async function startUpgradedServer() {
    const schema = await createTestSchema();
    await schema.client.query(`
      ${await readFile(path.join(__dirname, '../../migrations/001_request_counters.sql'), 'utf8')}
      CREATE TABLE applied_migrations (file_name text PRIMARY KEY);
      INSERT INTO applied_migrations VALUES ('001_request_counters.sql');
      ${PREVIOUS_RELEASE_QUERY};
    `);
    return startTestServer({ GLOBAL_REQUESTS_PER_DAY: '1' }, schema);
  }

  it('keeps the counts of the day', async () => {
    const server = await startUpgradedServer();

    expect((await server.postChat()).body).toMatchObject({ error: { code: 'quota_exhausted' } });
  });

  it('still answers the query of an instance that is not upgraded yet', async () => {
    const server = await startUpgradedServer();

    expect(await server.runQuery(PREVIOUS_RELEASE_QUERY)).toEqual([{ limit_name: 'globalDay' }]);
  });
});
