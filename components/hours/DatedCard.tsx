import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Column, Row } from '@/components/common/Layout';
import { useAppTheme } from '@/context/AppThemeContext';
import { getDayOfMonth, getWeekday } from '@/domain/calendar';
import { useFormatter } from '@/hooks/useFormatter';
import { SPACING } from '@/theme/metrics';
import { type DayTone, getDayColors } from './dayTone';

interface DatedCardProps {
  date: string;
  tone: DayTone;
  title: string;
  subtitle: string;
  trailing?: ReactNode;
  /** Shown under the title row. */
  children?: ReactNode;
}

/** A row of the month's list, with its date in a tinted block. */
export function DatedCard({
  date,
  tone,
  title,
  subtitle,
  trailing,
  children,
}: DatedCardProps): ReactNode {
  const { formatShortWeekday } = useFormatter();
  const { text: color, fill } = getDayColors(tone, useAppTheme().colors);
  return (
    <Card style={styles.card}>
      <View style={[styles.dateBlock, { backgroundColor: fill }]}>
        <AppText variant="headline" style={[styles.dayOfMonth, { color }]}>
          {getDayOfMonth(date)}
        </AppText>
        <AppText variant="caption" style={{ color }}>
          {formatShortWeekday(getWeekday(date))}
        </AppText>
      </View>
      <Column gap="xs" isFlexible style={styles.content}>
        <Row gap="sm">
          <Column gap="none" isFlexible>
            <AppText variant="strong">{title}</AppText>
            <AppText variant="detail">{subtitle}</AppText>
          </Column>
          {trailing}
        </Row>
        {children}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: 0, overflow: 'hidden' },
  dateBlock: { minWidth: 60, alignItems: 'center', justifyContent: 'center', padding: SPACING.xs },
  dayOfMonth: { fontSize: 23, lineHeight: 28 },
  content: { paddingHorizontal: SPACING.md, paddingVertical: 10 },
});
