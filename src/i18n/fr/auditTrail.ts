import type * as en from '../en';
import type { Translation } from '../translation';

export const auditTrail: Translation<typeof en.auditTrail> = {
  title: 'Journal d’audit',
  summary: 'Qui a fait quoi, et quand',
  filter: {
    member: 'Membre',
    category: 'Type',
    dates: 'Date',
    everyone: 'Tout le monde',
    allEvents: 'Tous les événements',
  },
  category: {
    cases: 'Dossiers',
    notes: 'Notes',
    media: 'Photos et documents',
    fieldRecords: 'Personnes, passages et biens',
    reports: 'Rapports',
    assistant: 'Assistant',
    exports: 'Exports',
    team: 'Étude et équipe',
    accounts: 'Mots de passe et appareils',
  },
  empty: {
    title: 'Aucun événement trouvé',
    message: 'Essayez un autre membre, un autre type d’événement ou une autre date.',
    clear: 'Effacer les filtres',
  },
  failed: 'Le journal d’audit n’a pas pu être chargé',
  offline: {
    title: 'Connexion requise',
    message:
      'Le journal d’audit est conservé sur le serveur de l’étude. Il se chargera au retour du réseau.',
  },
};
