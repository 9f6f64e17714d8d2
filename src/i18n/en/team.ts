export const team = {
  title: 'Team',
  self: '{{name}} (you)',
  sections: {
    deletionRequests: 'Deletion requests',
    members: 'Members',
    withoutAccess: 'Without access',
  },
  invite: {
    title: 'Invite code',
    hint: 'People who join with it start as officers.',
    renew: 'New code',
    renewTitle: 'Replace the invite code?',
    renewMessage:
      'The current code stops working at once. People who have already joined keep their access.',
    renewConfirm: 'Replace',
    shareText:
      'Join {{firmName}} on Jurat: open the app and choose “Join a firm”.\nServer: {{serverUrl}}\nInvite code: {{code}}',
    disabled: 'Nobody can join this firm, because its only member has requested deletion.',
  },
  workload: {
    viewCases: 'View cases',
    none: 'No open cases',
    open_one: '{{count, number}} open case',
    open_other: '{{count, number}} open cases',
    openAndOverdue: '{{openCount, number}}\u00A0open · {{overdueCount, number}}\u00A0overdue',
  },
  role: {
    label: 'Role',
    description: {
      officer: 'Own cases; signs off reports',
      clerk: 'All cases; assigns and closes',
      admin: 'All cases; manages the team',
    },
    changed: {
      officer: '{{name}} is now an officer',
      clerk: '{{name}} is now a clerk',
      admin: '{{name}} is now an admin',
    },
    demoteSelfTitle: 'Stop being an admin?',
    demoteSelfMessage: 'You lose access to the team at once. Only another admin can give it back.',
    demoteSelfConfirm: 'Change role',
  },
  lastSync: {
    title: 'Last synced',
    checking: 'Checking…',
    unknown: 'Could not be checked',
    never: 'Never',
  },
  deactivation: {
    action: 'Deactivate member',
    title: 'Deactivate {{name}}?',
    message:
      'Their access ends at once and their phone deletes the firm’s cases. Work they have not sent yet arrives only if you reactivate them.',
    reassignNext: 'Reassign in the next step',
    confirm: 'Deactivate',
    done: '{{name}} no longer has access',
  },
  reactivation: { action: 'Reactivate member', done: '{{name}} can sign in again' },
  reassignment: {
    title_one: 'Reassign {{count, number}} open case',
    title_other: 'Reassign {{count, number}} open cases',
    hint: '{{name}} no longer has access. Choose who takes over, now or later.',
  },
  resetCode: {
    action: 'Reset password',
    actionHint: 'With a single-use code',
    title: 'Password reset code',
    explanation:
      'The code lets them choose a new password. It works once, lasts one hour and replaces any earlier code. Issuing it is recorded in the audit trail.',
    warning:
      'Whoever has the code can enter this account. Make sure the request comes from {{name}}.',
    issue: 'Issue code',
    validity: 'Works once, until {{time}}. It is not shown again.',
    instructions:
      'They tap “Forgot password?” on the sign-in screen, then enter {{email}} and this code.',
    shareText:
      'Your Jurat reset code is {{code}}. Enter it under “Forgot password?” before {{time}}.',
  },
  deletion: {
    requestCount_one: '{{count, number}} deletion request',
    requestCount_other: '{{count, number}} deletion requests',
    deadline: 'Deadline: {{date}}',
    notice:
      '{{name}} has asked for their account to be deleted. This happens automatically by {{date}}.',
    action: 'Complete deletion now',
    actionWithoutRequest: 'Delete account',
    title: 'Delete the account of {{name}}?',
    message:
      'Their name, e-mail address and password are erased for good, and work they have not sent can no longer arrive. Their records stay with the firm, under “Former member”.',
    done: 'The account has been deleted',
  },
  firm: {
    title: 'Firm details',
    introduction:
      'Printed at the top of your reports. Reports that are already final do not change.',
    name: 'Firm name',
    address: 'Address',
    phone: 'Phone',
    email: 'E-mail',
    language: 'Report language',
    saved: 'Firm details saved',
  },
  timeZone: {
    label: 'Time zone',
    hint: 'Reports give their dates and times in this zone.',
    search: 'Search for a city or country',
    ofPhone: 'This phone’s time zone',
    noResults: 'No time zone matches. Try the nearest large city.',
    tooManyResults: 'These are the first matches. Keep typing to narrow them down.',
  },
  currency: {
    label: 'Currency',
    hint: 'For the value of goods. Amounts already entered keep their currency.',
    names: {
      EUR: 'Euro',
      GBP: 'Pound sterling',
      CHF: 'Swiss franc',
      USD: 'US dollar',
      CAD: 'Canadian dollar',
      AUD: 'Australian dollar',
      NZD: 'New Zealand dollar',
      ZAR: 'South African rand',
      XPF: 'CFP franc',
      XOF: 'West African CFA franc',
      XAF: 'Central African CFA franc',
      MAD: 'Moroccan dirham',
      DZD: 'Algerian dinar',
      TND: 'Tunisian dinar',
    },
  },
} as const;
