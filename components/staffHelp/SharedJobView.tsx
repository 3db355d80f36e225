import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { CardHeader } from '@/components/common/CardHeader';
import { MonthSelector } from '@/components/common/MonthSelector';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { StatRow } from '@/components/common/StatRow';
import { PayslipView } from '@/components/pay/PayslipView';
import { RatesUnavailable } from '@/components/pay/RatesUnavailable';
import { SettlementView } from '@/components/pay/SettlementView';
import { getMonth } from '@/domain/calendar';
import { createPayLedger } from '@/domain/pay/ledger';
import { listLoggedMonths } from '@/domain/pay/payHistory';
import { computePayslip } from '@/domain/pay/payslip';
import type { JobLog } from '@/domain/records/jobLog';
import { useAppSelector } from '@/hooks/useAppStore';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { selectRateTables } from '@/store/caches/cachesSlice';
import { JOB_TYPE_ICONS } from '@/theme/icons';
import {
  describeJobFacts,
  describeMonthEvidence,
  describePayment,
} from '@/utils/evidence/monthEvidence';
import { SharedShiftList } from './SharedShiftList';

type Tab = 'shifts' | 'payslip' | 'settlement';

/** A teen's job as staff read it, priced by the same engine and views as the teen's own. */
export function SharedJobView({ log, birthDate }: { log: JobLog; birthDate: string }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const rateTables = useAppSelector(selectRateTables);
  const ledger = createPayLedger({ log, birthDate, rateTables });
  const [tab, setTab] = useState<Tab>('shifts');
  const [month, setMonth] = useState(() => listLoggedMonths(ledger).at(-1) ?? getMonth(today));

  const { workplace, settlement } = log;
  const tabs: Tab[] = settlement ? ['shifts', 'payslip', 'settlement'] : ['shifts', 'payslip'];
  const source = { log, ledger, birthDate, today, t, formatter };
  const payslip = computePayslip(ledger, month, today);

  return (
    <>
      <Card>
        <CardHeader
          isProminent
          icon={JOB_TYPE_ICONS[workplace.type]}
          title={workplace.employer}
          subtitle={t(`common.jobStatuses.${workplace.status}`)}
        />
        <StatRow stats={describeJobFacts(source)} />
      </Card>
      <SegmentedControl
        label={t('help.sharedJob.title')}
        options={tabs.map((value) => ({ value, label: t(`help.sharedJob.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab !== 'settlement' && (
        <MonthSelector
          month={month}
          firstMonth={getMonth(ledger.jobStart)}
          lastMonth={getMonth(today)}
          onChange={setMonth}
        />
      )}
      {tab === 'shifts' && <SharedShiftList evidence={describeMonthEvidence(source, month)} />}
      {tab === 'payslip' && payslip.status === 'ratesUnavailable' && (
        <RatesUnavailable date={payslip.date} />
      )}
      {tab === 'payslip' && payslip.status === 'ok' && (
        <>
          <PayslipView payslip={payslip.value} />
          <Card>
            <StatRow stats={describePayment(source, payslip.value)} />
          </Card>
        </>
      )}
      {tab === 'settlement' && settlement && (
        <SettlementView statement={settlement} employer={workplace.employer} />
      )}
      {tab !== 'shifts' && (
        <AppText variant="detail" isCentered>
          {t('common.estimate')}
        </AppText>
      )}
    </>
  );
}
