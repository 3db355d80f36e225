import { useTranslation } from 'react-i18next';
import { getPlaceholderAmount, type PlaceholderName } from '@/domain/library/placeholders';
import { findRateTable } from '@/domain/rateTables/lookup';
import type { Language } from '@/domain/records/fields';
import { useAppSelector } from '@/hooks/useAppStore';
import { useToday } from '@/hooks/useClock';
import { selectRateTables } from '@/store/caches/cachesSlice';
import { FORMATTERS } from '@/utils/formatter';

/** Returns a function that formats a placeholder's amount in today's rate table, in `language`. */
export function useFormatAmount(language: Language): (name: PlaceholderName) => string {
  const { t } = useTranslation();
  const table = findRateTable(useAppSelector(selectRateTables), useToday());
  return (name) =>
    table
      ? FORMATTERS[language].formatMoney(getPlaceholderAmount(name, table))
      : t('library.amountUnavailable', { lng: language });
}
