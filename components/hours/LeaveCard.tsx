import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { countDays } from '@/domain/calendar';
import type { Leave } from '@/domain/records/leave';
import { useFormatter } from '@/hooks/useFormatter';
import { DatedCard } from './DatedCard';
import { LEAVE_MARKS } from './dayTone';

interface LeaveCardProps {
  leave: Leave;
  /** The leave's first date in the shown month. */
  date: string;
}

export function LeaveCard({ leave: { kind, from, to }, date }: LeaveCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatter();
  return (
    <DatedCard
      date={date}
      tone={LEAVE_MARKS[kind].tone}
      title={t(`common.leaveKinds.${kind}`)}
      subtitle={(from === to ? [from] : [from, to]).map(formatShortDate).join(' – ')}
      trailing={
        <AppText variant="strong">{t('common.days', { count: countDays(from, to) })}</AppText>
      }
    />
  );
}
