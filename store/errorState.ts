import { type AppError, isAppError } from '@/services/appError';
import type { CrashReporter } from '@/services/device/types';

/** The serializable form of an `AppError`. */
export type SerializedAppError = Pick<AppError, 'name' | 'code'>;

/** Anything but an `AppError` is a defect: it is reported and shown as `internal`. */
export function captureError(error: unknown, crashReporter: CrashReporter): SerializedAppError {
  if (isAppError(error)) {
    return { name: error.name, code: error.code };
  }
  crashReporter.reportError(error);
  return { name: 'AppError', code: 'internal' };
}
