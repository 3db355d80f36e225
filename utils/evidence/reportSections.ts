import { computePayslip } from '@/domain/pay/payslip';
import type { Settlement } from '@/domain/records/settlement';
import { findRevisedSettlement, listAssumedUnpaidMonths } from '@/domain/settlement/settlement';
import type { Formatter } from '../formatter';
import { describePayLines, describePayWarning, describeRestWindow } from '../pay/payslipWording';
import { describeDays, type PayRow } from '../pay/payWording';
import {
  describeEnding,
  describeMonths,
  describePossibleClaim,
  describeSettlementLine,
  describeSettlementNote,
} from '../pay/settlementWording';
import type { EvidenceSource } from './evidenceSource';
import {
  describeMonthEvidence,
  describePayment,
  type Fact,
  type MonthEvidence,
} from './monthEvidence';

export interface ReportSection {
  heading: string;
  rows: { label: string; working: string[]; amount: string }[];
  total: Fact | null;
  facts: Fact[];
  notes: string[];
  shifts: MonthEvidence['shifts'];
}

const EMPTY_SECTION = { rows: [], total: null, facts: [], notes: [], shifts: [] };

function formatRows(rows: PayRow[], formatter: Formatter): ReportSection['rows'] {
  return rows.map((row) => ({ ...row, amount: formatter.formatMoney(row.amount) }));
}

export function createMonthSection(source: EvidenceSource, month: string): ReportSection {
  const { ledger, today, t, formatter } = source;
  const heading = formatter.formatMonth(month);
  const { shifts, leaves } = describeMonthEvidence(source, month);
  const result = computePayslip(ledger, month, today);
  if (result.status === 'ratesUnavailable') {
    const note = t('evidence.ratesUnavailable', { date: formatter.formatDate(result.date) });
    return { ...EMPTY_SECTION, heading, notes: [note, ...leaves], shifts };
  }

  const payslip = result.value;
  return {
    heading,
    rows: formatRows(describePayLines(payslip.lines, t, formatter), formatter),
    total: { label: t('payslip.gross'), value: formatter.formatMoney(payslip.gross) },
    facts: [
      { label: t('evidence.columns.hours'), value: formatter.formatDuration(payslip.minutes) },
      ...describePayment(source, payslip),
      {
        label: t('payslip.vacationBalance'),
        value: describeDays(payslip.balances.vacation, t, formatter),
      },
      { label: t('payslip.sickBalance'), value: describeDays(payslip.balances.sick, t, formatter) },
    ],
    notes: [
      ...payslip.warnings.map((warning) => describePayWarning(warning, t, formatter)),
      ...leaves,
      describeRestWindow(payslip.restWindow, t, formatter),
    ],
    shifts,
  };
}

export function createSettlementSections(
  { ledger, t, formatter }: EvidenceSource,
  settlement: Settlement,
): ReportSection[] {
  const notes = settlement.notes.map((note) => describeSettlementNote(note, t, formatter));
  const assumedMonths = listAssumedUnpaidMonths(settlement).map(formatter.formatMonth);
  if (assumedMonths.length > 0) {
    notes.push(t('evidence.assumedUnpaid', { months: assumedMonths.join(', ') }));
  }
  if (findRevisedSettlement(ledger, settlement)) {
    notes.push(t('evidence.settlementOutdated'));
  }

  const statementSection = {
    heading: t('evidence.settlement'),
    rows: formatRows(
      settlement.lines.map((line) => describeSettlementLine(line, t, formatter)),
      formatter,
    ),
    total: { label: t('evidence.total'), value: formatter.formatMoney(settlement.total) },
    facts: [
      { label: t('evidence.ending'), value: describeEnding(settlement, t) },
      {
        label: t('evidence.seniority'),
        value: describeMonths(settlement.monthsWorked, t, formatter),
      },
      {
        label: t('evidence.columns.hours'),
        value: formatter.formatDuration(settlement.minutesWorked),
      },
    ],
    notes,
    shifts: [],
  };
  const claimRows = settlement.possibleClaims.map((claim) =>
    describePossibleClaim(claim, t, formatter),
  );
  const claimsSection = {
    ...EMPTY_SECTION,
    heading: t('evidence.possibleClaims'),
    rows: formatRows(claimRows, formatter),
  };
  return claimRows.length > 0 ? [statementSection, claimsSection] : [statementSection];
}
