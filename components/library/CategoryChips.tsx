import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/common/Chip';
import { Row } from '@/components/common/Layout';
import { ARTICLE_CATEGORIES, type ArticleCategory } from '@/domain/records/article';

interface CategoryChipsProps {
  /** Null selects all categories. */
  value: ArticleCategory | null;
  onChange: (category: ArticleCategory | null) => void;
}

export function CategoryChips({ value, onChange }: CategoryChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={t('library.editor.category')} gap="xs" isWrapping>
      {[null, ...ARTICLE_CATEGORIES].map((category) => (
        <Chip
          key={category ?? 'all'}
          role="radio"
          label={t(`library.categories.${category ?? 'all'}`)}
          isSelected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </Row>
  );
}
