import type { TFunction } from 'i18next';
import type { PayClaim } from '@/domain/evidence/payClaim';
import type { Formatter } from '../formatter';
import { describeSettlementLine } from '../pay/settlementWording';

export function createEmployerMessage(
  { shortMonths, endOfWorkLines, total }: PayClaim,
  senderName: string,
  t: TFunction,
  formatter: Formatter,
): string {
  const { formatDuration, formatMoney, formatMonth } = formatter;
  const items = [
    ...shortMonths.map(({ month, minutes, gross, actualPaid, shortfall }) =>
      t('evidence.message.shortMonth', {
        month: formatMonth(month),
        hours: formatDuration(minutes),
        gross: formatMoney(gross),
        paid: formatMoney(actualPaid ?? 0),
        shortfall: formatMoney(shortfall),
      }),
    ),
    ...endOfWorkLines.map((line) =>
      t('evidence.message.endOfWorkLine', {
        label: describeSettlementLine(line, t, formatter).label,
        amount: formatMoney(line.amount),
      }),
    ),
  ];
  return [
    t('evidence.message.opening'),
    ...items,
    ...(items.length > 1 ? [t('evidence.message.total', { total: formatMoney(total) })] : []),
    `${t('evidence.message.closing')}\n${senderName}`.trim(),
  ].join('\n\n');
}
