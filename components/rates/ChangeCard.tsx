import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Layout';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import type { TileIcon } from '@/theme/icons';
import { SPACING } from '@/theme/metrics';
import type { RateChange } from '@/utils/rates/rateChanges';

interface ChangeCardProps {
  icon: TileIcon;
  title: string;
  subtitle?: string;
  changes: RateChange[];
}

/** Ruled rows, each with a value before and after. */
export function ChangeCard({ changes, ...header }: ChangeCardProps): ReactNode {
  const { t } = useTranslation();
  const noValue = t('rates.review.noValue');
  return (
    <ListCard>
      <ListRow {...header} />
      {changes.map((change) => {
        const { label } = change;
        const before = change.before ?? noValue;
        const after = change.after ?? noValue;
        return (
          <Row
            key={label}
            accessible
            role="group"
            aria-label={t('rates.review.change', { label, before, after })}
            gap="xs"
            isWrapping
            style={styles.row}
          >
            <AppText variant="detail" style={styles.shrinking}>
              {label}
            </AppText>
            <Row gap="xs" isWrapping style={styles.shrinking}>
              <AppText color="mutedText" style={styles.shrinking}>
                {before}
              </AppText>
              <Icon name="arrow-forward" size={14} />
              <AppText variant="strong" style={styles.shrinking}>
                {after}
              </AppText>
            </Row>
          </Row>
        );
      })}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', paddingVertical: SPACING.md },
  shrinking: { flexShrink: 1 },
});
