import { once } from 'node:events';
import { FakeModelProvider, sendCompletion } from '../../../dev/chat/FakeModelProvider';
import { spawnServerProcess } from '../../../dev/chat/spawnServerProcess';
import { createTestSchema, postChat, registerCleanup } from './serverFixture';

it('exits with status 1 and names a missing setting', async () => {
  const { child, readLogEntry } = spawnServerProcess({ DATABASE_URL: '', MODEL_BASE_URL: '' });

  const [logEntry, [exitCode]] = await Promise.all([readLogEntry(), once(child, 'exit')]);

  expect(logEntry.msg).toBe('Invalid configuration. DATABASE_URL: Required; MODEL_BASE_URL: Required');
  expect(exitCode).toBe(1);
});

it('finishes the request in flight on SIGTERM, then exits with status 0', async () => {
  const { databaseUrl } = await createTestSchema();
  const provider = new FakeModelProvider();
  await provider.startListening();
  registerCleanup(() => provider.stopListening());
  const { child, readLogEntry } = spawnServerProcess({
    DATABASE_URL: databaseUrl,
    MODEL_BASE_URL: provider.baseUrl,
  });
  registerCleanup(() => child.kill());
  const exitEvent = once(child, 'exit');
  const chatResponse = postChat(Number((await readLogEntry()).port));
  const providerResponse = await provider.interceptNextResponse();

  child.kill('SIGTERM');
  expect((await readLogEntry()).msg).toBe('Shutting down');
  sendCompletion(providerResponse, { content: 'Surface rust.' });

  expect((await chatResponse).body).toEqual({ text: 'Surface rust.' });
  expect(await exitEvent).toEqual([0, null]);
});
