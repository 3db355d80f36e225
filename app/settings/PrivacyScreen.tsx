import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { CardHeader } from '@/components/common/CardHeader';
import { Screen } from '@/components/common/Screen';

const SECTIONS = [
  { key: 'stored', icon: { name: 'file-tray-full-outline', color: 'blue' } },
  { key: 'access', icon: { name: 'eye-off-outline', color: 'indigo' } },
  { key: 'location', icon: { name: 'location-outline', color: 'green' } },
  { key: 'crashes', icon: { name: 'bug-outline', color: 'amber' } },
  { key: 'deletion', icon: { name: 'trash-outline', color: 'red' } },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('privacy.title')}>
      {SECTIONS.map(({ key, icon }) => (
        <Card key={key}>
          <CardHeader icon={icon} title={t(`privacy.${key}.title`)} />
          <AppText>{t(`privacy.${key}.text`)}</AppText>
        </Card>
      ))}
    </Screen>
  );
}
