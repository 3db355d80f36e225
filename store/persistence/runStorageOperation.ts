import { AppError, isAppError } from '@/services/appError';

/** Converts an I/O or parsing failure of `operation` to `storage_failed`. */
export async function runStorageOperation<Result>(
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw isAppError(error) ? error : new AppError('storage_failed', { cause: error });
  }
}
