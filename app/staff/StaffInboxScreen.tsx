import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { LoadingState } from '@/components/common/LoadingState';
import { QueryPlaceholder } from '@/components/common/QueryPlaceholder';
import { RefreshErrorBanner } from '@/components/common/RefreshErrorBanner';
import { Screen } from '@/components/common/Screen';
import { ScreenList } from '@/components/common/ScreenList';
import { HelpRequestCard } from '@/components/help/HelpRequestCard';
import { describeAssignee } from '@/components/staffHelp/describeAssignee';
import { InboxFilterBar } from '@/components/staffHelp/InboxFilterBar';
import type { ScreenProps } from '@/constants/routes';
import type { StaffHelpRequest } from '@/domain/records/helpRequest';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatter } from '@/hooks/useFormatter';
import { REPLY_POLLING } from '@/hooks/useHelpRequests';
import { type InboxFilters, useListInboxInfiniteQuery } from '@/store/api/staffHelpApi';

export function StaffInboxScreen({ navigation }: ScreenProps<'StaffInbox'>): ReactNode {
  const { t } = useTranslation();
  const { formatContact } = useFormatter();
  const [filters, setFilters] = useState<InboxFilters>({});
  const { currentData, error, refetch, hasNextPage, fetchNextPage, isFetchingNextPage } =
    useListInboxInfiniteQuery(filters, REPLY_POLLING);
  const refresh = useAsyncAction(() => refetch());
  const requests = currentData?.pages.flatMap((page) => page.items);

  function describePeople({ teen, assignee }: Pick<StaffHelpRequest, 'teen' | 'assignee'>): string {
    return `${teen.name || formatContact(teen.contact)} · ${describeAssignee(assignee, t)}`;
  }

  return (
    <Screen title={t('help.inbox.title')} isScrollable={false}>
      <ScreenList
        data={requests}
        refreshing={refresh.isPending}
        onRefresh={refresh.run}
        onEndReached={() => hasNextPage && !error && fetchNextPage()}
        renderItem={({ item }) => (
          <HelpRequestCard
            request={item}
            subtitle={describePeople(item)}
            onPress={() => navigation.navigate('StaffHelpThread', { requestId: item.id })}
          />
        )}
        ListHeaderComponent={
          <>
            <InboxFilterBar filters={filters} onChange={setFilters} />
            {requests && <RefreshErrorBanner error={error} onRetry={refresh.run} />}
          </>
        }
        ListFooterComponent={isFetchingNextPage ? <LoadingState /> : null}
        ListEmptyComponent={
          requests ? (
            <EmptyState
              icon={{ name: 'file-tray-outline', color: 'green' }}
              title={t('help.inbox.empty')}
              message={t('help.inbox.emptyHint')}
            />
          ) : (
            <QueryPlaceholder error={error} onRetry={refresh.run} />
          )
        }
      />
    </Screen>
  );
}
