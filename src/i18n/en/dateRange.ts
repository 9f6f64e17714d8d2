export const dateRange = {
  preset: {
    anyTime: 'Any time',
    thisMonth: 'This month',
    lastMonth: 'Last month',
    thisYear: 'This year',
  },
  fromDate: 'From',
  toDate: 'To',
  anyDate: 'Any date',
  since: 'From {{date}}',
  until: 'Until {{date}}',
} as const;
