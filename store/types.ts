import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Mutex } from 'async-mutex';
import type { AppServices } from '@/services/appServices';
import type { Persistence } from './persistence/createPersistence';
import type { TokenStore } from './persistence/createTokenStore';
import type { rootReducer } from './rootReducer';
import type { Session } from './session/currentSession';

export type StoreServices = Pick<
  AppServices,
  | 'api'
  | 'storage'
  | 'secureStorage'
  | 'clock'
  | 'createUuid'
  | 'network'
  | 'foreground'
  | 'crashReporter'
>;

/** The thunks' extra argument. Each store has its own, so one process can run several stores. */
export interface StoreContext extends Omit<StoreServices, 'storage' | 'secureStorage'> {
  persistence: Persistence;
  tokenStore: TokenStore;
  /** Held for each storage write and change of user. Not reentrant. */
  storageMutex: Mutex;
  /** Outside Redux state, so that the token is in no action or state snapshot. */
  session: Session | null;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, StoreContext, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  StoreContext,
  UnknownAction
>;
