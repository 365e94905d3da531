import { getRequestListener } from '@hono/node-server';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp, type ServerOptions } from './createApp';
import { createDatabase } from './database';
import { deleteExpiredReports } from './reports';
import { deleteExpiredCounters } from './requestLimits';
import { getErrorLogFields } from './requestLogger';

const CLEANUP_INTERVAL_MS = 10 * 60_000;
// Bounds a request's upload and the shutdown. It equals the app's request timeout.
const CONNECTION_TIMEOUT_MS = 20_000;
// Longer than the 60 s for which load balancers commonly reuse an idle connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface RunningServer {
  port: number;
  /** Refuses new connections, waits for the requests in flight, and closes the database pool. */
  stopServer: () => Promise<void>;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { config, logger } = options;
  const database = createDatabase(config.DATABASE_URL, logger);
  const app = createApp(options, database);
  const server = createServer(
    { requestTimeout: CONNECTION_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    getRequestListener(app.fetch),
  );

  async function cleanUpDatabase(): Promise<void> {
    try {
      await deleteExpiredCounters(database);
      await deleteExpiredReports(database);
    } catch (error) {
      logger.error(getErrorLogFields(error), 'Database cleanup failed');
    }
  }

  await once(server.listen(config.PORT, config.HOST), 'listening');
  // As the first query, it also applies the migrations and reports a wrong DATABASE_URL.
  await cleanUpDatabase();
  const cleanupTimer = setInterval(cleanUpDatabase, CLEANUP_INTERVAL_MS);

  async function stopServer(): Promise<void> {
    clearInterval(cleanupTimer);
    // `close` leaves a keep-alive connection open if it becomes idle later.
    const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    const timeoutTimer = setTimeout(() => server.closeAllConnections(), CONNECTION_TIMEOUT_MS);
    await once(server.close(), 'close');
    clearInterval(idleTimer);
    clearTimeout(timeoutTimer);
    await database.close();
  }

  return { port: (server.address() as AddressInfo).port, stopServer };
}
