import { getConnInfo } from '@hono/node-server/conninfo';
import { Hono, type Context, type MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import type { Logger } from 'pino';
import {
  answerReportSchema,
  CHAT_ERROR_STATUSES,
  chatRequestSchema,
  type ChatErrorResponse,
} from '../../src/domain/chat/chatApi';
import { ApiError, ProviderRejection } from './apiError';
import { getClientHash } from './clientHash';
import type { Config } from './config';
import type { Database } from './database';
import { createModelClient } from './modelClient';
import { parseJsonBody } from './parseJsonBody';
import { insertReport } from './reports';
import { admitRequest, refundRequest, type CounterScope } from './requestLimits';
import { createRequestLogger } from './requestLogger';

// Fits 20 messages of 2,000 characters at 6 bytes each, the longest encoding that JSON.stringify produces.
const MAX_BODY_BYTES = 256 * 1024;

export interface ServerOptions {
  config: Config;
  logger: Logger;
  /** Runs before every route. */
  middleware?: MiddlewareHandler[];
}

function sendError(context: Context, { code, message, details }: ApiError): Response {
  if (details.retryAfterSeconds) context.header('Retry-After', String(details.retryAfterSeconds));
  const body: ChatErrorResponse = { error: { code, message, field: details.field } };
  return context.json(body, CHAT_ERROR_STATUSES[code]);
}

const limitBodySize = bodyLimit({
  maxSize: MAX_BODY_BYTES,
  onError: () => {
    throw new ApiError('body_too_large', `The body exceeds ${MAX_BODY_BYTES} bytes`, { field: 'body' });
  },
});

function identifyClient(context: Context, config: Config): string {
  const socketAddress = getConnInfo(context).remote.address;
  if (!socketAddress) throw new ApiError('client_disconnected', 'The socket has no remote address');
  return getClientHash({ socketAddress, forwardedFor: context.req.header('X-Forwarded-For') }, config);
}

export function createApp({ config, logger, middleware = [] }: ServerOptions, database: Database): Hono {
  const modelClient = createModelClient(config);
  const app = new Hono();

  app.use(createRequestLogger(logger), ...middleware);

  app.get('/health', async (context) => {
    await database.runQuery('SELECT 1');
    return context.json({ status: 'ok' });
  });

  app.post('/chat', limitBodySize, async (context) => {
    const deadline = AbortSignal.timeout(config.REQUEST_DEADLINE_MS);
    const request = await parseJsonBody(context.req, chatRequestSchema);
    const scope: CounterScope = { endpoint: 'chat', clientHash: identifyClient(context, config) };
    const admittedAt = await admitRequest(database, scope, config);
    try {
      const text = await modelClient.generateReply(request, { deadline, disconnect: context.req.raw.signal });
      return context.json({ text });
    } catch (error) {
      if (error instanceof ProviderRejection) await refundRequest(database, scope, admittedAt);
      throw error;
    }
  });

  app.post('/reports', limitBodySize, async (context) => {
    const report = await parseJsonBody(context.req, answerReportSchema);
    await admitRequest(
      database,
      { endpoint: 'reports', clientHash: identifyClient(context, config) },
      config,
    );
    await insertReport(database, report);
    return context.json({ status: 'received' });
  });

  app.notFound((context) =>
    sendError(context, new ApiError('not_found', 'Use POST /chat, POST /reports or GET /health')),
  );
  app.onError((error, context) =>
    sendError(context, error instanceof ApiError ? error : new ApiError('internal_error', 'Internal error')),
  );

  return app;
}
