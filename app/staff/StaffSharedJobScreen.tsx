import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryPlaceholder } from '@/components/common/QueryPlaceholder';
import { Screen } from '@/components/common/Screen';
import { SharedJobView } from '@/components/staffHelp/SharedJobView';
import type { ScreenProps } from '@/constants/routes';
import { REPLY_POLLING } from '@/hooks/useHelpRequests';
import { useGetSharedJobQuery } from '@/store/api/staffHelpApi';

export function StaffSharedJobScreen({ route }: ScreenProps<'StaffSharedJob'>): ReactNode {
  const { t } = useTranslation();
  const { data, error, refetch } = useGetSharedJobQuery(
    { params: { id: route.params.requestId } },
    REPLY_POLLING,
  );
  return (
    <Screen title={t('help.sharedJob.title')}>
      {/* An error hides records that were already loaded, since it may mean withdrawn consent. */}
      {data && !error ? (
        <SharedJobView {...data} />
      ) : (
        <QueryPlaceholder error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}
