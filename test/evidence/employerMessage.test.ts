import { computePayClaim } from '@/domain/evidence/payClaim';
import { computeSettlement } from '@/domain/settlement/settlement';
import { createEmployerMessage } from '@/utils/evidence/employerMessage';
import { createEvidenceSource } from './createEvidenceSource';

// Each month is worth ₪200. June was paid short, July was made up later and August has no answer.
const { ledger, t, formatter } = createEvidenceSource({
  shifts: [{ date: '2026-06-01' }, { date: '2026-07-06' }, { date: '2026-08-03' }],
  monthChecks: [
    { month: '2026-06', actualPaid: 150 },
    { month: '2026-07', actualPaid: 100, paidInFull: true },
  ],
});

test('the message states the month, the hours and the difference', () => {
  const claim = computePayClaim(ledger, [], '2026-06').value;
  expect(createEmployerMessage(claim, 'Dana', t, formatter)).toContain(
    'In June 2026 I worked 5:00 hours, which I estimate at ₪200.00 gross. I was paid ₪150.00, a difference of ₪50.00.',
  );
});

test("a job's claim has only the months that are still short", () => {
  const { shortMonths } = computePayClaim(ledger, []).value;
  expect(shortMonths.map(({ month }) => month)).toEqual(['2026-06']);
});

test("a settlement's claim leaves out the month that is only assumed unpaid", () => {
  const settlement = computeSettlement(ledger, {
    endDate: '2026-08-31',
    reason: 'fired',
    noticeGiven: false,
  }).value;
  expect(computePayClaim(ledger, settlement.lines).value.total).toBeCloseTo(
    settlement.total - 200,
    2,
  );
});
