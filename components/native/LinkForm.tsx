import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/common/Button';
import { TextField } from '@/components/common/form/TextField';
import { Column } from '@/components/common/Layout';
import { LINK_SCHEME_PATTERN } from '@/domain/records/article';
import { useZodForm } from '@/hooks/useZodForm';

const LINK_PATTERN = new RegExp(`${LINK_SCHEME_PATTERN.source}\\S+$`);

export function LinkForm({ onSubmit }: { onSubmit: (url: string) => void }): ReactNode {
  const { t } = useTranslation();
  const linkRule = t('device.editor.linkRule');
  const form = useZodForm(z.object({ url: z.string().trim().regex(LINK_PATTERN, linkRule) }), {
    url: '',
  });

  return (
    <Column gap="sm">
      <TextField
        control={form.control}
        name="url"
        label={t('device.editor.linkAddress')}
        hint={linkRule}
        icon="link"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button
        label={t('device.editor.addLink')}
        variant="secondary"
        onPress={form.handleSubmit(({ url }) => onSubmit(url))}
      />
    </Column>
  );
}
