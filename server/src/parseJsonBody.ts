import type { HonoRequest } from 'hono';
import type { z } from 'zod';
import { ApiError } from './apiError';

function getFieldPath(issue: z.core.$ZodIssue): string {
  const unknownKeys = issue.code === 'unrecognized_keys' ? issue.keys.slice(0, 1) : [];
  return [...issue.path, ...unknownKeys].join('.') || 'body';
}

/** Rejects with an ApiError that names the first invalid field. */
export async function parseJsonBody<Body>(request: HonoRequest, schema: z.ZodType<Body>): Promise<Body> {
  // Any web page can make its visitors' browsers post other media types, without a CORS preflight.
  if (!/^application\/json\s*(;|$)/i.test(request.header('Content-Type') ?? '')) {
    throw new ApiError('unsupported_media_type', 'Content-Type must be application/json');
  }

  const body = await request.json<unknown>().catch(() => {
    throw new ApiError('invalid_request', 'The body is not valid JSON', { field: 'body' });
  });
  const result = schema.safeParse(body);
  if (result.success) return result.data;

  const [issue] = result.error.issues as [z.core.$ZodIssue];
  throw new ApiError('invalid_request', issue.message, { field: getFieldPath(issue) });
}
