import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { formatPlaceholder, PLACEHOLDER_NAMES } from '@/domain/library/placeholders';
import { useFormatter } from '@/hooks/useFormatter';
import { useLanguage } from '@/hooks/useLanguage';
import { useFormatAmount } from './useFormatAmount';

/** Lists each placeholder with its meaning and today's amount. */
export function PlaceholderPicker({
  onPick,
}: {
  onPick: (placeholder: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { isolateLtr } = useFormatter();
  const formatAmount = useFormatAmount(useLanguage());
  return (
    <>
      <AppText variant="detail">{t('library.placeholders.explanation')}</AppText>
      <ListCard>
        {PLACEHOLDER_NAMES.map((name) => (
          <ListRow
            key={name}
            title={t(`library.placeholders.names.${name}`)}
            subtitle={isolateLtr(formatPlaceholder(name))}
            trailing={<AppText variant="strong">{formatAmount(name)}</AppText>}
            onPress={() => onPick(formatPlaceholder(name))}
          />
        ))}
      </ListCard>
    </>
  );
}
