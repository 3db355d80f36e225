import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryPlaceholder } from '@/components/common/QueryPlaceholder';
import { RefreshErrorBanner } from '@/components/common/RefreshErrorBanner';
import { Screen } from '@/components/common/Screen';
import { MessageList } from '@/components/help/MessageList';
import { ReplyComposer } from '@/components/help/ReplyComposer';
import { HelpAssignmentCard } from '@/components/staffHelp/HelpAssignmentCard';
import { TeenDetailsCard } from '@/components/staffHelp/TeenDetailsCard';
import type { ScreenProps } from '@/constants/routes';
import { REPLY_POLLING } from '@/hooks/useHelpRequests';
import {
  useGetInboxRequestQuery,
  useMarkInboxReadMutation,
  useSendStaffReplyMutation,
} from '@/store/api/staffHelpApi';

export function StaffHelpThreadScreen({ route }: ScreenProps<'StaffHelpThread'>): ReactNode {
  const { requestId: id } = route.params;
  const { t } = useTranslation();
  const {
    data: request,
    error,
    refetch,
  } = useGetInboxRequestQuery({ params: { id } }, REPLY_POLLING);
  const [sendReply] = useSendStaffReplyMutation();
  const [markRead] = useMarkInboxReadMutation();
  const isUnread = request?.unread;

  useEffect(() => {
    if (isUnread) {
      void markRead({ params: { id } });
    }
  }, [isUnread, id, markRead]);

  return (
    <Screen
      title={t('help.threadTitle')}
      isAnchoredToEnd
      footer={
        request && (
          <ReplyComposer
            isClosed={request.status === 'closed'}
            onSend={(body) => sendReply({ params: { id }, body }).unwrap()}
          />
        )
      }
    >
      {request ? (
        <>
          <RefreshErrorBanner error={error} onRetry={refetch} />
          <HelpAssignmentCard request={request} />
          <TeenDetailsCard request={request} />
          <MessageList
            request={request}
            viewerRole="staff"
            teenLabel={request.teen.name || t('help.unnamedTeen')}
          />
        </>
      ) : (
        <QueryPlaceholder error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}
