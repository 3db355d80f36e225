import { type ReactNode, useState } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { IconName } from '@/theme/icons';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Screen, type ScreenLayoutProps } from '../Screen';
import { TextButton } from '../TextButton';
import { DiscardGuard } from './DiscardGuard';

interface FormScreenProps<Values extends FieldValues, Output> extends Pick<
  ScreenLayoutProps,
  'title' | 'headerAction' | 'children'
> {
  form: UseFormReturn<Values, unknown, Output>;
  /** Saves the values and navigates away. A rejection is shown above the submit button. */
  onSubmit: (values: Output) => Promise<void>;
  submitLabel?: string;
  submitIcon?: IconName;
  /** A second way to submit the same values, such as saving a draft. */
  secondarySubmit?: { label: string; onSubmit: (values: Output) => Promise<void> };
  /** True while another action that closes the screen, such as a delete, is pending. */
  isClosing?: boolean;
  /** True when the form stores its own draft, so that leaving loses nothing. */
  keepsDraft?: boolean;
}

export function FormScreen<Values extends FieldValues, Output>({
  form,
  onSubmit,
  submitLabel,
  submitIcon = 'checkmark',
  secondarySubmit,
  isClosing,
  keepsDraft,
  children,
  ...screenProps
}: FormScreenProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { isDirty, errors } = useFormState({ control: form.control });
  const [submitError, setSubmitError] = useState<string | null>(null);

  const submission = useAsyncAction(async (submitValues: typeof onSubmit) => {
    setSubmitError(null);
    await form.handleSubmit(submitValues)();
  }, setSubmitError);

  const hasFieldErrors = Object.keys(errors).length > 0;
  useAnnouncement(hasFieldErrors ? t('common.fixFields') : submitError);

  const footer = (
    <>
      {submitError !== null && <Banner tone="danger" message={submitError} />}
      {hasFieldErrors && (
        <AppText variant="detail" color="errorText" isCentered>
          {t('common.fixFields')}
        </AppText>
      )}
      <Button
        label={submitLabel ?? t('common.save')}
        icon={submitIcon}
        isPending={submission.isPending}
        onPress={() => submission.run(onSubmit)}
      />
      {secondarySubmit && (
        <TextButton
          label={secondarySubmit.label}
          disabled={submission.isPending}
          onPress={() => submission.run(secondarySubmit.onSubmit)}
        />
      )}
    </>
  );

  return (
    <Screen {...screenProps} footer={footer}>
      {children}
      <DiscardGuard
        hasUnsavedChanges={isDirty && !submission.isPending && !isClosing && !keepsDraft}
      />
    </Screen>
  );
}
