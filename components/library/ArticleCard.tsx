import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { Column, Row } from '@/components/common/Layout';
import { replacePlaceholders } from '@/domain/library/placeholders';
import { extractPlainText } from '@/domain/library/plainText';
import type { Article } from '@/domain/records/article';
import { SPACING } from '@/theme/metrics';
import { getArticleIcon } from './articleIcons';
import { useFormatAmount } from './useFormatAmount';

/** Bounded, because a screen reader reads all of a card's text. */
const FIRST_SENTENCE_PATTERN = /^.{1,200}?[.!?](?= |$)|^.{1,200}/;

interface ArticleCardProps {
  article: Article;
  /** Defaults to the article's first sentence. */
  subtitle?: string;
  onPress: () => void;
}

export function ArticleCard({ article, subtitle, onPress }: ArticleCardProps): ReactNode {
  const formatAmount = useFormatAmount(article.language);
  const text = extractPlainText(replacePlaceholders(article.body, formatAmount));
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row>
        <IconTile icon={getArticleIcon(article)} />
        <Column gap="none" isFlexible>
          <AppText variant="strong" hasOwnDirection>
            {article.title}
          </AppText>
          <AppText variant="detail" numberOfLines={2} hasOwnDirection>
            {subtitle ?? FIRST_SENTENCE_PATTERN.exec(text)?.[0]}
          </AppText>
        </Column>
        <Icon name="chevron-forward" size={18} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
});
