import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppTextInput } from '@/components/common/form/AppTextInput';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { LIMITS } from '@/domain/limits';
import { AD_STATUSES, type AdStatus } from '@/domain/records/jobAd';

export interface AdSearch {
  text: string;
  /** Undefined matches every status. */
  status: AdStatus | undefined;
}

interface AdSearchBarProps {
  search: AdSearch;
  onChange: (search: AdSearch) => void;
}

export function AdSearchBar({ search, onChange }: AdSearchBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <AppTextInput
        isLabelHidden
        label={t('staffAds.search')}
        placeholder={t('staffAds.searchPlaceholder')}
        icon="search-outline"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={LIMITS.nameLength}
        value={search.text}
        onChangeText={(text) => onChange({ ...search, text })}
      />
      <SegmentedControl
        label={t('staffAds.status')}
        options={[undefined, ...AD_STATUSES].map((value) => ({
          value,
          label: t(`staffAds.tabs.${value ?? 'all'}`),
        }))}
        value={search.status}
        onChange={(status) => onChange({ ...search, status })}
      />
    </>
  );
}
