import type * as en from '../en';
import type { Translation } from '../translation';

export const team: Translation<typeof en.team> = {
  title: 'Équipe',
  self: '{{name}} (vous)',
  sections: {
    deletionRequests: 'Demandes de suppression',
    members: 'Membres',
    withoutAccess: 'Sans accès',
  },
  invite: {
    title: 'Code d’invitation',
    hint: 'Il donne le rôle de commissaire.',
    renew: 'Remplacer',
    renewTitle: 'Remplacer le code d’invitation\u00A0?',
    renewMessage:
      'Le code actuel cesse aussitôt de fonctionner. Les membres de l’étude gardent leur accès.',
    renewConfirm: 'Remplacer',
    shareText:
      'Rejoignez {{firmName}} sur Jurat\u00A0: ouvrez l’application et choisissez «\u00A0Rejoindre une étude\u00A0».\nServeur\u00A0: {{serverUrl}}\nCode d’invitation\u00A0: {{code}}',
    disabled:
      'Personne ne peut rejoindre cette étude, car son seul membre a demandé la suppression de son compte.',
  },
  workload: {
    viewCases: 'Voir les dossiers',
    none: 'Rien en cours',
    open_one: '{{count, number}} en cours',
    open_other: '{{count, number}} en cours',
    openAndOverdue:
      '{{openCount, number}}\u00A0en\u00A0cours · {{overdueCount, number}}\u00A0en\u00A0retard',
  },
  role: {
    label: 'Rôle',
    description: {
      officer: 'Ses dossiers\u00A0; finalise les rapports',
      clerk: 'Tous les dossiers\u00A0; attribue et clôture',
      admin: 'Tous les dossiers\u00A0; gère l’équipe',
    },
    changed: {
      officer: '{{name}} est désormais commissaire',
      clerk: '{{name}} est désormais clerc',
      admin: '{{name}} est désormais admin',
    },
    demoteSelfTitle: 'Ne plus être admin\u00A0?',
    demoteSelfMessage:
      'Vous perdez aussitôt l’accès à l’équipe. Seul un autre admin pourra vous le rendre.',
    demoteSelfConfirm: 'Changer de rôle',
  },
  lastSync: {
    title: 'Dernière synchro',
    checking: 'Vérification…',
    unknown: 'Vérification impossible',
    never: 'Jamais',
  },
  deactivation: {
    action: 'Désactiver ce membre',
    title: 'Désactiver {{name}}\u00A0?',
    message:
      'Son accès prend fin aussitôt et son téléphone efface les dossiers. Son travail non envoyé n’arrivera qu’après une réactivation.',
    reassignNext: 'À réattribuer ensuite',
    confirm: 'Désactiver',
    done: '{{name}} n’a plus accès à l’étude',
  },
  reactivation: { action: 'Réactiver ce membre', done: '{{name}} peut se reconnecter' },
  reassignment: {
    title_one: 'Réattribuer {{count, number}} dossier en cours',
    title_other: 'Réattribuer {{count, number}} dossiers en cours',
    hint: '{{name}} n’a plus accès à l’étude. Choisissez qui prend le relais, maintenant ou plus tard.',
  },
  resetCode: {
    action: 'Réinitialiser le mot de passe',
    actionHint: 'Avec un code à usage unique',
    title: 'Code de réinitialisation',
    explanation:
      'Ce code lui permet de choisir un nouveau mot de passe. Il sert une fois, dure une heure et remplace le précédent. Sa création figure au journal d’audit.',
    warning:
      'Quiconque a ce code peut entrer dans ce compte. Vérifiez que la demande vient bien de {{name}}.',
    issue: 'Créer le code',
    validity: 'Valable une fois, jusqu’à {{time}}. Il ne sera plus affiché.',
    instructions:
      'Sur l’écran de connexion, il lui suffit de toucher «\u00A0Mot de passe oublié\u00A0?\u00A0», puis de saisir {{email}} et ce code.',
    shareText:
      'Votre code de réinitialisation Jurat est {{code}}. Saisissez-le dans «\u00A0Mot de passe oublié\u00A0?\u00A0» avant {{time}}.',
  },
  deletion: {
    requestCount_one: '{{count, number}} demande de suppression',
    requestCount_other: '{{count, number}} demandes de suppression',
    deadline: 'Échéance\u00A0: {{date}}',
    notice:
      '{{name}} a demandé la suppression de son compte. Elle aura lieu automatiquement d’ici le {{date}}.',
    action: 'Supprimer maintenant',
    actionWithoutRequest: 'Supprimer le compte',
    title: 'Supprimer le compte de {{name}}\u00A0?',
    message:
      'Son nom, son adresse e-mail et son mot de passe seront effacés définitivement, et son travail non envoyé ne pourra plus arriver. Ses contributions resteront à l’étude, sous «\u00A0Ancien membre\u00A0».',
    done: 'Le compte a été supprimé',
  },
  firm: {
    title: 'Fiche de l’étude',
    introduction:
      'Ces informations figurent en tête de vos rapports. Les rapports déjà finalisés ne changent pas.',
    name: 'Nom de l’étude',
    address: 'Adresse',
    phone: 'Téléphone',
    email: 'E-mail',
    language: 'Langue des rapports',
    saved: 'Fiche de l’étude enregistrée',
  },
  timeZone: {
    label: 'Fuseau horaire',
    hint: 'Les dates et heures des rapports suivent ce fuseau.',
    search: 'Ville ou pays',
    ofPhone: 'Fuseau de ce téléphone',
    noResults: 'Aucun fuseau ne correspond. Essayez le pays ou une grande ville proche.',
    tooManyResults: 'Voici les premiers résultats. Continuez à écrire pour les affiner.',
  },
  currency: {
    label: 'Devise',
    hint: 'Pour la valeur des biens. Les montants déjà saisis gardent leur devise.',
    names: {
      EUR: 'Euro',
      GBP: 'Livre sterling',
      CHF: 'Franc suisse',
      USD: 'Dollar américain',
      CAD: 'Dollar canadien',
      AUD: 'Dollar australien',
      NZD: 'Dollar néo-zélandais',
      ZAR: 'Rand sud-africain',
      XPF: 'Franc CFP',
      XOF: 'Franc CFA d’Afrique de l’Ouest',
      XAF: 'Franc CFA d’Afrique centrale',
      MAD: 'Dirham marocain',
      DZD: 'Dinar algérien',
      TND: 'Dinar tunisien',
    },
  },
};
