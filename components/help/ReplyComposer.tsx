import { type ReactNode, useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Banner } from '@/components/common/Banner';
import { DiscardGuard } from '@/components/common/form/DiscardGuard';
import { TextField } from '@/components/common/form/TextField';
import { IconButton } from '@/components/common/IconButton';
import { Column, Row } from '@/components/common/Layout';
import { useAppTheme } from '@/context/AppThemeContext';
import { useServices } from '@/context/ServicesContext';
import { helpMessageSchema } from '@/domain/records/helpRequest';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useZodForm } from '@/hooks/useZodForm';

const replyFormSchema = z.object({ text: helpMessageSchema });

interface Reply {
  id: string;
  text: string;
}

interface ReplyComposerProps {
  onSend: (reply: Reply) => Promise<unknown>;
  /** The request may be closed while a reply is being typed, so the typed text stays visible. */
  isClosed: boolean;
  /** Lets a teen continue a closed request, and any typed text, in a new one. */
  onStartNewRequest?: (text: string) => void;
}

export function ReplyComposer({
  onSend,
  isClosed,
  onStartNewRequest,
}: ReplyComposerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { createUuid } = useServices();
  const form = useZodForm(replyFormSchema, { text: '' });
  const { isDirty } = useFormState({ control: form.control });
  const unconfirmedReplyRef = useRef<Reply | null>(null);

  async function sendReply({ text }: { text: string }): Promise<void> {
    // Resending the same text reuses its id, so a lost response cannot duplicate the reply.
    if (unconfirmedReplyRef.current?.text !== text) {
      unconfirmedReplyRef.current = { id: createUuid(), text };
    }
    await onSend(unconfirmedReplyRef.current);
    unconfirmedReplyRef.current = null;
    form.resetField('text');
  }

  const submission = useAsyncAction(
    () => form.handleSubmit(sendReply)(),
    (message) => form.setError('text', { message }),
  );

  const newRequestAction = onStartNewRequest && {
    label: t('help.newRequest'),
    onPress: () => onStartNewRequest(form.getValues('text')),
  };
  return (
    <>
      {isClosed && (
        <Banner tone="neutral" message={t('help.closedNotice')} action={newRequestAction} />
      )}
      {(!isClosed || isDirty) && (
        <Row gap="xs">
          <Column isFlexible>
            <TextField
              control={form.control}
              name="text"
              label={t('help.reply')}
              placeholder={t('help.reply')}
              isLabelHidden
              multiline
              readOnly={submission.isPending}
              style={styles.input}
            />
          </Column>
          <IconButton
            icon="send"
            label={t('help.sendReply')}
            color={colors.accent}
            isDisabled={submission.isPending || isClosed}
            onPress={submission.run}
          />
        </Row>
      )}
      <DiscardGuard hasUnsavedChanges={isDirty} />
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 0, maxHeight: 140 },
});
