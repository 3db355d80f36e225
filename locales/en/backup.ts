export const backup = {
  title: 'Backup',
  statuses: {
    backedUp: 'Everything is backed up',
    waiting: 'Some changes are waiting',
    syncing: 'Backing up…',
    offline: "You're offline",
    refused: "Some changes weren't accepted",
  },
  explanation:
    'Everything you enter is saved on this phone first, and copied to your account when there is reception.',
  lastSyncedAt: 'Last backup: {{time}}',
  nothingWaiting: 'Nothing is waiting to be sent.',
  syncNow: 'Back up now',
  pendingTitle: 'Only on this phone ({{changeCount}})',
  waiting: 'Waiting',
  refused: 'Not accepted',
  refusals: {
    invalid: "Our server couldn't read this. Open it and save it again.",
    parent_missing: "Its job isn't backed up yet. We'll keep trying.",
    clock_ahead: "This phone's clock is ahead. Check its date and time.",
    quota: 'Your account is full. Remove an old job to make room.',
  },
  lostEdit: 'A newer change from another phone replaced this one:',
  dismiss: 'Got it',
  kinds: {
    workplaces: 'Job',
    shifts: 'Shift',
    leaves: 'Leave',
    monthChecks: 'Pay check',
    settlements: 'Settlement',
  },
  deletedRecord: 'Deletion: {{kind}}',
};
