import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecordScreen } from '@/components/common/MissingRecordScreen';
import { ArticleEditor } from '@/components/library/ArticleEditor';
import type { ScreenProps } from '@/constants/routes';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectArticles } from '@/store/caches/cachesSlice';

export function StaffArticleFormScreen({
  route: { params },
}: ScreenProps<'StaffArticleForm'>): ReactNode {
  const { t } = useTranslation();
  const articles = useAppSelector(selectArticles);
  // Read once, so that a cache refresh cannot close the editor over unsaved text.
  const [article] = useState(() => articles.find(({ id }) => id === params?.articleId));

  if (params && !article) {
    return <MissingRecordScreen title={t('library.editor.editTitle')} />;
  }
  return <ArticleEditor article={article} />;
}
