import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/common/Badge';
import { CardHeader } from '@/components/common/CardHeader';
import type { HelpRequest } from '@/domain/records/helpRequest';
import { HELP_TOPIC_ICONS } from './helpTopicIcons';

const STATUS_TONES = { open: 'warning', in_progress: 'success', closed: 'neutral' } as const;

interface HelpRequestHeaderProps {
  request: Pick<HelpRequest, 'topic' | 'status'>;
  subtitle?: string;
}

export function HelpRequestHeader({
  request: { topic, status },
  subtitle,
}: HelpRequestHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <CardHeader
      icon={HELP_TOPIC_ICONS[topic]}
      title={t(`help.topics.${topic}`)}
      subtitle={subtitle}
      trailing={<Badge tone={STATUS_TONES[status]} label={t(`help.statuses.${status}`)} />}
    />
  );
}
