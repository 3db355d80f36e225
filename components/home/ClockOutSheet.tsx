import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { PaidTimeBanner } from '@/components/hours/PaidTimeBanner';
import { createShiftFormSchema, toShiftTimeValues } from '@/components/hours/shiftFormSchema';
import { ShiftTimeFields } from '@/components/hours/ShiftTimeFields';
import type { JobLog } from '@/domain/records/jobLog';
import type { ShiftContent } from '@/domain/records/shift';
import { findShiftRefusal } from '@/domain/shifts/shiftRefusal';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { useZodForm } from '@/hooks/useZodForm';
import { describeShiftRefusal } from '@/utils/describeShiftRefusal';
import type { ClockOutReview } from './useClockOut';

interface ClockOutSheetProps {
  log: JobLog;
  review: ClockOutReview;
  onSave: (content: ShiftContent) => Promise<void>;
  onClose: () => void;
}

export function ClockOutSheet({ log, review, onSave, onClose }: ClockOutSheetProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const [saveError, setSaveError] = useState<string | null>(null);
  const schema = createShiftFormSchema(log.workplace.id, undefined);
  const form = useZodForm(schema, { ...toShiftTimeValues(review), date: review.date, note: '' });
  const draft = schema.safeParse(useWatch({ control: form.control })).data;

  async function saveUnlessRefused(content: ShiftContent): Promise<void> {
    const refusal = findShiftRefusal(content, log, today);
    if (refusal) {
      form.setError('end', { message: describeShiftRefusal(refusal, t, formatter) });
    } else {
      await onSave(content);
    }
  }
  const save = useAsyncAction(() => form.handleSubmit(saveUnlessRefused)(), setSaveError);

  const footer = (
    <>
      {saveError !== null && <Banner tone="danger" message={saveError} />}
      <Button
        label={t('home.clock.review.save')}
        icon="checkmark"
        isPending={save.isPending}
        onPress={save.run}
      />
    </>
  );
  return (
    <BottomSheet isVisible title={review.title} footer={footer} onClose={onClose}>
      <AppText>{review.explanation}</AppText>
      <ShiftTimeFields control={form.control} />
      {draft && <PaidTimeBanner shift={draft} />}
    </BottomSheet>
  );
}
