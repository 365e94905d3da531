import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';
import type { Logger } from 'pino';
import { ApiError } from './apiError';

export function getErrorLogFields(error: unknown): object {
  if (error instanceof ApiError) return { errorCode: error.code, detail: error.details.logDetail };
  return error instanceof Error ? { stack: error.stack } : {};
}

/** Logs one line for each request. It has the matched route, because a path is client-controlled text. */
export function createRequestLogger(logger: Logger): MiddlewareHandler {
  return async (context, next) => {
    const startTime = performance.now();
    await next();
    const { status } = context.res;
    logger[status >= 500 ? 'error' : 'info'](
      {
        method: context.req.method,
        route: routePath(context, -1),
        status,
        durationMs: Math.round(performance.now() - startTime),
        ...getErrorLogFields(context.error),
      },
      'Request completed',
    );
  };
}
