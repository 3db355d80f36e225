import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/common/Badge';
import type { ShiftAlert } from '@/domain/alerts/rightsAlert';

/** Names the first of one shift's alerts and counts the others. Renders nothing without any. */
export function ShiftAlertBadge({ alerts }: { alerts: readonly ShiftAlert[] }): ReactNode {
  const { t } = useTranslation();
  if (alerts.length === 0) {
    return null;
  }
  const label = t(`alerts.kinds.${alerts[0].kind}.badge`);
  const extraCount = alerts.length - 1;
  return (
    <Badge
      tone="info"
      icon="shield-half-outline"
      label={extraCount > 0 ? t('alerts.badgeWithCount', { label, extraCount }) : label}
    />
  );
}
