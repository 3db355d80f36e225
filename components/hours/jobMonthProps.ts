import type { PayLedger } from '@/domain/pay/ledger';
import type { JobLog } from '@/domain/records/jobLog';

/** Props shared by the sections of the Hours screen. */
export interface JobMonthProps {
  log: JobLog;
  ledger: PayLedger;
  month: string;
}
