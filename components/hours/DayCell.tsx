import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useAppTheme } from '@/context/AppThemeContext';
import { getDayOfMonth } from '@/domain/calendar';
import type { IconName } from '@/theme/icons';
import { CORNER_RADIUS, MIN_TOUCH_SIZE } from '@/theme/metrics';
import { type DayTone, getDayColors } from './dayTone';

/** Seven columns share the screen's width, so their text cannot scale as far as other text. */
export const MAX_CELL_FONT_SCALE = 1.2;

interface DayCellProps {
  date: string;
  /** The accessible name: the date and everything that the cell's marks stand for. */
  label: string;
  tone?: DayTone;
  /** Shown under the day number, unless there is an `icon`. */
  caption?: string;
  icon?: IconName;
  isToday?: boolean;
  /** Makes the cell a checkbox. */
  isChecked?: boolean;
  onPress?: () => void;
}

export function DayCell({
  date,
  label,
  tone,
  caption,
  icon,
  isToday,
  isChecked,
  onPress,
}: DayCellProps): ReactNode {
  const { colors } = useAppTheme();
  const dayColors = tone && getDayColors(tone, colors);
  const color = dayColors?.text ?? (onPress ? colors.text : colors.mutedText);
  const cellStyle = [
    styles.cell,
    { backgroundColor: dayColors?.fill },
    isToday && { borderColor: colors.accent },
  ];
  const content = (
    <>
      <AppText
        variant={onPress || tone ? 'strong' : 'body'}
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        style={{ color }}
      >
        {getDayOfMonth(date)}
      </AppText>
      {icon && <Icon name={icon} size={15} color={color} />}
      {caption && !icon ? (
        <AppText
          variant="label"
          isCentered
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
          style={[styles.caption, { color }]}
        >
          {caption}
        </AppText>
      ) : null}
    </>
  );

  if (!onPress) {
    return (
      <View accessible role="group" aria-label={label} style={cellStyle}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      aria-label={label}
      onPress={onPress}
      style={cellStyle}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    paddingVertical: 2,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: CORNER_RADIUS,
  },
  caption: { fontSize: 11, lineHeight: 15 },
});
