export const account = {
  needsConnection: 'You are offline. Changes need a connection.',
  security: 'Security',
  profile: {
    title: 'Account',
    nameHint: 'Colleagues see it on cases. Reports that are already final keep your previous name.',
    firm: 'Your firm',
    saved: 'Name saved',
  },
  password: {
    change: 'Change password',
    current: 'Current password',
    otherDevices:
      'Your other devices will ask for the new password. They keep their cases and any unsent work.',
    changed: 'Password changed',
  },
  devices: {
    title: 'Signed-in devices',
    hint: 'Lost a phone? Revoke it, and it deletes the firm’s cases the next time it connects.',
    offline: 'You are offline. Connect to see and revoke your devices.',
    current: 'This phone',
    unnamed: 'Unnamed device',
    lastSeen: 'Last seen {{time}}',
    signInRequired: 'Needs your new password',
    revoke: 'Revoke',
    revokeNamed: 'Revoke {{name}}',
    revokeTitle: 'Revoke {{name}}?',
    revokeMessage:
      'Signed in on {{date}}. It loses access at once, and deletes the firm’s cases the next time it connects. Unsent work stays on it until you sign in there again.',
    revoked: '{{name}} no longer has access',
  },
  deletion: {
    title: 'Request deletion',
    header: 'Request deletion',
    introduction:
      'Your account is deleted within 30 days of your request, or sooner if an admin completes it. You can keep working until then.',
    erased: {
      title: 'What is deleted',
      identity: 'Your personal details',
      identityDetail: 'Name, e-mail address and password.',
      access: 'Your membership and devices',
      accessDetail: 'Your phones are signed out and delete the firm’s cases.',
    },
    kept: {
      title: 'What stays with the firm',
      records: 'Cases, notes, photos and history',
      recordsDetail: 'Their author is shown as “Former member”.',
      reports: 'Your name in reports',
      reportsDetail:
        'Reports you finalised keep it, as the firm’s record. So does any text that mentions you.',
    },
    lastAdmin: 'You are this firm’s only admin. Appoint another one before you request deletion.',
    openTeam: 'Open Team',
    unsentWork:
      'Some work on this phone has not been sent. After the deletion it no longer can be.',
    openQueue: 'Review',
    confirmTitle: 'Delete your account?',
    confirmMessage: 'This cannot be undone. Enter your password to confirm.',
    confirm: 'Confirm',
    openTitle: 'Your request is open',
    openMessage: 'Sent on {{requestDate}}. Your account will be deleted by {{deadline}}.',
  },
} as const;
