import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { getPaidMinutes, type ShiftTimes } from '@/domain/records/shift';
import { useFormatter } from '@/hooks/useFormatter';
import { describeHours } from '@/utils/pay/payWording';

export function PaidTimeBanner({ shift }: { shift: ShiftTimes }): ReactNode {
  const { t } = useTranslation();
  const duration = describeHours(getPaidMinutes(shift), t, useFormatter());
  const remarks = [
    shift.end < shift.start && t('hours.shift.endsNextDay'),
    shift.clockChangeMin > 0 && t('hours.shift.clocksBack'),
    shift.clockChangeMin < 0 && t('hours.shift.clocksForward'),
  ];
  return (
    <Banner
      tone="info"
      icon="stopwatch-outline"
      title={t('hours.shift.paidHours', { duration })}
      message={remarks.filter(Boolean).join(' ')}
    />
  );
}
