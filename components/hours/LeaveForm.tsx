import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { FormScreen } from '@/components/common/form/FormScreen';
import { RadioField } from '@/components/common/form/RadioField';
import { IconButton } from '@/components/common/IconButton';
import { useShowToast } from '@/context/ToastContext';
import { countDays } from '@/domain/calendar';
import { findLeaveRefusal, type LeaveRefusal } from '@/domain/leaves/leaveRefusal';
import { getBalances } from '@/domain/pay/balances';
import { toPayResult } from '@/domain/pay/payResult';
import type { JobLog } from '@/domain/records/jobLog';
import {
  type Leave,
  LEAVE_KINDS,
  type LeaveContent,
  leaveContentSchema,
} from '@/domain/records/leave';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { usePayLedger } from '@/hooks/usePayLedger';
import { useZodForm } from '@/hooks/useZodForm';
import { saveRecord } from '@/store/records/recordThunks';
import { DateRangeFields } from './DateRangeFields';
import { useCloseLogForm } from './useCloseLogForm';
import { useDeleteWithUndo } from './useDeleteWithUndo';

interface LeaveFormProps {
  log: JobLog;
  /** Undefined for a new leave. */
  leave: Leave | undefined;
  /** The first and last day of a new leave. Defaults to today. */
  initialDate: string | undefined;
}

export function LeaveForm({ log, leave, initialDate }: LeaveFormProps): ReactNode {
  const workplaceId = log.workplace.id;
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const today = useToday();
  const closeForm = useCloseLogForm(workplaceId);
  const deletion = useDeleteWithUndo(closeForm);
  const ledger = usePayLedger(workplaceId);
  const balances = ledger && toPayResult(() => getBalances(ledger, today));

  function describeRefusal(refusal: LeaveRefusal): string {
    if (refusal.kind === 'futureDate') {
      return t('validation.futureDate');
    }
    return 'date' in refusal
      ? t(`hours.refusals.${refusal.kind}`, { date: formatDate(refusal.date) })
      : t(`hours.refusals.${refusal.kind}`);
  }

  const defaultDate = initialDate ?? today;
  const form = useZodForm(
    leaveContentSchema.superRefine((content, context) => {
      const refusal = findLeaveRefusal({ ...content, id: leave?.id }, log, today);
      if (refusal) {
        context.addIssue({
          code: 'custom',
          path: [refusal.kind === 'beforeFirstShift' ? 'from' : 'to'],
          message: describeRefusal(refusal),
        });
      }
    }),
    leave ?? { workplaceId, kind: 'vacation', from: defaultDate, to: defaultDate },
  );
  const { control } = form;
  const [from, to] = useWatch({ control, name: ['from', 'to'] });

  async function saveLeave(content: LeaveContent): Promise<void> {
    await dispatch(saveRecord('leaves', content, leave?.id));
    showToast({ message: t('hours.leave.saved') });
    closeForm(content.from);
  }

  return (
    <FormScreen
      title={t(leave ? 'hours.leave.edit' : 'hours.leave.add')}
      headerAction={
        leave && (
          <IconButton
            icon="trash-outline"
            label={t('hours.leave.delete')}
            isDisabled={log.settlement !== null}
            onPress={() => deletion.run({ kind: 'leaves', record: leave })}
          />
        )
      }
      form={form}
      onSubmit={saveLeave}
      isClosing={deletion.isPending}
    >
      <RadioField
        control={control}
        name="kind"
        label={t('hours.leave.kind')}
        options={LEAVE_KINDS.map((kind) => ({
          value: kind,
          label: t(`common.leaveKinds.${kind}`),
          description:
            balances?.status === 'ok'
              ? t('hours.leave.balance', { days: formatNumber(balances.value[kind]) })
              : undefined,
        }))}
      />
      <DateRangeFields
        control={control}
        labels={{ from: t('hours.leave.from'), to: t('hours.leave.to') }}
      />
      <Banner
        tone="info"
        title={from <= to ? t('common.days', { count: countDays(from, to) }) : undefined}
        message={t('hours.leave.explanation')}
      />
    </FormScreen>
  );
}
