import { findMinimumWage } from '@/domain/rates';
import { useAppSelector } from '@/hooks/useAppStore';
import { useToday } from '@/hooks/useClock';
import { useBirthDate } from '@/hooks/useUser';
import { selectRateTables } from '@/store/caches/cachesSlice';

/** The user's hourly minimum today. Undefined when no rate table covers today. */
export function useMinimumWage(): number | undefined {
  return findMinimumWage(useAppSelector(selectRateTables), useBirthDate(), useToday());
}
