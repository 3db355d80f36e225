import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { Icon } from '@/components/common/Icon';
import { Column, Row } from '@/components/common/Layout';
import type { JobLog } from '@/domain/records/jobLog';
import { hasUnsettledShifts } from '@/domain/shifts/unsettledShifts';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatter } from '@/hooks/useFormatter';
import { usePayLedger } from '@/hooks/usePayLedger';
import { BelowMinimumBanner } from './BelowMinimumBanner';
import { JobCardHeader } from './JobCardHeader';

/** An active or ended job. It opens the job's hours. */
export function JobCard({ log }: { log: JobLog }): ReactNode {
  const { workplace, shifts, settlement } = log;
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useAppNavigation();
  const ledger = usePayLedger(workplace.id);
  const hasFlaggedShifts =
    ledger && (ledger.overlappingShifts.length > 0 || hasUnsettledShifts(log, ledger));

  return (
    <Card onPress={() => navigation.navigate('Hours', { workplaceId: workplace.id })}>
      <JobCardHeader workplace={workplace} />
      <BelowMinimumBanner workplace={workplace} hasArticleLink={false} />
      {hasFlaggedShifts && <Banner tone="warning" title={t('jobs.checkShifts')} />}
      <Divider />
      <Row gap="xs">
        <Column isFlexible>
          <AppText variant="detail">
            {settlement
              ? t('jobs.until', { date: formatDate(settlement.endDate) })
              : t('jobs.since', { date: formatDate(workplace.startDate) })}
          </AppText>
        </Column>
        <AppText variant="detail">{t('common.shifts', { count: shifts.length })}</AppText>
        <Icon name="chevron-forward" size={16} />
      </Row>
    </Card>
  );
}
