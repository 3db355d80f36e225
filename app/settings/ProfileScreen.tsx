import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { SectionTitle } from '@/components/common/SectionTitle';
import { DownloadDataRow } from '@/components/evidence/DownloadDataRow';
import { PreferencesCard } from '@/components/profile/PreferencesCard';
import { ProfileSummary } from '@/components/profile/ProfileSummary';
import { useAccountActions } from '@/components/profile/useAccountActions';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { useFormatter } from '@/hooks/useFormatter';
import { useSignedInUser } from '@/hooks/useSignedInUser';
import { selectSyncStatus } from '@/store/sync/syncSelectors';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatContact } = useFormatter();
  const navigation = useAppNavigation();
  const user = useSignedInUser();
  const syncStatus = useAppSelector(selectSyncStatus);
  const accountActions = useAccountActions();
  const hasTeenProfile = user.birthDate !== null;

  return (
    <Screen title={t('common.destinations.Profile')}>
      <ProfileSummary />

      <SectionTitle variant="caption" title={t('profile.groups.account')} />
      <ListCard>
        <ListRow
          icon={{ name: 'create-outline', color: 'blue' }}
          title={t('profile.edit')}
          subtitle={t(hasTeenProfile ? 'profile.editSummary' : 'profile.fields.displayName')}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <ListRow
          icon={{ name: 'key-outline', color: 'pink' }}
          title={t('profile.contact.title')}
          subtitle={formatContact(user.contact)}
          onPress={user.role === 'teen' ? () => navigation.navigate('ChangeContact') : undefined}
        />
        {hasTeenProfile && (
          <ListRow
            icon={{ name: 'cloud-done-outline', color: 'green' }}
            title={t('backup.title')}
            subtitle={t(`backup.statuses.${syncStatus}`)}
            onPress={() => navigation.navigate('Backup')}
          />
        )}
      </ListCard>

      <SectionTitle variant="caption" title={t('profile.groups.preferences')} />
      <PreferencesCard hasTeenProfile={hasTeenProfile} />

      <SectionTitle variant="caption" title={t('profile.groups.data')} />
      <ListCard>
        <DownloadDataRow />
        {accountActions.items.map((item) => (
          <ListRow key={item.title} {...item} />
        ))}
      </ListCard>
      {accountActions.dialogs}
    </Screen>
  );
}
