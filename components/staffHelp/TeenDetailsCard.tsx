import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { useServices } from '@/context/ServicesContext';
import type { StaffHelpRequest } from '@/domain/records/helpRequest';
import { isEmailContact } from '@/domain/records/user';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatter } from '@/hooks/useFormatter';

/** How to reach the teen, and the job's records when they are shared. */
export function TeenDetailsCard({ request }: { request: StaffHelpRequest }): ReactNode {
  const { t } = useTranslation();
  const { links } = useServices();
  const { formatContact } = useFormatter();
  const navigation = useAppNavigation();
  const { contact } = request.teen;
  const isEmail = isEmailContact(contact);
  const contactUrl = isEmail
    ? `mailto:${contact.split('@').map(encodeURIComponent).join('@')}`
    : `tel:${contact}`;
  const openContact = useAsyncAction(() => links.openUrl(contactUrl));

  return (
    <ListCard>
      <ListRow
        icon={{ name: isEmail ? 'mail-outline' : 'call-outline', color: 'blue' }}
        title={formatContact(contact)}
        subtitle={t('help.inbox.contact')}
        onPress={openContact.run}
      />
      {request.shareData ? (
        <ListRow
          icon={{ name: 'folder-open-outline', color: 'green' }}
          title={t('help.sharedJob.title')}
          subtitle={t('help.sharedJob.summary')}
          onPress={() => navigation.navigate('StaffSharedJob', { requestId: request.id })}
        />
      ) : (
        <ListRow
          icon={{ name: 'lock-closed-outline', color: 'gray' }}
          title={t('help.sharedJob.title')}
          subtitle={t('help.sharedJob.notShared')}
        />
      )}
    </ListCard>
  );
}
