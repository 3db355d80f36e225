import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '@/context/AppThemeContext';
import { CARD_SHADOW, CORNER_RADIUS, SPACING } from '@/theme/metrics';
import { AppText } from './AppText';
import type { SingleChoiceProps } from './choice';
import { Touchable } from './Touchable';

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactNode {
  const { colors } = useAppTheme();
  const selectedStyle = {
    backgroundColor: colors.card,
    borderColor: colors.border,
    boxShadow: CARD_SHADOW,
  };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.field }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && selectedStyle]}
          >
            <AppText variant="label" color={isSelected ? 'accentText' : 'mutedText'} isCentered>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: SPACING.xs, borderRadius: CORNER_RADIUS },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: CORNER_RADIUS,
  },
});
