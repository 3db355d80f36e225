import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName, TileIcon } from '@/theme/icons';
import { SPACING } from '@/theme/metrics';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Column } from './Layout';

interface EmptyStateProps {
  icon: TileIcon;
  title: string;
  message?: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <Column gap="lg" style={styles.container}>
      <Column gap="sm" style={styles.summary}>
        <IconTile icon={icon} size={52} />
        <AppText variant="section" isCentered>
          {title}
        </AppText>
        {message ? (
          <AppText color="mutedText" isCentered>
            {message}
          </AppText>
        ) : null}
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.xl, paddingHorizontal: SPACING.sm },
  summary: { alignItems: 'center' },
});
