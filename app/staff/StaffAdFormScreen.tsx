import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import { QueryPlaceholder } from '@/components/common/QueryPlaceholder';
import { Screen } from '@/components/common/Screen';
import { AdEditor } from '@/components/staffAds/AdEditor';
import type { ScreenProps } from '@/constants/routes';
import { useGetAdQuery } from '@/store/api/staffBoardApi';

export function StaffAdFormScreen({
  route: { params },
  navigation,
}: ScreenProps<'StaffAdForm'>): ReactNode {
  const { t } = useTranslation();
  const {
    currentData: ad,
    error,
    refetch,
  } = useGetAdQuery(params ? { params: { id: params.adId } } : skipToken);

  if (!params) {
    return <AdEditor title={t('staffAds.newAd')} />;
  }
  const title = t(params.duplicate ? 'staffAds.copyOfAd' : 'staffAds.editAd');
  if (!ad) {
    return (
      <Screen title={title}>
        <QueryPlaceholder error={error} onRetry={refetch} />
      </Screen>
    );
  }
  if (params.duplicate) {
    return <AdEditor title={title} template={{ ...ad, expiresOn: null }} />;
  }
  return (
    <AdEditor
      title={title}
      storedAd={ad}
      headerAction={
        <IconButton
          icon="copy-outline"
          label={t('staffAds.duplicate')}
          onPress={() => navigation.replace('StaffAdForm', { adId: ad.id, duplicate: true })}
        />
      }
    />
  );
}
