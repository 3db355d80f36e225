import { configureStore, createListenerMiddleware, isAnyOf, type Store } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import type { Unsubscribe } from '@/services/device/types';
import { baseApi } from './api/baseApi';
import { createPersistence } from './persistence/createPersistence';
import { createTokenStore } from './persistence/createTokenStore';
import { rootReducer } from './rootReducer';
import { loadStoredData } from './session/loadStoredData';
import { sessionEnded, sessionStarted } from './session/sessionActions';
import { subscribeToSyncTriggers } from './sync/syncTriggers';
import type { AppDispatch, RootState, StoreContext, StoreServices } from './types';

export interface AppStore extends Store<RootState> {
  dispatch: AppDispatch;
  /** Starts automatic sync and loads the stored data. Failure is reported by the load status. */
  start: () => Promise<void>;
  stop: () => void;
}

export function createAppStore({ storage, secureStorage, ...services }: StoreServices): AppStore {
  const context: StoreContext = {
    ...services,
    persistence: createPersistence(storage),
    tokenStore: createTokenStore(secureStorage),
    storageMutex: new Mutex(),
    session: null,
  };

  const listeners = createListenerMiddleware();
  listeners.startListening({
    matcher: isAnyOf(sessionStarted, sessionEnded),
    effect: (_action, { dispatch }) => {
      dispatch(baseApi.util.resetApiState());
    },
  });

  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // These development checks traverse thousands of shifts on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware),
  });

  let unsubscribe: Unsubscribe | undefined;
  return {
    ...store,
    start() {
      unsubscribe ??= store.dispatch(subscribeToSyncTriggers());
      return store.dispatch(loadStoredData());
    },
    stop() {
      unsubscribe?.();
      unsubscribe = undefined;
    },
  };
}
