import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

/** Stands in for data that has not arrived: a spinner, or `error` with a retry. */
export function QueryPlaceholder({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactNode {
  return error ? <ErrorState error={error} onRetry={onRetry} /> : <LoadingState />;
}
