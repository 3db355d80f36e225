import { useState } from 'react';
import type { JobLog } from '@/domain/records/jobLog';
import { selectJobLog } from '@/store/records/recordsSlice';
import { useAppSelector } from './useAppStore';

/**
 * For forms: the live `log`, and the `initialLog` from when the screen opened. After the job is
 * removed, `log` falls back to `initialLog`, so that the form keeps its input until it closes.
 */
export function useRetainedJobLog(
  workplaceId: string | undefined,
): Record<'log' | 'initialLog', JobLog | undefined> {
  const log = useAppSelector((state) =>
    workplaceId === undefined ? undefined : selectJobLog(state, workplaceId),
  );
  const [initialLog] = useState(log);
  return { log: log ?? initialLog, initialLog };
}
