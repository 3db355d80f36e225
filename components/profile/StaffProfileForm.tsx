import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/common/form/FormScreen';
import { TextField } from '@/components/common/form/TextField';
import { profileSchema } from '@/domain/records/user';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useSignedInUser } from '@/hooks/useSignedInUser';
import { useZodForm } from '@/hooks/useZodForm';
import { updateProfile } from '@/store/session/profile';

const staffProfileSchema = profileSchema.pick({ name: true });

export function StaffProfileForm({
  title,
  onSaved,
}: {
  title: string;
  onSaved: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useZodForm(staffProfileSchema, { name: useSignedInUser().name });

  async function saveProfile(profile: { name: string }): Promise<void> {
    await dispatch(updateProfile(profile));
    onSaved();
  }

  return (
    <FormScreen title={title} form={form} onSubmit={saveProfile}>
      <TextField
        control={form.control}
        name="name"
        label={t('profile.fields.displayName')}
        hint={t('profile.fields.displayNameHint')}
        icon="person-outline"
      />
    </FormScreen>
  );
}
