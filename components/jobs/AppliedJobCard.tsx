import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Layout';
import { TextButton } from '@/components/common/TextButton';
import type { JobLog } from '@/domain/records/jobLog';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectAds } from '@/store/caches/cachesSlice';
import { SPACING } from '@/theme/metrics';
import { BelowMinimumBanner } from './BelowMinimumBanner';
import { JobCardHeader } from './JobCardHeader';
import { RemoveJobButton } from './RemoveJobButton';
import { useJobRemoval } from './useJobRemoval';

export function AppliedJobCard({ log }: { log: JobLog }): ReactNode {
  const { workplace } = log;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const removal = useJobRemoval();
  const cachedAd = useAppSelector(selectAds).find((ad) => ad.id === workplace.adId);

  return (
    <Card style={styles.card}>
      <JobCardHeader workplace={workplace} />
      <BelowMinimumBanner workplace={workplace} />
      <Button
        label={t('jobs.gotJob')}
        icon="checkmark"
        variant="secondary"
        onPress={() => navigation.navigate('JobForm', { workplaceId: workplace.id })}
      />
      <Row isWrapping style={styles.actions}>
        {cachedAd && (
          <TextButton
            label={t('jobs.openAd')}
            icon="document-text-outline"
            onPress={() => navigation.navigate('AdDetail', { adId: cachedAd.id })}
          />
        )}
        <RemoveJobButton log={log} onConfirm={removal.run} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.xs },
  actions: { justifyContent: 'space-evenly', marginTop: -SPACING.sm },
});
