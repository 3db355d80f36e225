import { setupListeners } from '@reduxjs/toolkit/query';
import type { Unsubscribe } from '@/services/device/types';
import type { AppThunk } from '../types';
import { selectIsOnline } from './syncSelectors';
import { networkChanged } from './syncSlice';
import { requestSync, runSync } from './syncThunks';

export const SYNC_INTERVAL_MS = 30_000;

/** Syncs, and refetches RTK Query's data, on reconnect and foreground. Also syncs on a timer. */
export function subscribeToSyncTriggers(): AppThunk<Unsubscribe> {
  return (dispatch, getState, { network, foreground }) =>
    setupListeners(dispatch, (_dispatch, { onOnline, onOffline, onFocus, onFocusLost }) => {
      let isInForeground = true;

      const unsubscribeFromNetwork = network.subscribe((isOnline) => {
        if (isOnline !== selectIsOnline(getState())) {
          dispatch(networkChanged({ isOnline }));
          dispatch(isOnline ? onOnline() : onOffline());
          dispatch(requestSync());
        }
      });

      const unsubscribeFromForeground = foreground.subscribe((isForeground) => {
        isInForeground = isForeground;
        dispatch(isForeground ? onFocus() : onFocusLost());
        if (isForeground) {
          dispatch(requestSync());
        }
      });

      // The timer also runs while offline, since the network monitor can be wrong.
      const timer = setInterval(() => {
        if (isInForeground) {
          void dispatch(runSync());
        }
      }, SYNC_INTERVAL_MS);

      return () => {
        unsubscribeFromNetwork();
        unsubscribeFromForeground();
        clearInterval(timer);
      };
    });
}
