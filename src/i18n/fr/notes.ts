import type * as en from '../en';
import type { Translation } from '../translation';

export const notes: Translation<typeof en.notes> = {
  add: 'Ajouter une note',
  siteObservation: 'Constatation sur place',
  retracted: 'Saisie par erreur',
  actions: 'Actions sur la note',
  empty: {
    title: 'Pas encore de note',
    message: 'Notez ce que vous voyez et entendez. Les notes servent à rédiger le rapport.',
    archivedTitle: 'Aucune note',
    archivedMessage: 'Ce dossier a été archivé sans note.',
  },
  draft: {
    title: 'Note non enregistrée',
    subtitle: 'Sur ce téléphone uniquement. Touchez pour la terminer.',
  },
  retract: {
    action: 'Marquer comme saisie par erreur',
    description: 'Une note ne peut être ni modifiée ni supprimée',
    title: 'Marquer comme saisie par erreur\u00A0?',
    message:
      'La note reste visible, barrée, et ne sert plus à la rédaction du rapport. Cette action est définitive.',
    confirm: 'Barrer la note',
  },
  editor: {
    title: 'Nouvelle note',
    label: 'Note',
    placeholder: 'Qu’avez-vous vu, entendu ou fait\u00A0?',
    hint: 'Une note enregistrée n’est plus modifiable.',
    draftHint: 'Brouillon conservé. Une fois enregistrée, la note n’est plus modifiable.',
    siteObservationHint: 'Vu ou entendu par vous',
    save: 'Enregistrer la note',
    saved: 'Note enregistrée',
    accessRemoved:
      'Vous n’avez plus accès à ce dossier. Enregistrez la note\u00A0: elle sera tout de même transmise à l’étude.',
    draftFailed: 'Votre texte n’est pas conservé pendant la saisie.',
  },
};
