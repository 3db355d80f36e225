import type { NetworkMonitor } from '@/services/device/types';

export const browserNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const subscription = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(navigator.onLine), {
        signal: subscription.signal,
      });
    }
    listener(navigator.onLine);
    return () => subscription.abort();
  },
};
