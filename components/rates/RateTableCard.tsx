import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { CardHeader } from '@/components/common/CardHeader';
import { Divider } from '@/components/common/Divider';
import { StatRow } from '@/components/common/StatRow';
import type { RateTableStatus } from '@/domain/rateTables/tableStatus';
import type { RateTable } from '@/domain/records/rateTable';
import { useFormatter } from '@/hooks/useFormatter';
import type { TileColor, Tone } from '@/theme/colors';

const STATUS_COLORS: Record<RateTableStatus, { tone: Tone; tileColor: TileColor }> = {
  past: { tone: 'neutral', tileColor: 'gray' },
  inForce: { tone: 'success', tileColor: 'green' },
  future: { tone: 'warning', tileColor: 'amber' },
};

interface RateTableCardProps {
  table: RateTable;
  status: RateTableStatus;
  onPress: () => void;
}

export function RateTableCard({ table, status, onPress }: RateTableCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const { tone, tileColor } = STATUS_COLORS[status];
  return (
    <Card onPress={onPress}>
      <CardHeader
        icon={{ name: 'calculator-outline', color: tileColor }}
        title={t('rates.tableTitle', { date: formatDate(table.validFrom) })}
        subtitle={
          table.confirmedOn
            ? t('rates.confirmed', { date: formatDate(table.confirmedOn) })
            : t('rates.unconfirmed')
        }
        trailing={<Badge label={t(`rates.statuses.${status}`)} tone={tone} />}
      />
      <Divider />
      <StatRow
        stats={table.youthMinWageByAge.map(({ age, hourly }) => ({
          label: t('rates.fromAge', { age }),
          value: formatMoney(hourly),
        }))}
      />
    </Card>
  );
}
