import { useRef, useState } from 'react';
import { useServices } from '@/context/ServicesContext';
import { useShowToast } from '@/context/ToastContext';
import { isAppError } from '@/services/appError';
import { useDescribeError } from './useDescribeError';

export interface AsyncAction<Args extends unknown[]> {
  /** Never rejects. A call made while another is pending is ignored, so a double tap acts once. */
  run: (...args: Args) => Promise<void>;
  isPending: boolean;
}

/** Wraps a user-triggered `action`. A failure goes to `onError`, or else to an error toast. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  onError?: (message: string) => void,
): AsyncAction<Args> {
  const { crashReporter } = useServices();
  const showToast = useShowToast();
  const describeError = useDescribeError();
  const [isPending, setIsPending] = useState(false);
  const isRunningRef = useRef(false);

  function handleError(error: unknown): void {
    if (!isAppError(error)) {
      crashReporter.reportError(error);
    }
    const message = describeError(error);
    if (onError) {
      onError(message);
    } else {
      showToast({ message, tone: 'danger' });
    }
  }

  async function run(...args: Args): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsPending(true);
    try {
      await action(...args);
    } catch (error) {
      handleError(error);
    }
    isRunningRef.current = false;
    setIsPending(false);
  }

  return { run, isPending };
}
