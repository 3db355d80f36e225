import Mustache from 'mustache';
import { getMonth, getMonthEnd, getMonthStart } from '@/domain/calendar';
import { listLoggedMonths } from '@/domain/pay/payHistory';
import { findRateTable } from '@/domain/rateTables/lookup';
import type { Language } from '@/domain/records/fields';
import { getTextDirection } from '@/locales/textDirection';
import type { EvidenceScope, EvidenceSource } from './evidenceSource';
import { describeJobFacts, type Fact } from './monthEvidence';
import { createMonthSection, createSettlementSections } from './reportSections';
import { REPORT_PARTIALS, REPORT_TEMPLATE } from './reportTemplate';

const SHIFT_COLUMNS = ['date', 'times', 'breakMin', 'hours', 'enteredAt', 'note'] as const;

interface ReportOptions {
  scope: EvidenceScope;
  workerName: string;
  language: Language;
}

/** The sources of the rate tables that were in force between `from` and `to`. */
function listRateSources(
  { ledger, t, formatter }: EvidenceSource,
  from: string,
  to: string,
): Fact[] {
  const earliestValidFrom = findRateTable(ledger.rateTables, from)?.validFrom ?? from;
  return ledger.rateTables
    .filter(({ validFrom }) => earliestValidFrom <= validFrom && validFrom <= to)
    .map(({ validFrom, source }) => ({
      label: t('evidence.ratesFrom', { date: formatter.formatDate(validFrom) }),
      value: source,
    }));
}

/** Includes a month whose only shift is an overlap, which has no pay but is still evidence. */
function listReportMonths({ log, ledger }: EvidenceSource): string[] {
  const shiftMonths = log.shifts.map((shift) => getMonth(shift.date));
  return [...new Set([...listLoggedMonths(ledger), ...shiftMonths])].sort();
}

/** One month, or else the whole job: its settlement, if any, and every month behind it. */
export function createReportHtml(
  source: EvidenceSource,
  { scope, workerName, language }: ReportOptions,
): string {
  const { log, ledger, today, t, formatter } = source;
  const content =
    scope.kind === 'month'
      ? {
          sections: [createMonthSection(source, scope.month)],
          rateSources: listRateSources(
            source,
            getMonthStart(scope.month),
            getMonthEnd(scope.month),
          ),
        }
      : {
          sections: [
            ...(log.settlement ? createSettlementSections(source, log.settlement) : []),
            ...listReportMonths(source).map((month) => createMonthSection(source, month)),
          ],
          rateSources: listRateSources(source, ledger.jobStart, ledger.jobEnd ?? today),
        };

  const view = {
    ...content,
    language,
    direction: getTextDirection(language),
    appName: t('common.appName'),
    title: t('evidence.reportTitle'),
    disclaimer: t('evidence.disclaimer', { date: formatter.formatDate(today) }),
    facts: [
      ...(workerName ? [{ label: t('evidence.worker'), value: workerName }] : []),
      { label: t('evidence.columns.employer'), value: log.workplace.employer },
      ...describeJobFacts(source),
    ],
    shiftsHeading: t('evidence.shifts'),
    shiftColumns: SHIFT_COLUMNS.map((column) => t(`evidence.columns.${column}`)),
    rateSourcesHeading: t('evidence.rateSources'),
  };
  return Mustache.render(REPORT_TEMPLATE, view, REPORT_PARTIALS);
}
