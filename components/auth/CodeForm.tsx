import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import { z } from 'zod';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { TextField } from '@/components/common/form/TextField';
import { Column, Row } from '@/components/common/Layout';
import { TextButton } from '@/components/common/TextButton';
import { useShowToast } from '@/context/ToastContext';
import { codeSchema } from '@/domain/api/auth';
import { isEmailContact } from '@/domain/records/user';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatter } from '@/hooks/useFormatter';
import { useZodForm } from '@/hooks/useZodForm';

const codeFormSchema = z.object({ code: codeSchema });

interface CodeFormProps {
  contact: string;
  submitLabel: string;
  onSubmit: (code: string) => Promise<unknown>;
  onResend: () => Promise<void>;
  onEditContact: () => void;
}

export function CodeForm({
  contact,
  submitLabel,
  onSubmit,
  onResend,
  onEditContact,
}: CodeFormProps): ReactNode {
  const { t } = useTranslation();
  const { isolateLtr } = useFormatter();
  const showToast = useShowToast();
  const form = useZodForm(codeFormSchema, { code: '' });

  const submission = useAsyncAction(
    () => form.handleSubmit(({ code }) => onSubmit(code))(),
    (message) => form.setError('code', { message }),
  );
  const resend = useAsyncAction(async () => {
    await onResend();
    form.reset();
    showToast({ message: t('auth.codeResent') });
  });

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onEditContact();
      return true;
    });
    return () => subscription.remove();
  }, [onEditContact]);

  return (
    <Column gap="lg">
      <AppText isCentered>{t('auth.codeSentTo', { contact: isolateLtr(contact) })}</AppText>
      <TextField
        control={form.control}
        name="code"
        label={t('auth.codeLabel')}
        placeholder={t('auth.codeLabel')}
        isLabelHidden
        icon="keypad-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submission.run}
      />
      <Button
        label={submitLabel}
        icon="arrow-forward"
        isPending={submission.isPending}
        onPress={submission.run}
      />
      <Row isWrapping style={styles.links}>
        <TextButton label={t('auth.resendCode')} disabled={resend.isPending} onPress={resend.run} />
        <TextButton
          label={t(isEmailContact(contact) ? 'auth.changeEmail' : 'auth.changePhone')}
          onPress={onEditContact}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'space-around' },
});
