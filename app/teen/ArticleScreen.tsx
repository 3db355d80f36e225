import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { CardHeader } from '@/components/common/CardHeader';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryPlaceholder } from '@/components/common/QueryPlaceholder';
import { Screen } from '@/components/common/Screen';
import { ArticleView } from '@/components/library/ArticleView';
import { useHelpAction } from '@/components/library/useHelpAction';
import type { ScreenProps } from '@/constants/routes';
import { preferLanguage } from '@/domain/library/articleSelection';
import { useAppSelector } from '@/hooks/useAppStore';
import { useCacheRefresh } from '@/hooks/useCacheRefresh';
import { useLanguage } from '@/hooks/useLanguage';
import { selectArticles } from '@/store/caches/cachesSlice';
import { DESTINATION_ICONS } from '@/theme/icons';

export function ArticleScreen({
  route: { params },
  navigation,
}: ScreenProps<'Article'>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const articles = useAppSelector(selectArticles);
  const cache = useCacheRefresh('articles');
  const article =
    'topic' in params
      ? preferLanguage(articles, language).find(({ topic }) => topic === params.topic)
      : articles.find(({ id }) => id === params.articleId);
  const helpAction = useHelpAction(article?.category);

  return (
    <Screen title={t('library.articleTitle')}>
      {article && <ArticleView article={article} />}
      {!cache.hasLoaded && <QueryPlaceholder error={cache.error} onRetry={cache.refresh.run} />}
      {cache.hasLoaded && !article && (
        <EmptyState
          icon={DESTINATION_ICONS.Library}
          title={t('library.missing.title')}
          message={t('library.missing.message')}
          action={{
            label: t('library.missing.action'),
            icon: 'arrow-forward',
            onPress: () => navigation.popTo('Drawer', { screen: 'Library' }),
          }}
        />
      )}
      {helpAction && (
        <Card>
          <CardHeader
            icon={DESTINATION_ICONS.Help}
            title={t('library.help.title')}
            subtitle={t('library.help.message')}
          />
          <Button {...helpAction} icon="arrow-forward" variant="secondary" />
        </Card>
      )}
      {article && (
        <AppText variant="detail" isCentered>
          {t('library.disclaimer')}
        </AppText>
      )}
    </Screen>
  );
}
