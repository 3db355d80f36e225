import { renderAsync } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AppThemeContext } from '@/context/AppThemeContext';
import { ServicesContext } from '@/context/ServicesContext';
import { createI18n } from '@/locales/createI18n';
import { createColors } from '@/theme/colors';

const i18n = createI18n('en');
const theme = { scheme: 'light', direction: 'ltr', colors: createColors('light', 'orange') };
const services = { crashReporter: { reportError: () => {} } };

function Providers({ children }: { children: ReactNode }) {
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <AppThemeContext value={theme}>{children}</AppThemeContext>
      </I18nextProvider>
    </ServicesContext>
  );
}

export function renderWithTheme(element: ReactElement) {
  return renderAsync(element, { wrapper: Providers });
}
