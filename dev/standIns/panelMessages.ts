import type { Unsubscribe } from '@/services/device/types';
import type { Faults } from './faultInjection';

/** What the dev panel posts to the app in its frame. */
type PanelMessage = { type: 'setFaults'; faults: Faults } | { type: 'tapReminder' };

export function subscribeToPanel(listener: (message: PanelMessage) => void): Unsubscribe {
  function handleMessage(event: MessageEvent<PanelMessage>): void {
    if (event.source === window.parent && event.data) listener(event.data);
  }

  window.addEventListener('message', handleMessage);
  return () => window.removeEventListener('message', handleMessage);
}
