import fc from 'fast-check';
import { addDays, addMonths, countDays, getMonth, toTime } from '@/domain/calendar';
import { findOverlappingShift, toShiftInterval } from '@/domain/pay/overlaps';
import { computePayslip } from '@/domain/pay/payslip';
import { countMonths } from '@/domain/pay/seniority';
import { countWindowMinutes, toDailyWindow, toWeeklyWindow } from '@/domain/pay/windows';
import { settlementContentSchema } from '@/domain/records/settlement';
import { createLedger, getSettlement, TODAY } from './payTestUtils';

fc.configureGlobal({ seed: 20270107, numRuns: 100 });

// The range holds a change of rate table (1 April) and a 17th birthday (10 May).
const MONTHS = ['2026-03', '2026-04', '2026-05', '2026-06'];
const dateArbitrary = fc.nat(90).map((offset) => addDays('2026-03-01', offset));
const timeArbitrary = fc.nat(1439).map(toTime);
const createAmountArbitrary = (max) => fc.nat(max * 100).map((agorot) => agorot / 100);
const termsShape = {
  hourlyWage: createAmountArbitrary(60),
  travelPerDay: createAmountArbitrary(25),
};

const shiftArbitrary = fc
  .tuple(dateArbitrary, fc.nat(23), fc.integer({ min: 61, max: 960 }), fc.nat(60))
  .map(([date, hour, length, breakMin]) => [
    date,
    toTime(hour * 60),
    toTime(hour * 60 + length),
    breakMin,
  ]);

const leaveArbitrary = fc
  .tuple(fc.constantFrom('vacation', 'sick'), dateArbitrary, fc.nat(9))
  .map(([kind, from, extraDays]) => ({ kind, from, to: addDays(from, extraDays) }));

const logArbitrary = fc.record({
  workplace: fc.record({
    ...termsShape,
    startDate: fc.constantFrom('2024-01-31', '2025-07-15', '2026-04-20'),
    termChanges: fc.uniqueArray(fc.record({ ...termsShape, from: dateArbitrary }), {
      maxLength: 3,
      selector: (change) => change.from,
    }),
  }),
  shifts: fc.array(shiftArbitrary, { maxLength: 60, size: 'max' }),
  leaves: fc.array(leaveArbitrary, { maxLength: 5 }),
  actualPaid: fc.dictionary(fc.constantFrom(...MONTHS), createAmountArbitrary(5000)),
  rates: fc.record({ nightPct: fc.constantFrom(0, 25, 50, 75) }),
});

const answersArbitrary = fc.record({
  endDate: fc.constant('2026-06-30'),
  reason: fc.constantFrom('fired', 'resigned'),
  noticeGiven: fc.boolean(),
});

function listPayslips(log) {
  const ledger = createLedger(log);
  return MONTHS.map((month) => computePayslip(ledger, month, TODAY).value);
}

function sumAmounts(amounts) {
  return amounts.reduce((agorot, amount) => agorot + Math.round(amount * 100), 0) / 100;
}

test('a gross total is the sum of its lines', () => {
  fc.assert(
    fc.property(logArbitrary, (log) => {
      for (const { gross, lines } of listPayslips(log)) {
        expect(gross).toBe(sumAmounts(lines.map((line) => line.amount)));
      }
    }),
  );
});

test('a settlement total is the sum of its lines', () => {
  fc.assert(
    fc.property(logArbitrary, answersArbitrary, (log, answers) => {
      const { total, lines } = getSettlement(answers, log);
      expect(total).toBe(sumAmounts(lines.map((line) => line.amount)));
    }),
  );
});

test('the order of records changes nothing', () => {
  fc.assert(
    fc.property(logArbitrary, answersArbitrary, (log, answers) => {
      const reversedLog = {
        ...log,
        workplace: { ...log.workplace, termChanges: log.workplace.termChanges.toReversed() },
        shifts: log.shifts.toReversed(),
        leaves: log.leaves.toReversed(),
      };
      expect(listPayslips(reversedLog)).toEqual(listPayslips(log));
      expect(getSettlement(answers, reversedLog)).toEqual(getSettlement(answers, log));
    }),
  );
});

test('paid minutes equal base plus overtime minutes', () => {
  fc.assert(
    fc.property(logArbitrary, (log) => {
      for (const { minutes, lines } of listPayslips(log)) {
        const tierLines = lines.filter(({ kind }) => kind === 'base' || kind === 'overtime');
        expect(tierLines.reduce((total, line) => total + line.minutes, 0)).toBe(minutes);
      }
    }),
  );
});

