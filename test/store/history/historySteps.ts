import fc from 'fast-check';

const PHONE_COUNT = 3;
export const SERVER_COUNT = 2;

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

/** A repeated name is chosen more often. */
const EDIT_NAMES = [
  'addShift',
  'addShift',
  'editShift',
  'editShift',
  'editShift',
  'deleteShift',
  'undoDeletion',
  'addJob',
  'editJob',
  'removeJob',
  'addLeave',
  'checkMonth',
  'toggleSettlement',
] as const;

const phoneIndex = fc.nat(PHONE_COUNT - 1);
const serverIndex = fc.nat(SERVER_COUNT - 1);
/** On both sides of the five minutes that the server tolerates. */
const skewMs = fc.constantFrom(
  0,
  -DAY_MS,
  -3 * MINUTE_MS,
  4 * MINUTE_MS,
  6 * MINUTE_MS,
  400 * DAY_MS,
);

const edit = fc.record({
  name: fc.constantFrom(...EDIT_NAMES),
  /** Selects the job or shift, modulo how many the phone has. */
  targetIndex: fc.nat(2),
  isWriteFailing: fc.oneof({ weight: 9, arbitrary: fc.constant(false) }, fc.constant(true)),
});
export type Edit = typeof edit extends fc.Arbitrary<infer Value> ? Value : never;

/** What happens to one request of a sync run. */
const incident = fc.oneof(
  fc.record({
    type: fc.constantFrom('none', 'lostRequest', 'lostResponse', 'failedWrite', 'restart'),
  }),
  fc.record({ type: fc.constant('editInFlight'), edit }),
);

const step = fc.oneof(
  { weight: 8, arbitrary: fc.record({ type: fc.constant('edit'), phoneIndex, edit }) },
  {
    weight: 7,
    arbitrary: fc.record({
      type: fc.constant('sync'),
      phoneIndex,
      serverIndex,
      requestIndex: fc.nat(2),
      incident,
    }),
  },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('syncConcurrently') }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('setClock'), phoneIndex, skewMs }) },
  {
    weight: 2,
    arbitrary: fc.record({ type: fc.constantFrom('restart', 'signOutAndIn'), phoneIndex }),
  },
);
export type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

export const historyArbitrary = fc.record({
  initialSkewsMs: fc.array(skewMs, { minLength: PHONE_COUNT, maxLength: PHONE_COUNT }),
  steps: fc.array(step, { maxLength: 40, size: 'max' }),
});
