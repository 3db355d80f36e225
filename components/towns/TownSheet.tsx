import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { BottomSheet } from '@/components/common/BottomSheet';
import { EmptyState } from '@/components/common/EmptyState';
import { AppTextInput } from '@/components/common/form/AppTextInput';
import { RadioGroup } from '@/components/common/RadioGroup';
import { LIMITS } from '@/domain/limits';
import { useLanguage } from '@/hooks/useLanguage';
import { searchTowns } from '@/utils/towns/searchTowns';

const MAX_RESULTS = 20;

interface TownSheetProps {
  title: string;
  isVisible: boolean;
  /** A town's English name, like the argument of `onSelect`. */
  selectedCity: string;
  onSelect: (city: string) => void;
  onClose: () => void;
}

export function TownSheet({
  title,
  isVisible,
  selectedCity,
  onSelect,
  onClose,
}: TownSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const searchRef = useRef<TextInput>(null);
  const [query, setQuery] = useState('');
  const options = searchTowns(query)
    .slice(0, MAX_RESULTS)
    .map((town) => ({ value: town.names.en, label: town.names[language] }));

  function closeSheet(): void {
    setQuery('');
    onClose();
  }

  function selectCity(city: string): void {
    closeSheet();
    onSelect(city);
  }

  return (
    <BottomSheet
      isFullHeight
      isVisible={isVisible}
      title={title}
      onShow={() => searchRef.current?.focus()}
      onClose={closeSheet}
    >
      <AppTextInput
        ref={searchRef}
        isLabelHidden
        label={t('board.towns.search')}
        placeholder={t('board.towns.search')}
        icon="search-outline"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={LIMITS.nameLength}
        value={query}
        onChangeText={setQuery}
      />
      {options.length > 0 ? (
        <RadioGroup label={title} options={options} value={selectedCity} onChange={selectCity} />
      ) : (
        <EmptyState
          icon={{ name: 'location-outline', color: 'gray' }}
          title={t('board.towns.noMatch')}
          message={t('board.towns.noMatchHint')}
        />
      )}
      <AppText variant="detail" isCentered>
        {t('board.towns.credit')}
      </AppText>
    </BottomSheet>
  );
}
