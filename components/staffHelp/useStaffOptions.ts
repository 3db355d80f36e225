import { useTranslation } from 'react-i18next';
import type { ChoiceOption } from '@/components/common/choice';
import { useSignedInUser } from '@/hooks/useSignedInUser';
import { useListStaffMembersQuery } from '@/store/api/staffHelpApi';

/** The staff members as choices by id, starting with the signed-in one. */
export function useStaffOptions(): ChoiceOption<string>[] {
  const { t } = useTranslation();
  const user = useSignedInUser();
  const { data: members = [] } = useListStaffMembersQuery({});
  const colleagues = members.filter((member) => member.id !== user.id);
  return [
    { value: user.id, label: t('help.inbox.me') },
    ...colleagues.map(({ id, name }) => ({ value: id, label: name || t('help.unnamedStaff') })),
  ];
}
