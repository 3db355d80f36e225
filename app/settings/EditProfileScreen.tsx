import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StaffProfileForm } from '@/components/profile/StaffProfileForm';
import { TeenProfileForm } from '@/components/profile/TeenProfileForm';
import type { ScreenProps } from '@/constants/routes';
import { useSignedInUser } from '@/hooks/useSignedInUser';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactNode {
  const { t } = useTranslation();
  const ProfileForm = useSignedInUser().birthDate ? TeenProfileForm : StaffProfileForm;
  return <ProfileForm title={t('profile.edit')} onSaved={navigation.goBack} />;
}
