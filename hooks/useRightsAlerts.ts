import { listJobAlerts } from '@/domain/alerts/jobAlerts';
import type { AlertInput, RightsAlert, ShiftAlert } from '@/domain/alerts/rightsAlert';
import { listDraftAlerts, listShiftAlerts } from '@/domain/alerts/shiftAlerts';
import { getMonth, getMonthStart, offsetMonth } from '@/domain/calendar';
import type { ShiftTimes } from '@/domain/records/shift';
import { selectRateTables } from '@/store/caches/cachesSlice';
import { selectJobLogs } from '@/store/records/recordsSlice';
import { useAppSelector } from './useAppStore';
import { useToday } from './useClock';
import { useBirthDate } from './useSignedInUser';

const NEW_SHIFT_ID = 'new';

function useAlertInput(): AlertInput {
  return {
    logs: useAppSelector(selectJobLogs),
    birthDate: useBirthDate(),
    rateTables: useAppSelector(selectRateTables),
  };
}

/** The alerts on all jobs' shifts dated `from` to `to`, by start. */
export function useShiftAlerts(from: string, to: string): ShiftAlert[] {
  return listShiftAlerts(useAlertInput(), from, to);
}

/** The alerts that a shift would have once saved. `draft` has an `id` when it is an edit. */
export function useDraftShiftAlerts(
  draft: (ShiftTimes & { workplaceId: string; id?: string }) | undefined,
): ShiftAlert[] {
  const input = useAlertInput();
  return draft ? listDraftAlerts(input, { ...draft, id: draft.id ?? NEW_SHIFT_ID }) : [];
}

/** Job alerts, then the shift alerts of this month and the last, the latest first. */
export function useRecentAlerts(): RightsAlert[] {
  const input = useAlertInput();
  const today = useToday();
  const from = getMonthStart(offsetMonth(getMonth(today), -1));
  return [...listJobAlerts(input, from, today), ...listShiftAlerts(input, from, today).reverse()];
}
