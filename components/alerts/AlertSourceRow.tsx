import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/common/ListRow';
import type { RightsAlert } from '@/domain/alerts/rightsAlert';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatter } from '@/hooks/useFormatter';
import { JOB_TYPE_ICONS } from '@/theme/icons';
import { describeAlertFact } from './alertWording';

/** The shift or job that raised `alert`. A tap opens it. */
export function AlertSourceRow({ alert }: { alert: RightsAlert }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const { id: workplaceId, employer, type } = alert.workplace;
  const fact = describeAlertFact(alert, t, formatter);

  if (!alert.shift) {
    return (
      <ListRow
        icon={JOB_TYPE_ICONS[type]}
        title={employer}
        subtitle={fact}
        onPress={() => navigation.navigate('Hours', { workplaceId })}
      />
    );
  }
  const { id: shiftId, date, start, end } = alert.shift;
  return (
    <ListRow
      icon={JOB_TYPE_ICONS[type]}
      title={`${formatter.formatShortDate(date)} · ${formatter.formatTimeRange(start, end)}`}
      subtitle={fact ? `${fact}\n${employer}` : employer}
      onPress={() => navigation.navigate('ShiftForm', { workplaceId, shiftId })}
    />
  );
}
