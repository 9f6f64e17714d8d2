import type * as en from '../en';
import type { Translation } from '../translation';

export const reminders: Translation<typeof en.reminders> = {
  title: 'Rappels d’échéance',
  summary: {
    off: 'Désactivés',
    deadlines: 'Activés, à {{time}}',
    visitsOnly: 'Passages prévus uniquement',
  },
  permission: {
    title: 'Tenez vos délais',
    message: 'Recevez un rappel avant chaque échéance.',
    allow: 'Activer les rappels',
    blockedTitle: 'Notifications désactivées',
    blockedMessage:
      'Pour recevoir les rappels, autorisez les notifications de Jurat dans les réglages du téléphone.',
    dismiss: 'Plus tard',
  },
  deadlines: 'Échéances',
  dayBefore: 'La veille',
  dueDay: 'Le jour même',
  time: 'Heure du rappel',
  visits: 'Passages prévus',
  beforeVisit: 'Avant un passage',
  leadTime: 'Délai du rappel',
  minutes: '{{count}} minutes',
  hours_one: '{{count}} heure',
  hours_other: '{{count}} heures',
  privacy:
    'Les rappels portent sur les dossiers en cours qui vous sont attribués. Ils n’affichent que la référence, jamais le titre, le client ni l’adresse.',
  notification: {
    dayBefore_one: 'Un dossier arrive à échéance demain',
    dayBefore_other: '{{count, number}} dossiers arrivent à échéance demain',
    dueDay_one: 'Un dossier arrive à échéance aujourd’hui',
    dueDay_other: '{{count, number}} dossiers arrivent à échéance aujourd’hui',
    visit_one: 'Passage prévu à {{visitTime}}',
    visit_other: '{{count, number}} passages prévus à partir de {{visitTime}}',
    case: 'Dossier {{reference}}',
    newCase: 'Touchez pour ouvrir le dossier.',
    group: 'Touchez pour ouvrir votre agenda.',
  },
};
