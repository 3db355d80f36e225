import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StaffProfileForm } from '@/components/profile/StaffProfileForm';
import { TeenProfileForm } from '@/components/profile/TeenProfileForm';
import type { ScreenProps } from '@/constants/routes';
import { useUser } from '@/hooks/useUser';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactNode {
  const { t } = useTranslation();
  const ProfileForm = useUser().birthDate ? TeenProfileForm : StaffProfileForm;
  return <ProfileForm title={t('profile.edit')} onSaved={navigation.goBack} />;
}
