// Prints each reported answer as one line of JSON. Usage: npm run --silent reports --workspace server
import { pino } from 'pino';
import { parseDatabaseUrl } from './config';
import { createDatabase } from './database';
import { listReports } from './reports';
import { getErrorLogFields } from './requestLogger';

const logger = pino(process.stderr);

async function printReports(): Promise<void> {
  const database = createDatabase(parseDatabaseUrl(process.env), logger);
  try {
    for (const report of await listReports(database)) console.log(JSON.stringify(report));
  } finally {
    await database.close();
  }
}

printReports().catch((error: Error) => {
  logger.fatal(getErrorLogFields(error), error.message);
  process.exitCode = 1;
});
