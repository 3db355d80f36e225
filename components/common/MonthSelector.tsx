import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { offsetMonth } from '@/domain/calendar';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatter } from '@/hooks/useFormatter';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconButton } from './IconButton';

interface MonthSelectorProps {
  month: string;
  firstMonth?: string;
  lastMonth: string;
  onChange: (month: string) => void;
}

export function MonthSelector({
  month,
  firstMonth,
  lastMonth,
  onChange,
}: MonthSelectorProps): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  useAnnouncement(formatMonth(month));
  return (
    <Card style={styles.card}>
      <IconButton
        icon="chevron-back"
        label={t('common.previousMonth')}
        isDisabled={firstMonth !== undefined && month <= firstMonth}
        onPress={() => onChange(offsetMonth(month, -1))}
      />
      <AppText variant="value" isCentered style={styles.month}>
        {formatMonth(month)}
      </AppText>
      <IconButton
        icon="chevron-forward"
        label={t('common.nextMonth')}
        isDisabled={month >= lastMonth}
        onPress={() => onChange(offsetMonth(month, 1))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  month: { flex: 1 },
});
