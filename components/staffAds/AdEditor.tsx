import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/common/form/FormScreen';
import { EditConflictDialog } from '@/components/staff/EditConflictDialog';
import { useVersionedSave } from '@/components/staff/useVersionedSave';
import { useServices } from '@/context/ServicesContext';
import { useShowToast } from '@/context/ToastContext';
import { isExpired } from '@/domain/board/expiry';
import type { AdStatus, JobAd, JobAdContent } from '@/domain/records/jobAd';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { useZodForm } from '@/hooks/useZodForm';
import { isAppError } from '@/services/appError';
import {
  useCreateAdMutation,
  useLazyGetAdQuery,
  useUpdateAdMutation,
} from '@/store/api/staffBoardApi';
import { AdContactFields } from './AdContactFields';
import { type AdFormOutput, adFormSchema, toAdFormValues } from './adFormSchema';
import { AdJobFields } from './AdJobFields';
import { AdLocationFields } from './AdLocationFields';
import { AdStatusBanner } from './AdStatus';
import { AdTermsFields } from './AdTermsFields';

interface AdEditorProps {
  title: string;
  headerAction?: ReactNode;
  /** The ad to update. Without it, saving creates an ad. */
  storedAd?: JobAd;
  /** The initial values of a new ad. */
  template?: JobAdContent;
}

export function AdEditor({ storedAd, template, ...screenProps }: AdEditorProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const today = useToday();
  // Reused by a retry, so that a lost response cannot create a second ad.
  const [newAdId] = useState(useServices().createUuid);
  const [getAd] = useLazyGetAdQuery();
  const [createAd] = useCreateAdMutation();
  const [updateAd] = useUpdateAdMutation();
  const form = useZodForm(adFormSchema, toAdFormValues(storedAd ?? template));

  async function saveAd(content: JobAdContent, base: JobAd | undefined): Promise<JobAd> {
    const request = base
      ? updateAd({ params: { id: base.id }, body: { ...content, version: base.version } })
      : createAd({ body: { ...content, id: newAdId } });
    const savedAd = await request.unwrap();
    showToast({ message: t(`staffAds.saved.${savedAd.status}`) });
    navigation.goBack();
    return savedAd;
  }

  const { base, submit, isOverwriting, dialogProps } = useVersionedSave({
    initialBase: storedAd,
    save: saveAd,
    fetchLatest: async () => storedAd && getAd({ params: { id: storedAd.id } }).unwrap(),
    resetForm: (latestAd) => form.reset(toAdFormValues(latestAd)),
  });

  async function submitAs(status: AdStatus, values: AdFormOutput): Promise<void> {
    if (status === 'published' && isExpired(values, today)) {
      form.setError('expiresOn', { message: t('staffAds.expiryPassed') });
      return;
    }
    try {
      await submit({ ...values, status });
    } catch (error) {
      if (!isAppError(error) || error.code !== 'invalid_phone') {
        throw error;
      }
      form.setError('contactPhone', { message: t('errors.invalid_phone') }, { shouldFocus: true });
    }
  }

  const status = base?.status ?? 'draft';
  return (
    <FormScreen
      {...screenProps}
      form={form}
      isClosing={isOverwriting}
      submitLabel={t(`staffAds.primaryActions.${status}`)}
      onSubmit={(values) => submitAs('published', values)}
      secondarySubmit={{
        label: t(`staffAds.secondaryActions.${status}`),
        onSubmit: (values) => submitAs(status === 'draft' ? 'draft' : 'closed', values),
      }}
    >
      {base && <AdStatusBanner ad={base} today={today} />}
      <AdJobFields form={form} />
      <AdTermsFields form={form} />
      <AdLocationFields form={form} />
      <AdContactFields form={form} />
      <EditConflictDialog {...dialogProps} />
    </FormScreen>
  );
}
