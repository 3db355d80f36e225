import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { CheckboxField } from '@/components/common/form/CheckboxField';
import { FormScreen } from '@/components/common/form/FormScreen';
import { SelectField } from '@/components/common/form/SelectField';
import { TextField } from '@/components/common/form/TextField';
import { useHelpForm } from '@/components/help/useHelpForm';
import type { ScreenProps } from '@/constants/routes';
import { useShowToast } from '@/context/ToastContext';
import { HELP_TOPICS, type HelpRequestContent } from '@/domain/records/helpRequest';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { submitHelpRequest } from '@/store/api/submitHelpRequest';
import { selectJobLogs } from '@/store/records/recordsSlice';
import { selectIsOnline } from '@/store/sync/syncSelectors';

export function HelpFormScreen({ navigation, route }: ScreenProps<'HelpForm'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const jobLogs = useAppSelector(selectJobLogs);
  const isOnline = useAppSelector(selectIsOnline);
  const { draftId, form } = useHelpForm(route.params);
  const { control } = form;
  const [topic, workplaceId] = useWatch({ control, name: ['topic', 'workplaceId'] });

  const topicOptions = HELP_TOPICS.map((value) => ({ value, label: t(`help.topics.${value}`) }));
  const jobOptions = [
    { value: null, label: t('help.form.noJob') },
    ...jobLogs.map(({ workplace }) => ({ value: workplace.id, label: workplace.employer })),
  ];

  async function submit(content: HelpRequestContent): Promise<void> {
    const shareData = content.shareData && content.workplaceId !== null;
    const requestId = await dispatch(submitHelpRequest(draftId, { ...content, shareData }));
    showToast({ message: t('help.form.sent') });
    navigation.replace('HelpThread', { requestId });
  }

  return (
    <FormScreen
      title={t('help.form.title')}
      form={form}
      onSubmit={submit}
      submitLabel={t('help.form.send')}
      submitIcon="send"
      keepsDraft
    >
      {!isOnline && (
        <Banner tone="warning" icon="cloud-offline-outline" message={t('help.form.offline')} />
      )}
      <SelectField
        control={control}
        name="topic"
        label={t('help.form.topic')}
        icon="pricetag-outline"
        options={topicOptions}
      />
      {topic === 'safety' && <Banner tone="warning" message={t('help.form.emergency')} />}
      <SelectField
        control={control}
        name="workplaceId"
        label={t('help.form.job')}
        icon="briefcase-outline"
        options={jobOptions}
      />
      <TextField control={control} name="body" label={t('help.form.body')} multiline />
      <Banner tone="info" icon="lock-closed-outline" message={t('help.form.visibility')} />
      {workplaceId ? (
        <CheckboxField
          control={control}
          name="shareData"
          label={t('help.consent')}
          hint={t('help.form.consentHint')}
        />
      ) : null}
    </FormScreen>
  );
}
