import { createSelector } from '@reduxjs/toolkit';
import { createPayLedger, type PayLedger } from '@/domain/pay/ledger';
import { selectRateTables } from '../caches/cachesSlice';
import { selectJobLog } from '../records/recordsSlice';
import { selectUser } from '../session/sessionSlice';
import type { RootState } from '../types';

/** Memoized for each job log, so all screens share one ledger until that job's records change. */
export const selectPayLedger = createSelector(
  [selectJobLog, (state: RootState) => selectUser(state)?.birthDate, selectRateTables],
  (log, birthDate, rateTables): PayLedger | undefined =>
    log && birthDate ? createPayLedger({ log, birthDate, rateTables }) : undefined,
);
