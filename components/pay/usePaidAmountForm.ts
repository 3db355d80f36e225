import { useEffect } from 'react';
import { type Control, useFormState } from 'react-hook-form';
import { z } from 'zod';
import { paidAmountSchema } from '@/domain/records/monthCheck';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { usePayLedger } from '@/hooks/usePayLedger';
import { useZodForm } from '@/hooks/useZodForm';
import { savePaidAnswer } from '@/store/pay/savePaidAnswer';
import { createNumberInputSchema } from '@/utils/numberInput';

const formSchema = z.object({
  actualPaid: createNumberInputSchema(paidAmountSchema.nullable(), null),
});

export interface PaidAmountForm {
  control: Control<z.input<typeof formSchema>, unknown, z.output<typeof formSchema>>;
  isDirty: boolean;
  isSaving: boolean;
  focusField: () => void;
  /** Calls `onSaved` once storage has the typed amount. Otherwise the field shows the error. */
  save: (onSaved?: (actualPaid: number | null) => void) => Promise<void>;
}

export function usePaidAmountForm(workplaceId: string, month: string): PaidAmountForm {
  const dispatch = useAppDispatch();
  const storedAmount = usePayLedger(workplaceId)?.paidAnswersByMonth.get(month)?.actualPaid ?? null;
  // No thousands separator: deleting the last digit of "1,728" would turn it into 1.72.
  const storedText = String(storedAmount ?? '');
  const { control, handleSubmit, reset, setError, setFocus } = useZodForm(formSchema, {
    actualPaid: storedText,
  });
  const { isDirty } = useFormState({ control });

  useEffect(() => reset({ actualPaid: storedText }), [reset, storedText, workplaceId, month]);

  const submission = useAsyncAction(
    (onSaved?: (actualPaid: number | null) => void) =>
      handleSubmit(async ({ actualPaid }) => {
        if (actualPaid === storedAmount) {
          reset({ actualPaid: storedText });
        } else {
          await dispatch(savePaidAnswer(workplaceId, [month], { actualPaid }));
        }
        onSaved?.(actualPaid);
      })(),
    (message) => setError('actualPaid', { message }),
  );

  return {
    control,
    isDirty,
    isSaving: submission.isPending,
    focusField: () => setFocus('actualPaid'),
    save: submission.run,
  };
}
