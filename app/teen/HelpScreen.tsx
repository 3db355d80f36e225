import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryPlaceholder } from '@/components/common/QueryPlaceholder';
import { RefreshErrorBanner } from '@/components/common/RefreshErrorBanner';
import { Screen } from '@/components/common/Screen';
import { ScreenList } from '@/components/common/ScreenList';
import { HelpRequestCard } from '@/components/help/HelpRequestCard';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useHelpRequests } from '@/hooks/useHelpRequests';
import { selectHelpDraft } from '@/store/settings/userSettings';
import { DESTINATION_ICONS } from '@/theme/icons';

export function HelpScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { requests, error, refetch } = useHelpRequests();
  const refresh = useAsyncAction(refetch);
  const hasDraft = useAppSelector((state) => Boolean(selectHelpDraft(state)?.body));

  return (
    <Screen
      title={t('common.destinations.Help')}
      isScrollable={false}
      footer={
        <Button
          label={t(hasDraft ? 'help.continueDraft' : 'help.newRequest')}
          icon="create-outline"
          onPress={() => navigation.navigate('HelpForm')}
        />
      }
    >
      <ScreenList
        data={requests}
        refreshing={refresh.isPending}
        onRefresh={refresh.run}
        renderItem={({ item }) => (
          <HelpRequestCard
            request={item}
            onPress={() => navigation.navigate('HelpThread', { requestId: item.id })}
          />
        )}
        ListHeaderComponent={
          requests && error ? <RefreshErrorBanner error={error} onRetry={refetch} /> : null
        }
        ListEmptyComponent={
          requests ? (
            <EmptyState
              icon={DESTINATION_ICONS.Help}
              title={t('help.empty.title')}
              message={t('help.empty.message')}
            />
          ) : (
            <QueryPlaceholder error={error} onRetry={refetch} />
          )
        }
      />
    </Screen>
  );
}
