export const auditTrail = {
  title: 'Audit trail',
  summary: 'Who did what, and when',
  filter: {
    member: 'Member',
    category: 'Type',
    dates: 'Date',
    everyone: 'Everyone',
    allEvents: 'All events',
  },
  category: {
    cases: 'Cases',
    notes: 'Notes',
    media: 'Photos and documents',
    fieldRecords: 'People, visits and goods',
    reports: 'Reports',
    assistant: 'Assistant',
    exports: 'Exports',
    team: 'Firm and team',
    accounts: 'Passwords and devices',
  },
  empty: {
    title: 'No matching events',
    message: 'Try another member, type or date.',
    clear: 'Clear filters',
  },
  failed: 'The audit trail could not be loaded',
  offline: {
    title: 'Needs connection',
    message: 'The audit trail is kept on your firm’s server. It loads when you reconnect.',
  },
} as const;
