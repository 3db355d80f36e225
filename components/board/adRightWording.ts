import type { TFunction } from 'i18next';
import type { AdRight } from '@/domain/board/adRights';
import type { ArticleTopic } from '@/domain/records/article';
import type { Tone } from '@/theme/colors';
import type { Formatter } from '@/utils/formatter';

export type RightTone = Exclude<Tone, 'neutral'>;

/** Each kind's tone, and the topic of the article that it links to. */
export const RIGHT_PRESENTATION: Record<AdRight['kind'], { tone: RightTone; topic: ArticleTopic }> =
  {
    wageAbove: { tone: 'success', topic: 'minimumWage' },
    wageAtMinimum: { tone: 'success', topic: 'minimumWage' },
    wageBelow: { tone: 'danger', topic: 'minimumWage' },
    underAdMinAge: { tone: 'warning', topic: 'minimumAge' },
    permitOnly: { tone: 'danger', topic: 'minimumAge' },
    schoolHolidaysOnly: { tone: 'warning', topic: 'minimumAge' },
    outsideSchoolHours: { tone: 'success', topic: 'minimumAge' },
    adult: { tone: 'info', topic: 'overtime' },
    nightHoursUnknown: { tone: 'info', topic: 'nightWork' },
    daytimeHours: { tone: 'success', topic: 'nightWork' },
    startsAtNight: { tone: 'warning', topic: 'nightWork' },
    endsAtNight: { tone: 'warning', topic: 'nightWork' },
    dailyHours: { tone: 'info', topic: 'workingHours' },
    shiftTooLong: { tone: 'warning', topic: 'workingHours' },
    break: { tone: 'info', topic: 'breaks' },
    restDay: { tone: 'warning', topic: 'restDay' },
    travelPaid: { tone: 'success', topic: 'travel' },
    travelNotOffered: { tone: 'info', topic: 'travel' },
    tips: { tone: 'info', topic: 'tips' },
    paidTraining: { tone: 'info', topic: 'trialShift' },
    vacation: { tone: 'info', topic: 'vacation' },
  };

export function describeRightTitle(right: AdRight, t: TFunction): string {
  return right.kind === 'vacation'
    ? t('board.rights.titles.vacation', right)
    : t(`board.rights.titles.${right.kind}`);
}

export function describeRightDetail(
  right: AdRight,
  t: TFunction,
  { formatMoney }: Formatter,
): string {
  switch (right.kind) {
    case 'wageAbove':
    case 'wageAtMinimum':
    case 'wageBelow':
      return t(`board.rights.details.${right.kind}`, { amount: formatMoney(right.minimumWage) });
    case 'travelPaid':
    case 'travelNotOffered':
      return t(`board.rights.details.${right.kind}`, { amount: formatMoney(right.amountPerDay) });
    case 'nightHoursUnknown':
    case 'daytimeHours':
    case 'startsAtNight':
    case 'endsAtNight':
      return right.holidayFrom === right.from
        ? t('board.rights.nightRule', right)
        : t('board.rights.nightRuleWithHolidays', right);
    case 'dailyHours':
    case 'shiftTooLong':
      return right.fiveDayWeekMaxDailyHours === right.maxDailyHours
        ? t('board.rights.hoursRule', right)
        : t('board.rights.hoursRuleWithFiveDayWeek', right);
    default:
      return t(`board.rights.details.${right.kind}`, right);
  }
}
