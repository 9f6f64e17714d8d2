import type * as en from '../en';
import type { Translation } from '../translation';

export const sync: Translation<typeof en.sync> = {
  state: {
    offline: 'Hors ligne',
    error: 'Non synchronisé',
    syncing: 'Synchronisation',
    synced: 'À jour',
  },
  failedCount_one: '{{count, number}} échec',
  failedCount_other: '{{count, number}} échecs',
  pendingCount_one: '{{count, number}} en attente',
  pendingCount_other: '{{count, number}} en attente',
  lastSyncedToday: 'Synchronisé à {{time}}',
  lastSyncedOn: 'Synchronisé le {{date}} à {{time}}',
  neverSynced: 'Jamais synchronisé sur ce téléphone',
  syncNow: 'Synchroniser',
  banner: {
    offline:
      'Vous êtes hors ligne. Votre travail est enregistré sur ce téléphone et sera envoyé à la reconnexion.',
    unreachable:
      'Le serveur est injoignable. Votre travail est enregistré sur ce téléphone et sera envoyé dès qu’il répondra.',
    failedTitle: 'La synchronisation a échoué.',
  },
};
