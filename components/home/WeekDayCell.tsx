import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { MAX_CELL_FONT_SCALE } from '@/components/hours/DayCell';
import { useAppTheme } from '@/context/AppThemeContext';
import { getDayOfMonth, getWeekday } from '@/domain/calendar';
import { useFormatter } from '@/hooks/useFormatter';
import { CORNER_RADIUS, SPACING } from '@/theme/metrics';
import { describeCompactHours } from '@/utils/pay/payWording';

interface WeekDayCellProps {
  date: string;
  minutes: number;
  isToday: boolean;
  onPress?: () => void;
}

export function WeekDayCell({ date, minutes, isToday, onPress }: WeekDayCellProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const formatter = useFormatter();
  const isWorked = minutes > 0;
  const hours = describeCompactHours(minutes, t, formatter);
  const label = `${formatter.formatShortDate(date)}: ${isWorked ? hours : t('home.week.noShift')}`;
  const cellStyle = [
    styles.cell,
    {
      backgroundColor: isWorked ? colors.accentTint : colors.card,
      borderColor: isToday ? colors.accent : colors.border,
    },
  ];
  const textProps = { isCentered: true, maxFontSizeMultiplier: MAX_CELL_FONT_SCALE };
  const content = (
    <>
      <AppText variant="caption" {...textProps}>
        {formatter.formatShortWeekday(getWeekday(date))}
      </AppText>
      <AppText variant="title" color={isWorked ? 'accentText' : 'text'} {...textProps}>
        {getDayOfMonth(date)}
      </AppText>
      {isWorked && (
        <AppText variant="caption" color="accentText" style={styles.hours} {...textProps}>
          {hours}
        </AppText>
      )}
    </>
  );

  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={cellStyle}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={cellStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignSelf: 'stretch',
    minHeight: 68,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
  },
  hours: { letterSpacing: 0, textTransform: 'none' },
});
