import type * as en from '../en';
import type { Translation } from '../translation';

export const navigation: Translation<typeof en.navigation> = {
  Cases: 'Dossiers',
  Agenda: 'Agenda',
  Activity: 'Activité',
  Settings: 'Réglages',
};
