export const sync = {
  state: {
    offline: 'Offline',
    error: 'Not synced',
    syncing: 'Syncing',
    synced: 'Synced',
  },
  failedCount_one: '{{count, number}} failed',
  failedCount_other: '{{count, number}} failed',
  pendingCount_one: '{{count, number}} pending',
  pendingCount_other: '{{count, number}} pending',
  lastSyncedToday: 'Last synced at {{time}}',
  lastSyncedOn: 'Last synced {{date}}, {{time}}',
  neverSynced: 'Not synced on this phone yet',
  syncNow: 'Sync now',
  banner: {
    offline: 'You are offline. Your work is saved on this phone and syncs when you reconnect.',
    unreachable:
      'The server cannot be reached. Your work is saved on this phone and syncs as soon as it answers.',
    failedTitle: 'Sync failed.',
  },
} as const;
