import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Banner } from '@/components/common/Banner';
import { EstimateNote } from '@/components/common/EstimateNote';
import { FormScreen } from '@/components/common/form/FormScreen';
import { TextField } from '@/components/common/form/TextField';
import { useServices } from '@/context/ServicesContext';
import { useZodForm } from '@/hooks/useZodForm';

const messageFormSchema = z.object({ text: z.string().trim().min(1) });

export function EmployerMessageForm({
  workplaceId,
  initialText,
}: {
  workplaceId: string;
  initialText: string;
}): ReactNode {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  const form = useZodForm(messageFormSchema, { text: initialText });
  return (
    <FormScreen
      title={t('evidence.menu.message')}
      form={form}
      onSubmit={({ text }) => shareSheet.shareText(text)}
      submitLabel={t('evidence.message.share')}
      submitIcon="share-outline"
    >
      <Banner tone="info" message={t('evidence.message.explanation')} />
      <TextField
        control={form.control}
        name="text"
        label={t('evidence.message.label')}
        multiline
        style={styles.input}
      />
      <EstimateNote helpParams={{ topic: 'pay', workplaceId }} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 340 },
});
