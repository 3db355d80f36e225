import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Layout';
import { ListCard } from '@/components/common/ListCard';
import { SectionTitle } from '@/components/common/SectionTitle';
import { useFormatter } from '@/hooks/useFormatter';
import { TILE_COLORS } from '@/theme/colors';
import {
  describePossibleClaim,
  describeSettlementLine,
  describeSettlementNote,
} from '@/utils/pay/settlementWording';
import { PayRowItem, type TopicLinkProps } from './PayRowItem';
import { SettlementSummary, type SettlementSummaryProps } from './SettlementSummary';

interface SettlementViewProps extends SettlementSummaryProps, TopicLinkProps {
  /** Shown directly under the lines. */
  children?: ReactNode;
}

export function SettlementView({
  statement,
  employer,
  onOpenTopic,
  children,
}: SettlementViewProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const lineRows = statement.lines.map((line) => describeSettlementLine(line, t, formatter));
  const claimRows = statement.possibleClaims.map((claim) =>
    describePossibleClaim(claim, t, formatter),
  );

  return (
    <>
      <SettlementSummary statement={statement} employer={employer} />
      <ListCard>
        {lineRows.map((row) => (
          <PayRowItem key={row.key} row={row} onOpenTopic={onOpenTopic} />
        ))}
      </ListCard>
      {children}
      {claimRows.length > 0 && (
        <>
          <SectionTitle title={t('settlement.claimsTitle')} />
          <AppText variant="detail">{t('settlement.claimsHint')}</AppText>
          <ListCard>
            {claimRows.map((row) => (
              <PayRowItem key={row.key} row={row} onOpenTopic={onOpenTopic} />
            ))}
          </ListCard>
        </>
      )}
      {statement.notes.length > 0 && (
        <>
          <SectionTitle title={t('settlement.notesTitle')} />
          <Card>
            {statement.notes.map((note) => (
              <Row key={note.kind} style={styles.note}>
                <Icon name="information-circle" color={TILE_COLORS.sky} />
                <AppText style={styles.noteText}>
                  {describeSettlementNote(note, t, formatter)}
                </AppText>
              </Row>
            ))}
          </Card>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { alignItems: 'flex-start' },
  noteText: { flex: 1 },
});
