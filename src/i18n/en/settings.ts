export const settings = {
  title: 'Settings',
  yourData: 'Your data',
  thisPhone: 'This phone',
  version: 'Jurat {{version}}',
  server: 'Server: {{address}}',
  sameAsPhone: 'Same as the phone',
  language: {
    title: 'Language',
    hint: 'Reports are always written in your firm’s language.',
    en: 'English',
    fr: 'Français',
  },
  appearance: { title: 'Appearance', light: 'Light', dark: 'Dark' },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    syncedMessage:
      'Everything has been sent. Your cases are removed from this phone and stay on your firm’s server.',
    unsyncedTitle: 'Some work has not been sent',
    unsyncedMessage:
      'It stays on this phone until you sign in here again. Until then, your colleagues cannot see it.',
    pendingCount_one: '{{count, number}} item is waiting to be sent',
    pendingCount_other: '{{count, number}} items are waiting to be sent',
    failedCount_one: '{{count, number}} item failed',
    failedCount_other: '{{count, number}} items failed',
    draftCount_one: '{{count, number}} unsaved text',
    draftCount_other: '{{count, number}} unsaved texts',
    draftHint: 'Text is sent once you save it in its case.',
    syncFirst: 'Sync first',
    needsConnection: 'Needs connection',
    anyway: 'Sign out anyway',
  },
} as const;
