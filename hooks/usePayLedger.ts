import type { PayLedger } from '@/domain/pay/ledger';
import { selectPayLedger } from '@/store/pay/payLedgerSelector';
import { useAppSelector } from './useAppStore';

/** Undefined when the job no longer exists or the user has no birth date. */
export function usePayLedger(workplaceId: string): PayLedger | undefined {
  return useAppSelector((state) => selectPayLedger(state, workplaceId));
}
