import { createContext } from 'react';
import type { Colors, ColorScheme } from '@/theme/colors';
import { useRequiredContext } from './useRequiredContext';

export interface AppTheme {
  scheme: ColorScheme;
  direction: 'ltr' | 'rtl';
  colors: Colors;
}

export const AppThemeContext = createContext<AppTheme | null>(null);

export function useAppTheme(): AppTheme {
  return useRequiredContext(AppThemeContext, 'AppThemeContext');
}
