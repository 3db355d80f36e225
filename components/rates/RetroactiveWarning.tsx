import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';

/** Warns when a save would reprice shifts that teens may have logged already. */
export function RetroactiveWarning({ affectedFrom }: { affectedFrom: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  if (affectedFrom > today) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      title={t('rates.retroactive.title')}
      message={t('rates.retroactive.message', { date: formatDate(affectedFrom) })}
    />
  );
}
