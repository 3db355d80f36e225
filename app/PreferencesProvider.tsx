import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { type AppTheme, AppThemeContext } from '@/context/AppThemeContext';
import { useServices } from '@/context/ServicesContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { createI18n } from '@/locales/createI18n';
import { getTextDirection } from '@/locales/textDirection';
import { selectPreferences } from '@/store/settings/preferences';
import { createColors } from '@/theme/colors';

/** Provides the language and the theme, which follow the phone unless the user chose them. */
export function PreferencesProvider({ children }: { children: ReactNode }): ReactNode {
  const { locale, applyAppearance, crashReporter } = useServices();
  const preferences = useAppSelector(selectPreferences);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  const language = preferences.language ?? locale.getPreferredLanguage();
  const i18n = useMemo(() => createI18n(language), [language]);
  const scheme = preferences.appearance === 'system' ? systemScheme : preferences.appearance;
  const theme: AppTheme = {
    scheme,
    direction: getTextDirection(language),
    colors: createColors(scheme, preferences.accent),
  };

  useEffect(() => {
    locale.applyLayoutDirection(language).catch(crashReporter.reportError);
  }, [locale, language, crashReporter]);

  useEffect(() => {
    applyAppearance(preferences.appearance);
  }, [applyAppearance, preferences.appearance]);

  return (
    <I18nextProvider i18n={i18n}>
      <AppThemeContext value={theme}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </AppThemeContext>
    </I18nextProvider>
  );
}
