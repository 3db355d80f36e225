import { EndOfWorkScreen } from '@/app/teen/EndOfWorkScreen';
import { PayHistoryScreen } from '@/app/teen/PayHistoryScreen';
import { PayslipScreen } from '@/app/teen/PayslipScreen';
import { SettlementScreen } from '@/app/teen/SettlementScreen';
import type { FeatureScreens } from './screenMap';

export const payScreens: FeatureScreens = {
  stack: {
    Payslip: PayslipScreen,
    PayHistory: PayHistoryScreen,
    EndOfWork: EndOfWorkScreen,
    Settlement: SettlementScreen,
  },
};
