import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';

export function Wordmark({ fontSize = 24 }: { fontSize?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <AppText
      role="heading"
      variant="display"
      color="accent"
      allowFontScaling={false}
      style={{ fontSize, lineHeight: fontSize * 1.2, letterSpacing: fontSize * -0.035 }}
    >
      {t('common.appName').toLowerCase()}
    </AppText>
  );
}
