import type { TFunction } from 'i18next';
import type { StaffMember } from '@/domain/records/helpRequest';

export function describeAssignee(assignee: StaffMember | null, t: TFunction): string {
  return assignee
    ? t('help.inbox.assignedTo', { name: assignee.name || t('help.unnamedStaff') })
    : t('help.inbox.unassigned');
}
