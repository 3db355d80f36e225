import type { SyncStatus } from '@/store/sync/syncSelectors';
import type { TileIcon } from '@/theme/icons';

export const SYNC_STATUS_ICONS: Record<SyncStatus, TileIcon> = {
  backedUp: { name: 'cloud-done-outline', color: 'green' },
  waiting: { name: 'cloud-upload-outline', color: 'amber' },
  syncing: { name: 'cloud-upload-outline', color: 'sky' },
  offline: { name: 'cloud-offline-outline', color: 'gray' },
  refused: { name: 'alert-circle-outline', color: 'red' },
};
