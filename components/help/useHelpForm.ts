import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import type { RootStackParamList } from '@/constants/routes';
import { useServices } from '@/context/ServicesContext';
import { type HelpRequestContent, helpRequestContentSchema } from '@/domain/records/helpRequest';
import { useAppStore } from '@/hooks/useAppStore';
import { useZodForm } from '@/hooks/useZodForm';
import { type HelpDraft, selectHelpDraft, updateUserSettings } from '@/store/settings/userSettings';

type Prefill = RootStackParamList['HelpForm'];

/** Adds `prefill` to a stored draft without dropping its text. Consent never moves to another job. */
function applyPrefill(draft: HelpDraft, prefill: Prefill = {}): HelpDraft {
  const { topic = draft.topic, workplaceId = draft.workplaceId, body = '' } = prefill;
  return {
    id: draft.id,
    topic,
    workplaceId,
    body: draft.body.includes(body) ? draft.body : `${draft.body}\n\n${body}`.trim(),
    shareData: draft.shareData && workplaceId === draft.workplaceId,
  };
}

interface HelpForm {
  draftId: string;
  form: UseFormReturn<z.input<typeof helpRequestContentSchema>, unknown, HelpRequestContent>;
}

/** The help form, starting from the stored draft and storing every change as the new draft. */
export function useHelpForm(prefill: Prefill): HelpForm {
  const { createUuid, crashReporter } = useServices();
  const store = useAppStore();
  const [initialDraft] = useState(() => {
    const emptyDraft = {
      id: createUuid(),
      topic: null,
      workplaceId: null,
      body: '',
      shareData: false,
    };
    return applyPrefill(selectHelpDraft(store.getState()) ?? emptyDraft, prefill);
  });
  const form = useZodForm(helpRequestContentSchema, {
    ...initialDraft,
    topic: initialDraft.topic ?? undefined,
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          const helpDraft = { ...initialDraft, ...values, topic: values.topic || null };
          store.dispatch(updateUserSettings({ helpDraft })).catch(crashReporter.reportError);
        },
      }),
    [form, store, initialDraft, crashReporter],
  );

  return { draftId: initialDraft.id, form };
}
