import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDescribeError } from '@/hooks/useDescribeError';
import { Banner } from './Banner';

/** Shown above data that is still on screen after its refresh failed. */
export function RefreshErrorBanner({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const describeError = useDescribeError();
  if (!error) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      message={describeError(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
