export const recovery = {
  title: 'Recover',
  summary: 'Download everything again',
  introduction:
    'Use this if cases on this phone are missing, look out of date or differ from what your colleagues see.',
  offline: 'Recover needs a connection to your firm’s server.',
  steps: {
    check: { title: 'Checks this phone’s copy', hint: 'It is rebuilt if it is damaged.' },
    download: {
      title: 'Downloads every case again',
      hint: 'Photos and documents load as you open them.',
    },
    keep: {
      title: 'Keeps your unsent work',
      hint: 'Pending and failed items stay, with their files.',
    },
  },
  progress: {
    checking: 'Checking this phone’s copy',
    downloading: 'Downloading your cases',
    message: 'Keep Jurat open. If it is interrupted, you can start again.',
    receivedCount_one: '{{count, number}} case received',
    receivedCount_other: '{{count, number}} cases received',
  },
  outcome: {
    succeeded: 'Recovery complete',
    downloadedCount_zero: 'There were no cases to download.',
    downloadedCount_one: '{{count, number}} case was downloaded again.',
    downloadedCount_other: '{{count, number}} cases were downloaded again.',
    keptCount_one: '{{count, number}} unsent item was kept.',
    keptCount_other: '{{count, number}} unsent items were kept.',
    rebuilt: 'This phone’s copy was damaged and has been rebuilt, with all your unsent work.',
    partlyRebuilt:
      'This phone’s copy was damaged, and unsent text may have been lost: check your latest notes and reports. Photos and documents waiting to upload were kept. The damaged file stays on this phone until you sign out.',
    failed: 'Recovery did not finish',
    openCases: 'Go to cases',
  },
  tryAgain: 'Try again',
  crash: {
    title: 'Jurat ran into a problem',
    message: 'Nothing has been deleted from this phone.',
    signedInMessage:
      'Nothing has been deleted from this phone. If it happens again, Recover downloads your cases again and keeps your unsent work.',
  },
} as const;
