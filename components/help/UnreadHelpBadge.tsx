import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/common/Badge';
import { useHelpRequests } from '@/hooks/useHelpRequests';

export function UnreadHelpBadge(): ReactNode {
  const { t } = useTranslation();
  const { requests = [] } = useHelpRequests();
  const unreadCount = requests.filter((request) => request.unread).length;
  return unreadCount > 0 && <Badge tone="info" label={t('common.unreadCount', { unreadCount })} />;
}
