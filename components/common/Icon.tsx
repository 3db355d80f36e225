import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppTheme } from '@/context/AppThemeContext';
import type { IconName } from '@/theme/icons';

const DIRECTIONAL_ICON_PATTERN = /-(back|forward|undo)|^(log-in|log-out|exit|send)/;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: hidden from screen readers. Directional icons mirror in right-to-left layouts. */
export function Icon({ name, size = 22, color }: IconProps): ReactNode {
  const { colors, direction } = useAppTheme();
  const isMirrored = direction === 'rtl' && DIRECTIONAL_ICON_PATTERN.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors.text}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
