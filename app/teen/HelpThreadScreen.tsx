import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/common/Card';
import { MissingRecordScreen } from '@/components/common/MissingRecordScreen';
import { QueryPlaceholder } from '@/components/common/QueryPlaceholder';
import { RefreshErrorBanner } from '@/components/common/RefreshErrorBanner';
import { Screen } from '@/components/common/Screen';
import { ConsentRow } from '@/components/help/ConsentRow';
import { HelpRequestHeader } from '@/components/help/HelpRequestHeader';
import { MessageList } from '@/components/help/MessageList';
import { ReplyComposer } from '@/components/help/ReplyComposer';
import type { ScreenProps } from '@/constants/routes';
import { useAppSelector } from '@/hooks/useAppStore';
import { useHelpRequests } from '@/hooks/useHelpRequests';
import { useMarkHelpReadMutation, useSendHelpReplyMutation } from '@/store/api/helpApi';
import { selectJobLogs } from '@/store/records/recordsSlice';

export function HelpThreadScreen({ navigation, route }: ScreenProps<'HelpThread'>): ReactNode {
  const { requestId: id } = route.params;
  const { t } = useTranslation();
  const { requests, error, isFetching, refetch } = useHelpRequests();
  const jobLogs = useAppSelector(selectJobLogs);
  const [sendReply] = useSendHelpReplyMutation();
  const [markRead] = useMarkHelpReadMutation();
  const request = requests?.find((candidate) => candidate.id === id);
  const isUnread = request?.unread;
  const title = t('help.threadTitle');

  useEffect(() => {
    if (isUnread) {
      void markRead({ params: { id } });
    }
  }, [isUnread, id, markRead]);

  if (!request) {
    return isFetching || error ? (
      <Screen title={title}>
        <QueryPlaceholder error={error} onRetry={refetch} />
      </Screen>
    ) : (
      <MissingRecordScreen title={title} />
    );
  }

  const isClosed = request.status === 'closed';
  const jobLog = jobLogs.find(({ workplace }) => workplace.id === request.workplaceId);
  return (
    <Screen
      title={title}
      isAnchoredToEnd
      footer={
        <ReplyComposer
          isClosed={isClosed}
          onSend={(body) => sendReply({ params: { id }, body }).unwrap()}
          onStartNewRequest={(body) =>
            navigation.navigate('HelpForm', { topic: request.topic, body })
          }
        />
      }
    >
      <RefreshErrorBanner error={error} onRetry={refetch} />
      <Card>
        <HelpRequestHeader request={request} subtitle={jobLog?.workplace.employer} />
        {request.workplaceId !== null && !isClosed && <ConsentRow request={request} />}
      </Card>
      <MessageList request={request} viewerRole="teen" teenLabel={t('help.you')} />
    </Screen>
  );
}
