import type { ChatErrorCode } from '../../src/domain/chat/chatApi';
import { ApiError } from './apiError';
import type { Config } from './config';
import type { Database } from './database';

interface ExceededLimit {
  limit_name: 'clientMinute' | 'clientDay' | 'globalDay';
  retry_after_seconds: number;
}

const LIMIT_ERRORS: Record<ExceededLimit['limit_name'], { code: ChatErrorCode; message: string }> = {
  clientMinute: { code: 'rate_limited', message: 'This client has reached its limit for one minute' },
  clientDay: { code: 'daily_limit_reached', message: 'This client has reached its daily limit' },
  globalDay: { code: 'quota_exhausted', message: 'The server has reached its daily quota' },
};

/** Counts one request of `clientHash`, and throws an ApiError if it exceeds a limit. */
export async function admitRequest(database: Database, clientHash: string, config: Config): Promise<void> {
  const [exceededLimit] = await database.runQuery<ExceededLimit>(
    'SELECT * FROM admit_request($1, $2, $3, $4)',
    [
      clientHash,
      config.CLIENT_REQUESTS_PER_MINUTE,
      config.CLIENT_REQUESTS_PER_DAY,
      config.GLOBAL_REQUESTS_PER_DAY,
    ],
  );
  if (!exceededLimit) return;

  const { code, message } = LIMIT_ERRORS[exceededLimit.limit_name];
  throw new ApiError(code, message, { retryAfterSeconds: exceededLimit.retry_after_seconds });
}

export async function deleteExpiredCounters(database: Database): Promise<void> {
  // SKIP LOCKED prevents a deadlock with a request, which locks its counters in a different order.
  await database.runQuery(`
    DELETE FROM request_counters
    WHERE key IN (SELECT key FROM request_counters WHERE expires_at <= now() FOR UPDATE SKIP LOCKED)
  `);
}
