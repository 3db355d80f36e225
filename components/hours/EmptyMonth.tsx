import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatter } from '@/hooks/useFormatter';
import type { JobMonthProps } from './jobMonthProps';

export function EmptyMonth({ log, month }: Omit<JobMonthProps, 'ledger'>): ReactNode {
  const { t } = useTranslation();
  const { formatMonthName } = useFormatter();
  const navigation = useAppNavigation();
  const isEditable = log.settlement === null;
  return (
    <ListCard>
      <ListRow
        icon={{ name: 'time-outline', color: 'orange' }}
        title={t('hours.empty.title', { month: formatMonthName(month) })}
        subtitle={isEditable ? t('hours.empty.message') : undefined}
      />
      {isEditable && (
        <ListRow
          icon={{ name: 'calendar-outline', color: 'indigo' }}
          title={t('hours.empty.catchUpTitle')}
          subtitle={t('hours.empty.catchUpMessage')}
          onPress={() => navigation.navigate('CatchUp', { workplaceId: log.workplace.id })}
        />
      )}
    </ListCard>
  );
}
