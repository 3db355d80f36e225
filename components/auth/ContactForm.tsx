import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { TextField } from '@/components/common/form/TextField';
import { Column } from '@/components/common/Layout';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { challengeRequestSchema } from '@/domain/api/auth';
import { isEmailContact } from '@/domain/records/user';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useZodForm } from '@/hooks/useZodForm';

const CHANNELS = ['phone', 'email'] as const;

const CHANNEL_INPUT_PROPS = {
  phone: { icon: 'call-outline', inputMode: 'tel', autoComplete: 'tel' },
  email: { icon: 'mail-outline', inputMode: 'email', autoComplete: 'email' },
} as const;

interface ContactFormProps {
  initialContact: string;
  onSubmit: (contact: string) => Promise<void>;
}

export function ContactForm({ initialContact, onSubmit }: ContactFormProps): ReactNode {
  const { t } = useTranslation();
  const [channel, setChannel] = useState<(typeof CHANNELS)[number]>(
    isEmailContact(initialContact) ? 'email' : 'phone',
  );
  const form = useZodForm(challengeRequestSchema, { contact: initialContact });
  const submission = useAsyncAction(
    () => form.handleSubmit(({ contact }) => onSubmit(contact))(),
    (message) => form.setError('contact', { message }),
  );

  return (
    <Column gap="lg">
      <SegmentedControl
        label={t('auth.channel')}
        options={CHANNELS.map((value) => ({ value, label: t(`auth.channels.${value}`) }))}
        value={channel}
        onChange={setChannel}
      />
      <TextField
        control={form.control}
        name="contact"
        label={t(`auth.contactLabels.${channel}`)}
        placeholder={t(`auth.contactLabels.${channel}`)}
        isLabelHidden
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        inputAccessoryViewButtonLabel={t('auth.sendCode')}
        onSubmitEditing={submission.run}
        style={styles.contact}
        {...CHANNEL_INPUT_PROPS[channel]}
      />
      <Button
        label={t('auth.sendCode')}
        icon="arrow-forward"
        isPending={submission.isPending}
        onPress={submission.run}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  contact: { writingDirection: 'ltr' },
});
