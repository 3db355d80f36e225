import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { FloatingAddButton } from '@/components/common/FloatingAddButton';
import { RefreshErrorBanner } from '@/components/common/RefreshErrorBanner';
import { Screen } from '@/components/common/Screen';
import { ArticleList } from '@/components/library/ArticleList';
import { LanguageTabs } from '@/components/staff/LanguageTabs';
import type { ScreenProps } from '@/constants/routes';
import { useAppSelector } from '@/hooks/useAppStore';
import { useCacheRefresh } from '@/hooks/useCacheRefresh';
import { useFormatter } from '@/hooks/useFormatter';
import { useLanguage } from '@/hooks/useLanguage';
import { selectArticles } from '@/store/caches/cachesSlice';

export function StaffArticlesScreen({ navigation }: ScreenProps<'StaffArticles'>): ReactNode {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatter();
  const articles = useAppSelector(selectArticles);
  const cache = useCacheRefresh('articles');
  const [language, setLanguage] = useState(useLanguage());

  return (
    <Screen title={t('staff.tools.StaffArticles')} isScrollable={false}>
      <ArticleList
        articles={articles}
        cache={cache}
        banners={
          <>
            {cache.hasLoaded && (
              <RefreshErrorBanner error={cache.error} onRetry={cache.refresh.run} />
            )}
            <Banner tone="neutral" message={t('library.editor.unchecked')} />
          </>
        }
        filterControl={<LanguageTabs value={language} onChange={setLanguage} />}
        matchesFilter={(article) => article.language === language}
        getSubtitle={({ updatedAt }) =>
          t('library.editor.updated', { time: formatTimestamp(updatedAt) })
        }
        onOpen={({ id }) => navigation.navigate('StaffArticleForm', { articleId: id })}
      />
      <FloatingAddButton
        label={t('library.editor.add')}
        onPress={() => navigation.navigate('StaffArticleForm')}
      />
    </Screen>
  );
}
