import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Divider } from '@/components/common/Divider';
import { IconTile } from '@/components/common/IconTile';
import { Column, Row } from '@/components/common/Layout';
import { replacePlaceholders } from '@/domain/library/placeholders';
import type { ArticleContent } from '@/domain/records/article';
import { getTextDirection } from '@/locales/textDirection';
import { ArticleBody } from './ArticleBody';
import { getArticleIcon } from './articleIcons';
import { useFormatAmount } from './useFormatAmount';

/** An article with today's amounts, laid out in the direction of its own language. */
export function ArticleView({ article }: { article: ArticleContent }): ReactNode {
  const { t } = useTranslation();
  const formatAmount = useFormatAmount(article.language);
  const direction = getTextDirection(article.language);
  const textStyle = { writingDirection: direction } as const;
  return (
    <Column gap="lg" style={{ direction }}>
      <Row>
        <IconTile icon={getArticleIcon(article)} size={52} />
        <Column gap="none" isFlexible>
          <AppText variant="caption" style={textStyle}>
            {t(`library.categories.${article.category}`, { lng: article.language })}
          </AppText>
          <AppText role="heading" variant="title" style={textStyle}>
            {article.title}
          </AppText>
        </Column>
      </Row>
      <Divider />
      <ArticleBody html={replacePlaceholders(article.body, formatAmount)} direction={direction} />
    </Column>
  );
}
