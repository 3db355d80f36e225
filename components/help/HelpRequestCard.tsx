import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { Column, Row } from '@/components/common/Layout';
import type { HelpRequest } from '@/domain/records/helpRequest';
import { useFormatter } from '@/hooks/useFormatter';
import { HelpRequestHeader } from './HelpRequestHeader';

interface HelpRequestCardProps {
  request: Pick<HelpRequest, 'topic' | 'status' | 'body' | 'unread' | 'updatedAt'>;
  subtitle?: string;
  onPress: () => void;
}

export function HelpRequestCard({ request, subtitle, onPress }: HelpRequestCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatter();
  return (
    <Card onPress={onPress}>
      <HelpRequestHeader request={request} subtitle={subtitle} />
      <AppText numberOfLines={2} hasOwnDirection>
        {request.body}
      </AppText>
      <Divider />
      <Row>
        <Column isFlexible>
          <AppText variant="detail">{formatTimestamp(request.updatedAt)}</AppText>
        </Column>
        {request.unread && (
          <Badge tone="info" icon="mail-unread-outline" label={t('help.newMessage')} />
        )}
      </Row>
    </Card>
  );
}
