import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { AppTextInput } from '@/components/common/form/AppTextInput';
import { Column } from '@/components/common/Layout';
import { QueryPlaceholder } from '@/components/common/QueryPlaceholder';
import { ScreenList } from '@/components/common/ScreenList';
import { SectionTitle } from '@/components/common/SectionTitle';
import { createArticleSearch } from '@/domain/library/articleSearch';
import { preferLanguage, sortArticles } from '@/domain/library/articleSelection';
import { LIMITS } from '@/domain/limits';
import type { Article } from '@/domain/records/article';
import type { CacheRefresh } from '@/hooks/useCacheRefresh';
import { useLanguage } from '@/hooks/useLanguage';
import { ArticleCard } from './ArticleCard';
import { useHelpAction } from './useHelpAction';

interface ArticleListProps {
  articles: Article[];
  cache: CacheRefresh;
  /** Shown under the search box. It hides during a search, which covers all of `articles`. */
  filterControl: ReactNode;
  matchesFilter: (article: Article) => boolean;
  banners?: ReactNode;
  getSubtitle?: (article: Article) => string;
  onOpen: (article: Article) => void;
}

/** Articles under their category headings, or by relevance while the search box has text. */
export function ArticleList({
  articles,
  cache,
  filterControl,
  matchesFilter,
  banners,
  getSubtitle,
  onOpen,
}: ArticleListProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const helpAction = useHelpAction();
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());
  // The compiler would group this call with its use below, and rebuild the index on each keystroke.
  const searchArticles = useMemo(() => createArticleSearch(articles), [articles]);

  const isSearching = query !== '';
  const listedArticles = isSearching
    ? preferLanguage(searchArticles(query), language)
    : sortArticles(articles.filter(matchesFilter), language);

  return (
    <ScreenList
      data={listedArticles}
      keyExtractor={(article) => article.id}
      automaticallyAdjustKeyboardInsets
      refreshing={cache.refresh.isPending}
      onRefresh={cache.refresh.run}
      renderItem={({ item, index }) => (
        <Column>
          {!isSearching && item.category !== listedArticles[index - 1]?.category && (
            <SectionTitle title={t(`library.categories.${item.category}`)} />
          )}
          <ArticleCard article={item} subtitle={getSubtitle?.(item)} onPress={() => onOpen(item)} />
        </Column>
      )}
      ListHeaderComponent={
        <>
          {banners}
          <AppTextInput
            role="searchbox"
            label={t('library.search')}
            isLabelHidden
            placeholder={t('library.searchPlaceholder')}
            icon="search-outline"
            returnKeyType="search"
            clearButtonMode="while-editing"
            autoCapitalize="none"
            maxLength={LIMITS.titleLength}
            value={searchText}
            onChangeText={setSearchText}
          />
          {!isSearching && filterControl}
        </>
      }
      ListEmptyComponent={
        cache.hasLoaded ? (
          <EmptyState
            icon={{ name: isSearching ? 'search-outline' : 'book-outline', color: 'indigo' }}
            title={t(isSearching ? 'library.noResults.title' : 'library.noArticles')}
            message={isSearching ? t('library.noResults.message') : undefined}
            action={helpAction}
          />
        ) : (
          <QueryPlaceholder error={cache.error} onRetry={cache.refresh.run} />
        )
      }
    />
  );
}
