import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { Column } from '@/components/common/Layout';
import { StatRow } from '@/components/common/StatRow';
import type { SettlementStatement } from '@/domain/records/settlement';
import { useFormatter } from '@/hooks/useFormatter';
import { describeEnding, describeMonths } from '@/utils/pay/settlementWording';
import { TotalFigure } from './TotalFigure';

export interface SettlementSummaryProps {
  statement: SettlementStatement;
  employer: string;
}

export function SettlementSummary({ statement, employer }: SettlementSummaryProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const months = describeMonths(statement.monthsWorked, t, formatter);
  return (
    <Card>
      <Column gap="none">
        <TotalFigure label={t('settlement.total')} amount={statement.total} />
        <AppText variant="detail">
          {describeEnding(statement, t)} · {t('settlement.seniority', { months, employer })}
        </AppText>
      </Column>
      <Divider />
      <StatRow
        stats={[
          {
            label: t('settlement.hoursWorked'),
            value: formatter.formatDuration(statement.minutesWorked),
          },
          { label: t('settlement.lastDay'), value: formatter.formatDate(statement.endDate) },
        ]}
      />
    </Card>
  );
}