test('with no paid amounts, unpaid wages plus travel equal the sum of the payslips', () => {
  fc.assert(
    fc.property(logArbitrary, answersArbitrary, (log, answers) => {
      const { lines } = getSettlement(answers, { ...log, actualPaid: {} });
      const unpaidLines = lines.filter(
        ({ label }) => label === 'unpaidWages' || label === 'travel',
      );
      expect(sumAmounts(unpaidLines.map((line) => line.amount))).toBe(
        sumAmounts(listPayslips(log).map((payslip) => payslip.gross)),
      );
    }),
  );
});

test('a later raise changes no earlier payslip', () => {
  fc.assert(
    fc.property(logArbitrary, dateArbitrary, (log, from) => {
      const termChanges = [
        ...log.workplace.termChanges,
        { from, hourlyWage: 99, travelPerDay: 30 },
      ];
      const raisedLog = { ...log, workplace: { ...log.workplace, termChanges } };
      const isEarlier = ({ month }) => month < getMonth(from);
      expect(listPayslips(raisedLog).filter(isEarlier)).toEqual(
        listPayslips(log).filter(isEarlier),
      );
    }),
  );
});

test('a computed settlement passes the record schema unchanged', () => {
  const metadata = {
    workplaceId: '3f0c1c0e-6d0b-4b53-9d55-0c1f6f1d2a10',
    createdAt: '2026-06-30T10:00:00.000Z',
  };
  fc.assert(
    fc.property(logArbitrary, answersArbitrary, (log, answers) => {
      const content = { ...getSettlement(answers, log), ...metadata };
      expect(settlementContentSchema.parse(content)).toEqual(content);
    }),
  );
});

test('a shift is left out of pay only when it overlaps a counted shift', () => {
  fc.assert(
    fc.property(logArbitrary, (log) => {
      const { countedShifts, overlappingShifts } = createLedger(log);
      const counted = countedShifts.map(({ shift }) => shift);
      expect(overlappingShifts.filter((shift) => !findOverlappingShift(shift, counted))).toEqual(
        [],
      );
    }),
  );
});

test('night minutes outside the rest window equal a minute-by-minute count', () => {
  const restArbitrary = fc.record({
    weekday: fc.nat(6),
    eveFrom: timeArbitrary,
    until: timeArbitrary,
  });
  const nightArbitrary = fc.record({ from: timeArbitrary, until: timeArbitrary });
  fc.assert(
    fc.property(
      shiftArbitrary,
      restArbitrary,
      nightArbitrary,
      ([date, start, end], rest, night) => {
        const interval = toShiftInterval({ date, start, end });
        let expectedMinutes = 0;
        for (let minute = interval.start; minute < interval.end; minute += 1) {
          const instant = new Date(minute * 60_000);
          const time = instant.toISOString().slice(11, 16);
          const isRest =
            (instant.getUTCDay() === rest.weekday && time < rest.until) ||
            ((instant.getUTCDay() + 1) % 7 === rest.weekday && time >= rest.eveFrom);
          const isNight =
            night.from <= night.until
              ? night.from <= time && time < night.until
              : night.from <= time || time < night.until;
          expectedMinutes += Number(isNight && !isRest);
        }
        expect(countWindowMinutes(interval, toDailyWindow(night), toWeeklyWindow(rest))).toBe(
          expectedMinutes,
        );
      },
    ),
  );
});

test('countMonths equals a month-by-month count', () => {
  fc.assert(
    fc.property(fc.nat(800), fc.nat(400), (offset, length) => {
      const from = addDays('2024-01-31', offset);
      const to = addDays(from, length);
      let wholeMonths = 0;
      while (addMonths(from, wholeMonths + 1) <= addDays(to, 1)) {
        wholeMonths += 1;
      }
      const anniversary = addMonths(from, wholeMonths);
      const nextMonthLength = countDays(anniversary, addMonths(from, wholeMonths + 1)) - 1;
      const hundredths = Math.round((100 * countDays(anniversary, to)) / nextMonthLength);
      expect(countMonths(from, to)).toBe((100 * wholeMonths + hundredths) / 100);
    }),
    { numRuns: 2000 },
  );
});
