import type { ChatErrorCode } from '../../src/domain/chat/chatApi';

interface ApiErrorDetails {
  field?: string;
  retryAfterSeconds?: number;
  /** Logged and never sent. It must contain no message text, client address or key. */
  logDetail?: string;
}

/** An expected failure. Its `code` and `message` are sent to the client. */
export class ApiError extends Error {
  constructor(
    readonly code: ChatErrorCode,
    message: string,
    readonly details: ApiErrorDetails = {},
  ) {
    super(message);
  }
}

/** The provider was unreachable or answered with an error, so the call does not count against the daily limits. */
export class ProviderRejection extends ApiError {}
