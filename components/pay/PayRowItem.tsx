import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Column, Row } from '@/components/common/Layout';
import { Touchable } from '@/components/common/Touchable';
import { useAppTheme } from '@/context/AppThemeContext';
import type { ArticleTopic } from '@/domain/records/article';
import { useFormatter } from '@/hooks/useFormatter';
import { SPACING } from '@/theme/metrics';
import type { PayRow } from '@/utils/pay/payWording';

export interface TopicLinkProps {
  /** Makes each line a link to its article. */
  onOpenTopic?: (topic: ArticleTopic) => void;
}

export function PayRowItem({ row, onOpenTopic }: TopicLinkProps & { row: PayRow }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatMoney } = useFormatter();
  const { topic } = row;
  const openArticle = onOpenTopic && topic && ((): void => onOpenTopic(topic));

  const content = (
    <Column gap="none">
      <Row>
        <Row gap="xs" isFlexible>
          <AppText variant="strong" style={styles.label}>
            {row.label}
          </AppText>
          {openArticle && (
            <Icon name="information-circle-outline" size={15} color={colors.mutedText} />
          )}
        </Row>
        <AppText variant="strong" color={row.amount === 0 ? 'mutedText' : 'text'}>
          {formatMoney(row.amount)}
        </AppText>
      </Row>
      {row.working.map((text, index) => (
        <AppText key={index} variant="detail">
          {text}
        </AppText>
      ))}
    </Column>
  );

  if (openArticle) {
    return (
      <Touchable
        accessibilityHint={t('payslip.openArticle')}
        onPress={openArticle}
        style={styles.row}
      >
        {content}
      </Touchable>
    );
  }
  return (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  label: { flexShrink: 1 },
});
