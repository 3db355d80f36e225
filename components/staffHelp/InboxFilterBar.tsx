import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DropdownChip } from '@/components/common/DropdownChip';
import { Row } from '@/components/common/Layout';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { HELP_STATUSES } from '@/domain/records/helpRequest';
import type { InboxFilters } from '@/store/api/staffHelpApi';
import { useStaffOptions } from './useStaffOptions';

interface InboxFilterBarProps {
  filters: InboxFilters;
  onChange: (filters: InboxFilters) => void;
}

export function InboxFilterBar({ filters, onChange }: InboxFilterBarProps): ReactNode {
  const { t } = useTranslation();
  const staffOptions = useStaffOptions();
  return (
    <>
      <SegmentedControl
        label={t('help.inbox.status')}
        options={[
          { value: undefined, label: t('help.inbox.all') },
          ...HELP_STATUSES.map((value) => ({ value, label: t(`help.statuses.${value}`) })),
        ]}
        value={filters.status}
        onChange={(status) => onChange({ ...filters, status })}
      />
      <Row>
        <DropdownChip
          label={t('help.inbox.assignee')}
          options={[
            { value: undefined, label: t('help.inbox.anyAssignee') },
            { value: 'none', label: t('help.inbox.unassigned') },
            ...staffOptions,
          ]}
          value={filters.assignee}
          isHighlighted={filters.assignee !== undefined}
          onChange={(assignee) => onChange({ ...filters, assignee })}
        />
      </Row>
    </>
  );
}
