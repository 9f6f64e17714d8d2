import type * as en from '../en';
import type { Translation } from '../translation';

export const caseDetail: Translation<typeof en.caseDetail> = {
  title: 'Dossier',
  sections: {
    photos: 'Photos',
    documents: 'Documents',
    notes: 'Notes',
    reports: 'Rapports',
    history: 'Historique',
  },
  progress: 'Étape {{step}} sur {{stepCount}}',
  client: 'Client',
  address: 'Adresse',
  directions: 'Itinéraire',
  noMapsApp: 'Ce téléphone n’a pas d’application de cartes pour ouvrir l’adresse.',
  queueState: { pending: 'En attente', failed: 'Échec' },
  advanceFrom: {
    assigned: 'Marquer «\u00A0Sur place\u00A0»',
    on_site: 'Commencer la rédaction',
    drafting: 'Envoyer en relecture',
    review: 'Clore',
    closed: 'Archiver',
  },
  takeOn: 'M’en charger',
  assign: 'Attribuer',
  menu: {
    edit: 'Modifier le dossier',
    editDescription: 'Titre, client, adresse ou échéance',
    reassign: 'Réattribuer',
    assignDescription: 'Choisir qui traite ce dossier',
    takeOnDescription: 'Vous attribuer ce dossier',
    withdraw: 'Retirer',
    withdrawDescription: 'Pour un dossier annulé ou en double',
    reinstate: 'Annuler le retrait',
    reinstateDescription: 'Le remettre dans l’agenda et les dossiers en cours',
  },
  confirmations: {
    closed: {
      title: 'Clore sans rapport définitif\u00A0?',
      message: 'Aucun rapport n’a été finalisé. Un dossier clos ne peut pas être rouvert.',
      confirm: 'Clore le dossier',
    },
    archived: {
      title: 'Archiver ce dossier\u00A0?',
      message: 'Il passe en lecture seule pour tout le monde. Cette action est définitive.',
      confirm: 'Archiver le dossier',
    },
  },
  sendBack: {
    action: 'Renvoyer',
    title: 'Renvoyer en rédaction',
    subtitle: 'Le commissaire verra votre commentaire en tête du dossier.',
    label: 'Commentaire (facultatif)',
    placeholder: 'Que faut-il modifier\u00A0?',
  },
  withdraw: {
    action: 'Retirer le dossier',
    title: 'Retirer ce dossier\u00A0?',
    subtitle: 'Il quitte l’agenda, les rappels et les dossiers en cours. Vous pourrez le rétablir.',
    label: 'Motif',
    placeholder: 'Annulé par le client, doublon…',
  },
  banners: {
    sentBack: 'Renvoyé par {{name}}.',
    conflictTitle: 'Conflit sur le rapport.',
    conflict: 'Le brouillon est à vérifier. Aucun texte n’est perdu.',
    conflictAction: 'Voir les rapports',
    withdrawn: 'Retiré le {{date}}.',
    archived: 'Archivé le {{date}}.',
    readOnly: 'Ce dossier est en lecture seule.',
  },
  unavailable: {
    title: 'Vous n’avez plus accès à ce dossier',
    message:
      'Il a peut-être été réattribué. Ce que vous y avez enregistré est tout de même transmis à l’étude. Un clerc ou un admin peut vous le rendre.',
    action: 'Retour aux dossiers',
  },
};
