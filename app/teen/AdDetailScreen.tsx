import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AdRightsPanel } from '@/components/board/AdRightsPanel';
import { AdSummaryCard } from '@/components/board/AdSummaryCard';
import { QuestionsSheet } from '@/components/board/QuestionsSheet';
import { useApplication } from '@/components/board/useApplication';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { MissingRecordScreen } from '@/components/common/MissingRecordScreen';
import { Screen } from '@/components/common/Screen';
import type { ScreenProps } from '@/constants/routes';
import { isExpired } from '@/domain/board/expiry';
import { useAppSelector } from '@/hooks/useAppStore';
import { useToday } from '@/hooks/useClock';
import { selectAds } from '@/store/caches/cachesSlice';

export function AdDetailScreen({ route, navigation }: ScreenProps<'AdDetail'>): ReactNode {
  const { t } = useTranslation();
  const { adId } = route.params;
  const ad = useAppSelector(selectAds).find(({ id }) => id === adId);
  const today = useToday();
  const application = useApplication(adId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (!ad || isExpired(ad, today)) {
    return <MissingRecordScreen title={t('board.ad.title')} />;
  }
  return (
    <Screen
      title={ad.title}
      footer={
        <Button
          label={t('board.ad.contact')}
          icon="call-outline"
          onPress={() => setIsSheetOpen(true)}
        />
      }
    >
      {application?.status === 'applied' && (
        <Banner
          tone="success"
          title={t('board.ad.saved')}
          message={t('board.ad.savedHint')}
          onPress={() => navigation.popTo('Drawer', { screen: 'MyJobs' })}
        />
      )}
      <AdSummaryCard ad={ad} />
      <AdRightsPanel ad={ad} />
      <QuestionsSheet ad={ad} isVisible={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </Screen>
  );
}
