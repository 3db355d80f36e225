import type { Workplace } from '@/domain/records/workplace';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectJobLogs } from '@/store/records/recordsSlice';

/** The user's job that came from the ad `adId`, in any status. */
export function useApplication(adId: string): Workplace | undefined {
  return useAppSelector(
    (state) => selectJobLogs(state).find(({ workplace }) => workplace.adId === adId)?.workplace,
  );
}
