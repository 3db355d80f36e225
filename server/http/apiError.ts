import type { ServerErrorCode } from '@/domain/api/errors';

/** An expected failure. `message` is sent to the client, so it must contain no request values. */
export class ApiError extends Error {
  readonly code: ServerErrorCode;

  constructor(code: ServerErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'ApiError';
    this.code = code;
  }
}
