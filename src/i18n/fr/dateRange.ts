import type * as en from '../en';
import type { Translation } from '../translation';

export const dateRange: Translation<typeof en.dateRange> = {
  preset: {
    anyTime: 'Toutes dates',
    thisMonth: 'Ce mois-ci',
    lastMonth: 'Le mois dernier',
    thisYear: 'Cette année',
  },
  fromDate: 'Du',
  toDate: 'Au',
  anyDate: 'Sans limite',
  since: 'Depuis le {{date}}',
  until: 'Jusqu’au {{date}}',
};
