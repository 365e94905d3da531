import { pino } from 'pino';
import { parseConfig } from './config';
import { startServer } from './startServer';

const logger = pino();

// The listeners stay registered: npm forwards a terminal's signal, so the process receives it twice.
function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

async function runServer(): Promise<void> {
  const config = parseConfig(process.env);
  logger.level = config.LOG_LEVEL;
  const shutdownSignal = waitForShutdownSignal();
  const { port, stopServer } = await startServer({ config, logger });
  logger.info({ port }, 'Listening');

  logger.info({ signal: await shutdownSignal }, 'Shutting down');
  await stopServer();
}

runServer().catch((error: Error) => {
  logger.fatal(error.message);
  process.exitCode = 1;
});
