import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { SectionTitle } from '@/components/common/SectionTitle';
import type { ShiftAlert } from '@/domain/alerts/rightsAlert';
import { useFormatter } from '@/hooks/useFormatter';
import { AlertCard } from './AlertCard';
import { describeAlertFact } from './alertWording';

/** The alerts of one shift. Renders nothing without any: the app never calls a shift lawful. */
export function ShiftAlertList({ alerts }: { alerts: readonly ShiftAlert[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (alerts.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('alerts.title')} />
      <AppText variant="detail">{t('alerts.reassurance')}</AppText>
      {alerts.map((alert) => (
        <AlertCard
          key={alert.kind}
          alert={alert}
          subtitle={describeAlertFact(alert, t, formatter)}
        />
      ))}
    </>
  );
}
