import type { ServerErrorCode } from '@/domain/api/errors';

/** `network` covers timeouts and unreachable servers; `storage_failed` is a failed local write. */
export type AppErrorCode = ServerErrorCode | 'network' | 'storage_failed' | 'no_handler_app';

/** An expected failure. The UI translates `code` with the key `errors.<code>`. */
export class AppError extends Error {
  readonly code: AppErrorCode;

  constructor(code: AppErrorCode, options?: ErrorOptions) {
    super(`Operation failed with code "${code}"`, options);
    this.name = 'AppError';
    this.code = code;
  }
}

/** Also matches the plain `{ name, code }` form that an `AppError` takes in Redux state. */
export function isAppError(error: unknown): error is Pick<AppError, 'name' | 'code'> {
  return (
    typeof error === 'object' && error !== null && 'name' in error && error.name === 'AppError'
  );
}
