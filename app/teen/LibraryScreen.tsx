import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/common/Screen';
import { ArticleList } from '@/components/library/ArticleList';
import { CategoryChips } from '@/components/library/CategoryChips';
import { preferLanguage } from '@/domain/library/articleSelection';
import type { ArticleCategory } from '@/domain/records/article';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { useCacheRefresh } from '@/hooks/useCacheRefresh';
import { useLanguage } from '@/hooks/useLanguage';
import { selectArticles } from '@/store/caches/cachesSlice';

export function LibraryScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const language = useLanguage();
  const articles = useAppSelector(selectArticles);
  const cache = useCacheRefresh('articles');
  const [category, setCategory] = useState<ArticleCategory | null>(null);
  const preferredArticles = new Set(preferLanguage(articles, language));

  return (
    <Screen title={t('common.destinations.Library')} isScrollable={false}>
      <ArticleList
        articles={articles}
        cache={cache}
        filterControl={<CategoryChips value={category} onChange={setCategory} />}
        matchesFilter={(article) =>
          preferredArticles.has(article) && (category === null || article.category === category)
        }
        onOpen={(article) => navigation.navigate('Article', { articleId: article.id })}
      />
    </Screen>
  );
}
