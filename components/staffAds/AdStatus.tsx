import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/common/Badge';
import { Banner } from '@/components/common/Banner';
import { isExpired } from '@/domain/board/expiry';
import type { AdStatus, JobAd } from '@/domain/records/jobAd';
import type { Tone } from '@/theme/colors';

type DisplayStatus = AdStatus | 'expired';

const STATUS_TONES: Record<DisplayStatus, Tone> = {
  draft: 'warning',
  published: 'success',
  expired: 'danger',
  closed: 'neutral',
};

interface AdStatusProps {
  ad: JobAd;
  today: string;
}

function getDisplayStatus({ ad, today }: AdStatusProps): DisplayStatus {
  return ad.status === 'published' && isExpired(ad, today) ? 'expired' : ad.status;
}

export function AdStatusBadge(props: AdStatusProps): ReactNode {
  const { t } = useTranslation();
  const status = getDisplayStatus(props);
  return <Badge tone={STATUS_TONES[status]} label={t(`staffAds.statuses.${status}`)} />;
}

export function AdStatusBanner(props: AdStatusProps): ReactNode {
  const { t } = useTranslation();
  const status = getDisplayStatus(props);
  return <Banner tone={STATUS_TONES[status]} message={t(`staffAds.visibility.${status}`)} />;
}
