import { cors } from 'hono/cors';
import { pino } from 'pino';
import { parseConfig } from '../../server/src/config';
import { startServer, type RunningServer } from '../../server/src/startServer';
import { FakeModelProvider } from './FakeModelProvider';

export const LOCAL_SERVER_SETTINGS = {
  HOST: '127.0.0.1',
  PORT: '0',
  MODEL_API_KEY: 'fake-model-api-key',
  MODEL_NAME: 'fake-model',
  CLIENT_HASH_KEY: 'client-hash-key-for-development-only',
};

export interface LocalServer extends RunningServer {
  provider: FakeModelProvider;
}

/** Starts the real server with the fake provider. `settings` are environment variables, DATABASE_URL included. */
export async function startLocalServer(
  settings: Record<string, string>,
  writeLogLine: (line: string) => void,
): Promise<LocalServer> {
  const provider = new FakeModelProvider();
  await provider.startListening();
  const { port, stopServer } = await startServer({
    config: parseConfig({ ...LOCAL_SERVER_SETTINGS, ...settings, MODEL_BASE_URL: provider.baseUrl }),
    logger: pino({}, { write: writeLogLine }),
    // The browser preview is served from another origin. A phone needs no CORS.
    middleware: [cors()],
  });

  return {
    port,
    provider,
    stopServer: async () => {
      await stopServer();
      provider.stopListening();
    },
  };
}
