import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingState } from '@/components/common/LoadingState';
import { TextButton } from '@/components/common/TextButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCacheRefresh } from '@/hooks/useCacheRefresh';
import { RatesUnavailable } from './RatesUnavailable';

/** "Rates unavailable" for the user's own job: it can fetch the tables again or open Help. */
export function RatesRetry({
  workplaceId,
  date,
}: {
  workplaceId: string;
  date: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { hasLoaded, error, refresh } = useCacheRefresh('rateTables');

  if (refresh.isPending || (!hasLoaded && !error)) {
    return <LoadingState />;
  }
  return (
    <>
      <RatesUnavailable date={date} onRetry={refresh.run} />
      <TextButton
        label={t('common.askForHelp')}
        onPress={() => navigation.navigate('HelpForm', { topic: 'pay', workplaceId })}
      />
    </>
  );
}
