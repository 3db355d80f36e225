import { getMonthPay } from '@/domain/pay/monthPay';
import type { PaidAnswer } from '@/domain/pay/payLog';
import { AppError } from '@/services/appError';
import { saveRecords } from '../records/recordThunks';
import type { AppThunk } from '../types';
import { selectPayLedger } from './payLedgerSelector';

/** Applies `changes` to the check of each of `months`, in one write. Each needs a rate table. */
export function savePaidAnswer(
  workplaceId: string,
  months: readonly string[],
  changes: Partial<PaidAnswer>,
): AppThunk {
  return async (dispatch, getState) => {
    const ledger = selectPayLedger(getState(), workplaceId);
    if (!ledger) {
      throw new AppError('not_found');
    }
    const checks = months.map((month) => {
      const { gross, actualPaid, paidInFull } = getMonthPay(ledger, month);
      return { workplaceId, month, computedGross: gross, actualPaid, paidInFull, ...changes };
    });
    await dispatch(saveRecords('monthChecks', checks));
  };
}
