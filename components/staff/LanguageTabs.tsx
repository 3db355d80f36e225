import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SingleChoiceProps } from '@/components/common/choice';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { type Language, LANGUAGES } from '@/domain/records/fields';

/** Chooses the language of the content that staff list or edit. */
export function LanguageTabs(
  props: Pick<SingleChoiceProps<Language>, 'value' | 'onChange'>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      {...props}
      label={t('staff.contentLanguage')}
      options={LANGUAGES.map((value) => ({ value, label: t(`common.languages.${value}`) }))}
    />
  );
}
