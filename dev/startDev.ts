// Runs the dev entry point, and with DATABASE_URL also the chat server. Usage: npm run dev [-- EXPO_ARGUMENT...]
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startLocalServer, type LocalServer } from './chat/startLocalServer';

const expoArguments = process.argv.slice(2);

async function startChatServer(databaseUrl: string): Promise<LocalServer> {
  // As Expo does, it listens on every interface unless --localhost is passed, so that a phone can connect.
  const isLoopbackOnly = expoArguments.some((argument) => argument.endsWith('localhost'));
  const server = await startLocalServer(
    { DATABASE_URL: databaseUrl, HOST: isLoopbackOnly ? '127.0.0.1' : '', PORT: process.env.PORT ?? '' },
    (line) => process.stdout.write(line),
  );
  console.log(`The chat server listens on port ${server.port}, with the fake model provider.`);
  return server;
}

async function runExpo(chatPort: number | undefined): Promise<number> {
  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', 'dev', '--dev-client', '--web', ...expoArguments],
    { stdio: 'inherit', env: { ...process.env, EXPO_PUBLIC_DEV_CHAT_PORT: String(chatPort ?? '') } },
  );
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  await once(expo, 'exit');
  return expo.exitCode ?? 0;
}

async function runDev(): Promise<void> {
  const databaseUrl = process.env.DATABASE_URL;
  const chatServer = databaseUrl ? await startChatServer(databaseUrl) : null;
  process.exitCode = await runExpo(chatServer?.port);
  await chatServer?.stopServer();
}

runDev().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
