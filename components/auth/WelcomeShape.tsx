import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useAppTheme } from '@/context/AppThemeContext';

export function WelcomeShape(): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Svg aria-hidden width="100%" height={116} viewBox="0 0 390 116" preserveAspectRatio="none">
      <Path fill={colors.accent} d="M0 94Q26 70 64 60L252 8Q326 -11 390 20V116H0Z" />
    </Svg>
  );
}
