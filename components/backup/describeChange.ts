import type { TFunction } from 'i18next';
import type { LostEdit, PendingChange } from '@/store/sync/syncSelectors';
import type { Formatter } from '@/utils/formatter';

type Change = PendingChange | LostEdit;

function describeContent({ kind, record }: Change, formatter: Formatter): string | null {
  if (record.deleted) {
    return null;
  }
  switch (kind) {
    case 'workplaces':
      return null;
    case 'shifts':
      return `${formatter.formatShortDate(record.date)}, ${formatter.formatTimeRange(record.start, record.end)}`;
    case 'leaves':
      return formatter.formatShortDate(record.from);
    case 'monthChecks':
      return formatter.formatMonth(record.month);
    case 'settlements':
      return formatter.formatDate(record.endDate);
  }
}

export function describeChange(change: Change, t: TFunction, formatter: Formatter): string {
  const kind = t(`backup.kinds.${change.kind}`);
  const label = change.record.deleted ? t('backup.deletedRecord', { kind }) : kind;
  return [label, change.employer, describeContent(change, formatter)].filter(Boolean).join(' · ');
}
