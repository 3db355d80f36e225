import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** For a screen whose record no longer exists, such as a job removed on another phone. */
export function MissingRecordScreen({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen title={title}>
      <EmptyState
        icon={{ name: 'file-tray-outline', color: 'gray' }}
        title={t('errors.not_found')}
        action={{ label: t('common.close'), onPress: navigation.goBack }}
      />
    </Screen>
  );
}
