import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ShiftAlertBadge } from '@/components/alerts/ShiftAlertBadge';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Row } from '@/components/common/Layout';
import type { ShiftAlert } from '@/domain/alerts/rightsAlert';
import type { ShiftPay } from '@/domain/pay/shiftPay';
import { getPaidMinutes, type Shift } from '@/domain/records/shift';
import { useFormatter } from '@/hooks/useFormatter';
import { describeHours } from '@/utils/pay/payWording';
import { DatedCard } from './DatedCard';

interface ShiftCardProps {
  shift: Shift;
  /** Undefined for an overlapping shift, and while rates are unavailable. */
  pay: ShiftPay | undefined;
  alerts: ShiftAlert[];
  isOverlapping: boolean;
  isUnsettled: boolean;
}

export function ShiftCard({
  shift,
  pay,
  alerts,
  isOverlapping,
  isUnsettled,
}: ShiftCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatMoney, formatTimeRange } = formatter;

  const hours = describeHours(getPaidMinutes(shift), t, formatter);
  const breakLength = t('hours.shift.breakLength', { minutes: shift.breakMin });
  const badges = (
    [
      { name: 'overlap', tone: 'danger', isShown: isOverlapping },
      { name: 'unsettled', tone: 'danger', isShown: isUnsettled },
      { name: 'overtime', tone: 'warning', isShown: pay?.hasOvertime },
      { name: 'restDay', tone: 'warning', isShown: pay?.hasRestDay },
      { name: 'night', tone: 'warning', isShown: pay?.hasNight },
      { name: 'reconstructed', tone: 'neutral', isShown: shift.reconstructed },
    ] as const
  ).filter((badge) => badge.isShown);

  return (
    <DatedCard
      date={shift.date}
      tone={isOverlapping ? 'danger' : 'accent'}
      title={formatTimeRange(shift.start, shift.end)}
      subtitle={shift.breakMin > 0 ? `${hours} · ${breakLength}` : hours}
      trailing={pay && <AppText variant="strong">{formatMoney(pay.amount)}</AppText>}
    >
      {shift.note ? (
        <AppText variant="detail" color="text" hasOwnDirection style={styles.note}>
          {shift.note}
        </AppText>
      ) : null}
      {(badges.length > 0 || alerts.length > 0) && (
        <Row gap="xs" isWrapping>
          {badges.map(({ name, tone }) => (
            <Badge key={name} label={t(`hours.badges.${name}`)} tone={tone} />
          ))}
          <ShiftAlertBadge alerts={alerts} />
        </Row>
      )}
    </DatedCard>
  );
}

const styles = StyleSheet.create({
  note: { alignSelf: 'flex-start', maxWidth: '100%' },
});
