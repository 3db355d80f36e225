import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { SectionTitle } from '@/components/common/SectionTitle';
import { groupAlertsByKind, type RightsAlert } from '@/domain/alerts/rightsAlert';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecentAlerts } from '@/hooks/useRightsAlerts';
import { ALERT_ICONS } from './alertIcons';
import { describeAlertRule } from './alertWording';

/** One row for each kind of recent alert. Renders nothing without any, and never an all-clear. */
export function AlertGroups(): ReactNode {
  const { t } = useTranslation();
  const groups = groupAlertsByKind(useRecentAlerts());
  if (groups.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('alerts.title')} />
      <ListCard>
        {groups.map((alerts) => (
          <AlertGroupRow key={alerts[0].kind} alerts={alerts} />
        ))}
      </ListCard>
    </>
  );
}

function AlertGroupRow({ alerts }: { alerts: RightsAlert[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const [latestAlert] = alerts;
  const { kind } = latestAlert;
  const title = t(`alerts.kinds.${kind}.title`);
  const shifts = t('common.shifts', { count: alerts.length });
  return (
    <ListRow
      icon={ALERT_ICONS[kind]}
      title={
        latestAlert.shift && alerts.length > 1
          ? t('alerts.titleWithCount', { title, shifts })
          : title
      }
      subtitle={describeAlertRule(latestAlert, t, formatter)}
      onPress={() => navigation.navigate('RightsAlerts', { kind })}
    />
  );
}
