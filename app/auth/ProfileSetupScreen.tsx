import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '@/components/common/MenuButton';
import { TeenProfileForm } from '@/components/profile/TeenProfileForm';
import { useAccountActions } from '@/components/profile/useAccountActions';

export function ProfileSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const { items, dialogs } = useAccountActions();
  return (
    <>
      <TeenProfileForm
        title={t('profile.setupTitle')}
        submitLabel={t('common.continue')}
        headerAction={
          <MenuButton icon="ellipsis-vertical" label={t('profile.groups.account')} items={items} />
        }
      />
      {dialogs}
    </>
  );
}
