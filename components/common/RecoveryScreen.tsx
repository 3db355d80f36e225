import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useAppTheme } from '@/context/AppThemeContext';
import { CONTENT_COLUMN, SPACING } from '@/theme/metrics';
import { EmptyState } from './EmptyState';

interface RecoveryScreenProps {
  cause: 'crash' | 'storageUnreadable';
  onRetry: () => void;
}

/** Replaces the whole app after a failure that leaves nothing to navigate to. */
export function RecoveryScreen({ cause, onRetry }: RecoveryScreenProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <ScrollView style={{ backgroundColor: colors.page }} contentContainerStyle={styles.content}>
      <EmptyState
        icon={{ name: 'construct-outline', color: 'amber' }}
        title={t(`common.${cause}.title`)}
        message={t(`common.${cause}.message`)}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, flexGrow: 1, justifyContent: 'center', padding: SPACING.xl },
});
