import type { ReactNode } from 'react';
import { QueryPlaceholder } from '@/components/common/QueryPlaceholder';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectHasDownloadedRecords } from '@/store/records/recordsSlice';
import { selectSyncError } from '@/store/sync/syncSelectors';
import { syncNow } from '@/store/sync/syncThunks';

/** Holds back a "no jobs" state until the first sync after sign-in has confirmed it. */
export function DownloadGate({ children }: { children: ReactNode }): ReactNode {
  const dispatch = useAppDispatch();
  const hasDownloadedRecords = useAppSelector(selectHasDownloadedRecords);
  const error = useAppSelector(selectSyncError);
  if (hasDownloadedRecords) {
    return children;
  }
  return <QueryPlaceholder error={error} onRetry={() => dispatch(syncNow())} />;
}
