import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppText } from '@/components/common/AppText';
import { CheckboxField } from '@/components/common/form/CheckboxField';
import { DateTimeField } from '@/components/common/form/DateTimeField';
import { FormScreen } from '@/components/common/form/FormScreen';
import { MultiChoiceField } from '@/components/common/form/MultiChoiceField';
import { TextField } from '@/components/common/form/TextField';
import { TownField } from '@/components/towns/TownField';
import { useServices } from '@/context/ServicesContext';
import { useShowToast } from '@/context/ToastContext';
import { addMonths } from '@/domain/calendar';
import { isEligibleBirthDate, profileSchema } from '@/domain/records/user';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useToday } from '@/hooks/useClock';
import { useJobTypeOptions } from '@/hooks/useJobTypeOptions';
import { useSignedInUser } from '@/hooks/useSignedInUser';
import { useZodForm } from '@/hooks/useZodForm';
import { updateProfile } from '@/store/session/profile';
import { selectPosition, updateUserSettings } from '@/store/settings/userSettings';
import { createNumberInputSchema } from '@/utils/numberInput';

/** The empty birth date picker opens at this age, in the middle of the allowed range. */
const INITIAL_PICKER_AGE = 16;

const profileFormSchema = profileSchema.omit({ language: true }).extend({
  minWage: createNumberInputSchema(profileSchema.shape.minWage, null),
  maxDistanceKm: createNumberInputSchema(profileSchema.shape.maxDistanceKm),
  usesLocation: z.boolean(),
});

interface TeenProfileFormProps {
  title: string;
  submitLabel?: string;
  headerAction?: ReactNode;
  onSaved?: () => void;
}

export function TeenProfileForm({ onSaved, ...screenProps }: TeenProfileFormProps): ReactNode {
  const { t } = useTranslation();
  const { location } = useServices();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const user = useSignedInUser();
  const today = useToday();
  const jobTypeOptions = useJobTypeOptions();
  const hasPosition = useAppSelector(selectPosition) !== null;

  const schema = profileFormSchema.extend({
    birthDate: profileSchema.shape.birthDate.refine(
      (birthDate) => birthDate === user.birthDate || isEligibleBirthDate(birthDate, today),
      t('errors.age_out_of_range'),
    ),
  });
  const form = useZodForm(schema, {
    name: user.name,
    birthDate: user.birthDate ?? '',
    city: user.city ?? '',
    prefTypes: user.prefTypes,
    minWage: String(user.minWage ?? ''),
    maxDistanceKm: String(user.maxDistanceKm),
    usesLocation: hasPosition || user.birthDate === null,
  });

  async function savePosition(usesLocation: boolean): Promise<void> {
    const position = usesLocation ? await location.requestPosition() : null;
    if (usesLocation && !position) {
      showToast({ message: t('profile.fields.locationRefused'), tone: 'info' });
    }
    await dispatch(updateUserSettings({ position }));
  }

  async function saveProfile({
    usesLocation,
    ...profile
  }: z.output<typeof profileFormSchema>): Promise<void> {
    // Other edits keep the stored position, because the user may be away from home.
    if (usesLocation !== hasPosition || profile.city !== user.city) {
      await savePosition(usesLocation);
    }
    await dispatch(updateProfile(profile));
    onSaved?.();
  }

  const { control } = form;
  return (
    <FormScreen {...screenProps} form={form} onSubmit={saveProfile}>
      <AppText color="mutedText">{t('profile.setupIntro')}</AppText>
      <TextField
        control={control}
        name="name"
        label={t('profile.fields.name')}
        icon="person-outline"
        autoComplete="name"
      />
      <DateTimeField
        control={control}
        name="birthDate"
        mode="date"
        label={t('profile.fields.birthDate')}
        maximumDate={today}
        initialPickerValue={addMonths(today, -12 * INITIAL_PICKER_AGE)}
      />
      <TownField control={control} name="city" label={t('profile.fields.city')} />
      <MultiChoiceField
        control={control}
        name="prefTypes"
        label={t('profile.fields.prefTypes')}
        options={jobTypeOptions}
      />
      <TextField
        control={control}
        name="minWage"
        label={t('profile.fields.minWage')}
        hint={t('profile.fields.minWageHint')}
        icon="cash-outline"
        inputMode="decimal"
      />
      <TextField
        control={control}
        name="maxDistanceKm"
        label={t('profile.fields.maxDistanceKm')}
        icon="bus-outline"
        inputMode="decimal"
      />
      <CheckboxField
        control={control}
        name="usesLocation"
        label={t('profile.fields.location')}
        hint={t('profile.fields.locationHint')}
      />
    </FormScreen>
  );
}
