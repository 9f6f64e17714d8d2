export const lock = {
  title: 'Jurat is locked',
  message: 'Use your face, fingerprint or this phone’s passcode to see your cases.',
  unlock: 'Unlock',
  unlockPrompt: 'Unlock Jurat',
  disablePrompt: 'Turn off the app lock',
  signOutMessage:
    'You will need your password and a connection to sign in again. Work that was not sent stays on this phone.',
  setting: {
    title: 'App lock',
    hint: 'Locks when Jurat starts, after the phone sleeps, and after {{minutes}} minutes away',
    unavailable: 'Set a screen lock on this phone first. Unavailable before Android 11.',
  },
} as const;
