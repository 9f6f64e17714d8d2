export const backup = {
  title: 'Export backup',
  screenTitle: 'Export backup',
  summary: 'A ZIP of your cases and their media',
  period: 'Cases opened',
  contents: 'In this backup',
  casesHint: 'With their notes, reports and site records',
  fileCount_one: '{{count, number}} photo or document',
  fileCount_other: '{{count, number}} photos and documents',
  downloadSize: '{{size}} to download',
  noDownload: 'Already on this phone',
  unsyncedWork: 'Your unsent work',
  unsyncedWorkHint: 'Always included, whatever the dates',
  estimatedSize: 'About {{size}}',
  freeSpace: '{{size}} free on this phone',
  privacy:
    'The ZIP is not encrypted, so keep it somewhere safe. The export is recorded in your firm’s audit trail.',
  warning: {
    empty: 'No case was opened in this period. Choose other dates.',
    noSpace:
      'Building this backup needs {{size}} of free space. Free some space or choose a shorter period.',
    offline_one:
      'No connection to the server: {{count, number}} file that is not on this phone will be missing. The ZIP will list it.',
    offline_other:
      'No connection to the server: {{count, number}} files that are not on this phone will be missing. The ZIP will list them.',
    unavailable_one: '{{count, number}} file is still on another phone and will be missing.',
    unavailable_other: '{{count, number}} files are still on another phone and will be missing.',
    incompletePull: 'This phone has not finished downloading your cases, so some may be missing.',
  },
  progress: {
    collecting: 'Collecting cases and files',
    archiving: 'Building the ZIP',
    step: 'Step {{step}} of 2 · {{percentage}}%',
    hint: 'Stay on this screen until the backup is ready.',
  },
  failedTitle: 'The backup was not created.',
  result: {
    title: 'Backup ready',
    message: 'Save it to your files, or send it to another device.',
    share: 'Share backup',
    missing_one: '{{count, number}} file is missing. MISSING.txt in the ZIP says which and why.',
    missing_other:
      '{{count, number}} files are missing. MISSING.txt in the ZIP says which and why.',
  },
} as const;
