import { isBasedOnFewShifts } from '../pay/averages';
import type { SettlementNote } from '../records/settlement';
import type { SettlementFacts } from './settlementFacts';

function findNoticeNote({ answers, noticeDays }: SettlementFacts): SettlementNote | null {
  if (answers.reason === 'fired') {
    return answers.noticeGiven ? { kind: 'noticeReceived' } : null;
  }
  return answers.noticeGiven || noticeDays === 0
    ? { kind: 'noticeNeedsDismissal' }
    : { kind: 'resignedWithoutNotice', days: noticeDays };
}

function findSeveranceNote(facts: SettlementFacts): SettlementNote | null {
  if (!facts.hasSeveranceSeniority) {
    const minMonths = facts.table.severanceMinMonths;
    return { kind: 'severanceTooEarly', minMonths, months: facts.monthsWorked };
  }
  return facts.answers.reason === 'resigned' ? { kind: 'severanceNeedsDismissal' } : null;
}

/** The reason for each right that has no line, then caveats about the figures. */
export function listSettlementNotes(facts: SettlementFacts): SettlementNote[] {
  const { balances, vacationDayValue, ledger } = facts;
  const shiftCount = ledger.overlappingShifts.length;
  const notes: (SettlementNote | null)[] = [
    findNoticeNote(facts),
    findSeveranceNote(facts),
    balances.sick > 0 ? { kind: 'sickDaysNotPaidOut', days: balances.sick } : null,
    shiftCount > 0 ? { kind: 'overlap', shiftCount } : null,
    isBasedOnFewShifts(vacationDayValue) ? { kind: 'fewShifts' } : null,
  ];
  return notes.filter((note) => note !== null);
}
