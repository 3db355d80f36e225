import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDescribeError } from '@/hooks/useDescribeError';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const describeError = useDescribeError();
  return (
    <EmptyState
      icon={{ name: 'cloud-offline-outline', color: 'gray' }}
      title={t('common.loadFailed')}
      message={describeError(error)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
