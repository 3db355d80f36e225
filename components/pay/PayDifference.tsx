import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { ListCard } from '@/components/common/ListCard';
import { isUnanswered, type MonthPay } from '@/domain/pay/monthPay';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { savePaidAnswer } from '@/store/pay/savePaidAnswer';
import { EmployerMessageRow } from './EmployerMessageRow';

interface DifferenceProps {
  monthPay: MonthPay;
  onGetHelp: () => void;
}

function DifferenceBanner({ monthPay, onGetHelp }: DifferenceProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { difference, shortfall, paidInFull } = monthPay;

  if (shortfall > 0) {
    return (
      <Banner
        tone="danger"
        title={t('payslip.paid.short', { amount: formatMoney(shortfall) })}
        action={{ label: t('common.getHelp'), onPress: onGetHelp }}
      />
    );
  }
  if (difference === null) {
    return null;
  }
  if (paidInFull) {
    return <Banner tone="success" title={t('payslip.paid.settled')} />;
  }
  const title =
    difference > 0
      ? t('payslip.paid.over', { amount: formatMoney(difference) })
      : t('payslip.paid.equal');
  return <Banner tone="success" title={title} />;
}

/** How the paid amount compares with the estimate, and what the user can do about it. */
export function PayDifference({
  workplaceId,
  monthPay,
  onGetHelp,
}: DifferenceProps & { workplaceId: string }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useToday();
  const { month, difference, shortfall, paidInFull } = monthPay;
  const togglePaidInFull = useAsyncAction(() =>
    dispatch(savePaidAnswer(workplaceId, [month], { paidInFull: !paidInFull })),
  );
  const isUnderpaid = difference !== null && difference < 0;
  // Pay for an unfinished month is not due yet, so there is nothing to answer.
  const isAwaitingAnswer = isUnanswered(monthPay) && monthPay.lastDate < today;

  return (
    <>
      <DifferenceBanner monthPay={monthPay} onGetHelp={onGetHelp} />
      {(isUnderpaid || paidInFull || isAwaitingAnswer) && (
        <ChoiceRow
          role="checkbox"
          label={t(isUnderpaid ? 'payslip.paid.madeUpLater' : 'payslip.paid.paidInFull')}
          description={t('payslip.paid.nothingOwed')}
          isChecked={paidInFull}
          onPress={togglePaidInFull.run}
        />
      )}
      {shortfall > 0 && (
        <ListCard>
          <EmployerMessageRow workplaceId={workplaceId} month={month} />
        </ListCard>
      )}
    </>
  );
}
