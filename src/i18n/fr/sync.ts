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
  pendingCount_one: '{{count, number}}\u00A0en\u00A0attente',
  pendingCount_other: '{{count, number}}\u00A0en\u00A0attente',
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
  queue: {
    title: 'Synchronisation',
    failed: 'En échec',
    pending: 'En attente',
    emptyTitle: 'Rien en attente',
    emptyMessage: 'Tout ce que vous avez ajouté sur ce téléphone est arrivé sur le serveur.',
    emptyCaseMessage: 'Tout ce que vous avez ajouté à ce dossier est arrivé sur le serveur.',
    removedCase: 'Dossier absent de ce téléphone',
    retryAll: 'Tout réessayer',
    send: 'Envoyer au dossier',
    addToCase: 'Ajouter au dossier',
  },
  reason: {
    waiting: 'Cet élément est enregistré sur votre téléphone et sera envoyé automatiquement.',
    retrying: 'La dernière tentative a échoué. Nouvel essai dans un instant.',
    blocked: 'Dépend d’un élément en échec.',
    draft: 'Le dossier a été réattribué ou archivé avant l’enregistrement de ce texte.',
    draftTooLong: 'Ce texte est trop long pour être envoyé. Partagez-le pour en garder une copie.',
    recoveredFile: 'L’application s’est fermée avant l’ajout de ce fichier à son dossier.',
  },
  discard: {
    title: 'Abandonner «\u00A0{{title}}\u00A0»\u00A0?',
    fileMessage:
      'Le serveur n’a pas confirmé ce fichier, qui risque d’être perdu définitivement. Pour en garder une copie, partagez-le d’abord.',
    changeMessage:
      'Cet élément sera retiré du téléphone et ne sera jamais envoyé. Cette action est définitive.',
    dependentCount_one: '{{count, number}} autre élément sera aussi abandonné\u00A0:',
    dependentCount_other: '{{count, number}} autres éléments seront aussi abandonnés\u00A0:',
  },
  photo: 'Photo',
  numberedPhoto: 'Photo {{number}}',
  draftTitle: { note: 'Note non enregistrée', report: 'Rapport non enregistré' },
  recoveredTitle: { photo: 'Photo récupérée', document: 'Document récupéré' },
  itemTitle: {
    case: {
      create: 'Nouveau dossier',
      update: 'Dossier modifié',
      transition: 'Nouveau statut\u00A0: {{status}}',
      planVisit: 'Passage prévu modifié',
      withdraw: 'Dossier retiré',
      reinstate: 'Dossier rétabli',
    },
    note: { create: 'Note', retract: 'Note marquée comme saisie par erreur' },
    photo: { create: '{{photo}}', update: '{{photo}} modifiée', delete: '{{photo}} supprimée' },
    document: { create: 'Document', delete: 'Document supprimé' },
    report: {
      save: 'Brouillon de rapport',
      resolve: 'Conflit résolu',
      discard: 'Brouillon abandonné',
      finalise: 'Rapport finalisé',
    },
    party: { create: 'Personne ajoutée', update: 'Personne modifiée', delete: 'Personne retirée' },
    visit: {
      create: 'Passage enregistré',
      update: 'Passage modifié',
      end: 'Départ enregistré',
      locate: 'Position du passage enregistrée',
      retract: 'Passage marqué comme saisi par erreur',
    },
    inventoryItem: { create: 'Bien ajouté', update: 'Bien modifié', delete: 'Bien retiré' },
  },
};
