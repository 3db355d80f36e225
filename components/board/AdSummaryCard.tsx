import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { CardHeader } from '@/components/common/CardHeader';
import { Divider } from '@/components/common/Divider';
import { Row } from '@/components/common/Layout';
import { StatRow } from '@/components/common/StatRow';
import { getDistanceKm } from '@/domain/board/ranking';
import type { JobAd } from '@/domain/records/jobAd';
import { useFormatter } from '@/hooks/useFormatter';
import { useLanguage } from '@/hooks/useLanguage';
import { JOB_TYPE_ICONS } from '@/theme/icons';
import { getTownName } from '@/utils/towns/towns';
import { useBoardOrigin } from './useBoardOrigin';

export function AdSummaryCard({ ad }: { ad: JobAd }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatTimeRange } = useFormatter();
  const language = useLanguage();
  const origin = useBoardOrigin();

  const stats = [
    { label: t('board.ad.wage'), value: formatMoney(ad.hourlyWage) },
    {
      label: t('board.ad.hours'),
      value: ad.hours ? formatTimeRange(ad.hours.start, ad.hours.end) : t('board.tags.flexible'),
    },
  ];
  if (origin) {
    const distanceKm = getDistanceKm(origin, ad).toFixed(1);
    stats.push({ label: t('board.filters.distance'), value: t('board.distance', { distanceKm }) });
  }

  return (
    <Card>
      <CardHeader
        isProminent
        icon={JOB_TYPE_ICONS[ad.type]}
        title={ad.employer}
        subtitle={[ad.address, getTownName(ad.city, language)].filter(Boolean).join(', ')}
      />
      <Divider />
      <StatRow stats={stats} />
      {ad.description !== '' && (
        <>
          <Divider />
          <AppText hasOwnDirection selectable>
            {ad.description}
          </AppText>
        </>
      )}
      {ad.tags.length > 0 && (
        <Row gap="xs" isWrapping>
          {ad.tags.map((tag) => (
            <Badge key={tag} label={t(`board.tags.${tag}`)} />
          ))}
        </Row>
      )}
    </Card>
  );
}
