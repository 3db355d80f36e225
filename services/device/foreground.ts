import { AppState } from 'react-native';
import type { ForegroundMonitor } from './types';

export const foregroundMonitor: ForegroundMonitor = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS reports "inactive" while a system dialog or the app switcher covers the app.
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};
