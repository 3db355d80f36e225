import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import type { MonthEvidence } from '@/utils/evidence/monthEvidence';

export function SharedShiftList({
  evidence: { shifts, leaves },
}: {
  evidence: MonthEvidence;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard>
      {shifts.length === 0 && <ListRow title={t('evidence.noShifts')} />}
      {shifts.map((shift) => (
        <ListRow
          key={shift.id}
          title={`${shift.date} · ${shift.times}`}
          subtitle={[
            `${t('evidence.columns.breakMin')}: ${shift.breakMin}`,
            `${t('evidence.columns.enteredAt')}: ${shift.enteredAt}`,
            ...shift.remarks,
            shift.note,
          ]
            .filter(Boolean)
            .join('\n')}
          trailing={
            <AppText variant="strong">{t('common.hoursShort', { hours: shift.hours })}</AppText>
          }
        />
      ))}
      {leaves.map((leave) => (
        <ListRow key={leave} title={leave} />
      ))}
    </ListCard>
  );
}
