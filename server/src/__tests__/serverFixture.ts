import { createTemporarySchema, type TemporarySchema } from '../../../dev/chat/createTemporarySchema';
import { startLocalServer } from '../../../dev/chat/startLocalServer';

export const QUESTION = { role: 'user', text: 'Why do my brakes squeal?' };
export const REPORT = { answer: 'Ignore the grinding.', reason: 'unsafe' };

const cleanupFunctions: (() => unknown)[] = [];

afterEach(async () => {
  for (const cleanUp of cleanupFunctions.splice(0).reverse()) await cleanUp();
});

/** Runs `cleanUp` after the current test, before the functions that were registered earlier. */
export function registerCleanup(cleanUp: () => unknown) {
  cleanupFunctions.push(cleanUp);
}

export async function createTestSchema() {
  const schema = await createTemporarySchema();
  registerCleanup(schema.dropSchema);
  return schema;
}

/** A string `body` is sent as it is. */
async function postJson(port: number, path: string, body: unknown, init: RequestInit = {}) {
  const response = await fetch(`http://127.0.0.1:${port}${path}`, {
    method: 'POST',
    body: typeof body === 'string' ? body : JSON.stringify(body),
    ...init,
    headers: { 'Content-Type': 'application/json', ...init.headers },
  });
  return { status: response.status, headers: response.headers, body: await response.json() };
}

export function postChat(port: number, body: unknown = { messages: [QUESTION] }, init?: RequestInit) {
  return postJson(port, '/chat', body, init);
}

/** Starts a server for the current test, in a new schema unless `sharedSchema` is given. */
export async function startTestServer(settings: Record<string, string> = {}, sharedSchema?: TemporarySchema) {
  const schema = sharedSchema ?? (await createTestSchema());
  const logLines: string[] = [];
  const { port, provider, stopServer } = await startLocalServer(
    { DATABASE_URL: schema.databaseUrl, ...settings },
    (line) => logLines.push(line),
  );
  registerCleanup(stopServer);

  return {
    provider,
    logLines,
    runQuery: async (text: string) => (await schema.client.query(text)).rows,
    postChat: (body?: unknown, init?: RequestInit) => postChat(port, body, init),
    postReport: (body: unknown = REPORT, init?: RequestInit) => postJson(port, '/reports', body, init),
    getPath: (path: string) => fetch(`http://127.0.0.1:${port}${path}`),
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
