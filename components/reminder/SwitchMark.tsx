import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { useAppTheme } from '@/context/AppThemeContext';
import { CORNER_RADIUS } from '@/theme/metrics';

/** Draws a switch's state with the app's square corners. The row around it is the control. */
export function SwitchMark({ isOn }: { isOn: boolean }): ReactNode {
  const { colors } = useAppTheme();
  const trackColor = isOn ? colors.buttonFill : colors.mutedText;
  return (
    <View style={[styles.track, isOn && styles.trackOn, { backgroundColor: trackColor }]}>
      <View style={[styles.thumb, { backgroundColor: colors.onFill }]}>
        {isOn && <Icon name="checkmark" size={16} color={trackColor} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: CORNER_RADIUS },
  trackOn: { alignItems: 'flex-end' },
  thumb: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS / 2,
  },
});
