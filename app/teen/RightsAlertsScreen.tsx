import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertCard } from '@/components/alerts/AlertCard';
import { ALERT_ICONS } from '@/components/alerts/alertIcons';
import { AlertSourceRow } from '@/components/alerts/AlertSourceRow';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { EmptyState } from '@/components/common/EmptyState';
import { ListCard } from '@/components/common/ListCard';
import { Screen } from '@/components/common/Screen';
import { SectionTitle } from '@/components/common/SectionTitle';
import type { ScreenProps } from '@/constants/routes';
import { useRecentAlerts } from '@/hooks/useRightsAlerts';

export function RightsAlertsScreen({ route }: ScreenProps<'RightsAlerts'>): ReactNode {
  const { t } = useTranslation();
  const { kind } = route.params;
  const alerts = useRecentAlerts().filter((alert) => alert.kind === kind);

  if (alerts.length === 0) {
    return (
      <Screen title={t('alerts.title')}>
        <EmptyState
          icon={ALERT_ICONS[kind]}
          title={t('alerts.empty')}
          message={t('alerts.scope')}
        />
      </Screen>
    );
  }
  const [latestAlert] = alerts;
  return (
    <Screen title={t('alerts.title')}>
      <AlertCard alert={latestAlert} />
      {latestAlert.shift && <Banner tone="info" message={t('alerts.reassurance')} />}
      <SectionTitle title={t(latestAlert.shift ? 'alerts.recentShifts' : 'alerts.jobs')} />
      <ListCard>
        {alerts.map((alert) => (
          <AlertSourceRow key={alert.shift?.id ?? alert.workplace.id} alert={alert} />
        ))}
      </ListCard>
      <AppText variant="detail" isCentered>
        {t('alerts.scope')}
      </AppText>
    </Screen>
  );
}
