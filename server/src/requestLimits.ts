import type { ChatErrorCode } from '../../src/domain/chat/chatApi';
import { ApiError } from './apiError';
import type { Config } from './config';
import type { Database } from './database';

type LimitName = 'clientMinute' | 'clientDay' | 'globalDay';

/** Selects the counters of a request. Each endpoint has its own, so a spent chat quota does not block a report. */
export interface CounterScope {
  endpoint: 'chat' | 'reports';
  clientHash: string;
}

interface AdmissionRow {
  database_time: Date;
  /** The exceeded limit, or null for an admitted request. */
  limit_name: LimitName | null;
  retry_after_seconds: number;
}

const LIMIT_ERRORS: Record<LimitName, { code: ChatErrorCode; message: string }> = {
  clientMinute: { code: 'rate_limited', message: 'This client has reached its limit for one minute' },
  clientDay: { code: 'daily_limit_reached', message: 'This client has reached its daily limit' },
  globalDay: { code: 'quota_exhausted', message: 'The server has reached its daily quota' },
};

/** Counts one request and returns the time at which it was counted. Throws an ApiError if it exceeds a limit. */
export async function admitRequest(database: Database, scope: CounterScope, config: Config): Promise<Date> {
  const [admission] = (await database.runQuery<AdmissionRow>(
    'SELECT * FROM now() AS database_time LEFT JOIN admit_request($1, $2, $3, $4, $5) ON true',
    [
      scope.clientHash,
      config.CLIENT_REQUESTS_PER_MINUTE,
      config.CLIENT_REQUESTS_PER_DAY,
      config.GLOBAL_REQUESTS_PER_DAY,
      scope.endpoint,
    ],
  )) as [AdmissionRow];
  if (admission.limit_name === null) return admission.database_time;

  const { code, message } = LIMIT_ERRORS[admission.limit_name];
  throw new ApiError(code, message, { retryAfterSeconds: admission.retry_after_seconds });
}

/** Subtracts a request from the daily counters. It stays in the minute counter, which limits a client's retries. */
export async function refundRequest(
  database: Database,
  scope: CounterScope,
  admittedAt: Date,
): Promise<void> {
  await database.runQuery('SELECT refund_request($1, $2, $3)', [
    scope.clientHash,
    scope.endpoint,
    admittedAt,
  ]);
}

export async function deleteExpiredCounters(database: Database): Promise<void> {
  // SKIP LOCKED prevents a deadlock with a request, which locks its counters in a different order.
  await database.runQuery(`
    DELETE FROM request_counters
    WHERE key IN (SELECT key FROM request_counters WHERE expires_at <= now() FOR UPDATE SKIP LOCKED)
  `);
}
