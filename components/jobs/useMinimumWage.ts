import { findMinimumWage } from '@/domain/rateTables/lookup';
import { useAppSelector } from '@/hooks/useAppStore';
import { useToday } from '@/hooks/useClock';
import { useBirthDate } from '@/hooks/useSignedInUser';
import { selectRateTables } from '@/store/caches/cachesSlice';

/** The user's hourly minimum today. Undefined when no rate table covers today. */
export function useMinimumWage(): number | undefined {
  return findMinimumWage(useAppSelector(selectRateTables), useBirthDate(), useToday());
}
