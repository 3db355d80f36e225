import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppTheme } from '@/context/AppThemeContext';

export function Divider(): ReactNode {
  const { colors } = useAppTheme();
  return <View style={{ height: 1, backgroundColor: colors.border }} />;
}
