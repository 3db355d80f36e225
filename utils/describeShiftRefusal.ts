import type { TFunction } from 'i18next';
import type { ShiftRefusal } from '@/domain/shifts/shiftRefusal';
import type { Formatter } from './formatter';

export function describeShiftRefusal(
  refusal: ShiftRefusal,
  t: TFunction,
  { formatShortDate, formatTimeRange }: Formatter,
): string {
  switch (refusal.kind) {
    case 'jobEnded':
      return t('hours.refusals.jobEnded');
    case 'futureDate':
      return t('validation.futureDate');
    case 'overlap':
      return t('hours.refusals.overlap', {
        date: formatShortDate(refusal.shift.date),
        times: formatTimeRange(refusal.shift.start, refusal.shift.end),
      });
  }
}
