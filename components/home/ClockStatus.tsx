import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Column, Row } from '@/components/common/Layout';
import { useAppTheme } from '@/context/AppThemeContext';
import { useFormatter } from '@/hooks/useFormatter';
import type { RunningClock } from '@/store/records/runningClocks';
import { CORNER_RADIUS, SPACING } from '@/theme/metrics';
import { toLocalTime } from '@/utils/localTime';
import { describeHours } from '@/utils/pay/payWording';
import { getBreakMinutes, getElapsedMinutes } from '@/store/records/clockTimes';

export function ClockStatus({ clock, now }: { clock: RunningClock; now: number }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const formatter = useFormatter();
  const isOnBreak = clock.breakStartedAt !== null;
  const breakMinutes = getBreakMinutes(clock, now);
  const workedMinutes = Math.max(0, getElapsedMinutes(clock, now) - breakMinutes);
  const time = toLocalTime(clock.breakStartedAt ?? clock.startedAt);

  return (
    <Row accessible style={[styles.status, { backgroundColor: colors.accentTint }]}>
      <Icon
        name={isOnBreak ? 'pause-circle-outline' : 'stopwatch-outline'}
        color={colors.accentText}
      />
      <Column gap="none" isFlexible>
        <AppText variant="strong">
          {t(isOnBreak ? 'home.clock.onBreakSince' : 'home.clock.clockedInAt', { time })}
        </AppText>
        <AppText variant="detail">
          {breakMinutes > 0 || isOnBreak
            ? t('home.clock.breakTotal', { breakMinutes })
            : t('home.clock.noBreak')}
        </AppText>
      </Column>
      <AppText variant="title" color="accentText">
        {describeHours(workedMinutes, t, formatter)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  status: { padding: SPACING.md, borderRadius: CORNER_RADIUS },
});
