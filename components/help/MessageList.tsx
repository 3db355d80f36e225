import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Layout';
import { useAppTheme } from '@/context/AppThemeContext';
import type { HelpReply, HelpRequest } from '@/domain/records/helpRequest';
import { useFormatter } from '@/hooks/useFormatter';
import { CORNER_RADIUS, SPACING } from '@/theme/metrics';

interface MessageListProps {
  request: Pick<HelpRequest, 'id' | 'body' | 'createdAt' | 'replies'>;
  viewerRole: HelpReply['role'];
  teenLabel: string;
}

export function MessageList({ request, viewerRole, teenLabel }: MessageListProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatTimestamp } = useFormatter();
  const messages: HelpReply[] = [
    { id: request.id, role: 'teen', by: '', text: request.body, at: request.createdAt },
    ...request.replies,
  ];

  return messages.map(({ id, role, by, text, at }) => {
    const isOwn = role === viewerRole;
    return (
      <Column
        key={id}
        gap="xs"
        style={[
          styles.message,
          isOwn ? styles.own : styles.other,
          { backgroundColor: isOwn ? colors.accentTint : colors.field },
        ]}
      >
        <AppText variant="label">
          {role === 'teen' ? teenLabel : by || t('help.unnamedStaff')}
        </AppText>
        <AppText selectable hasOwnDirection>
          {text}
        </AppText>
        <AppText variant="detail">{formatTimestamp(at)}</AppText>
      </Column>
    );
  });
}

const styles = StyleSheet.create({
  message: { padding: SPACING.md, borderRadius: CORNER_RADIUS },
  own: { marginStart: SPACING.xl },
  other: { marginEnd: SPACING.xl },
});
