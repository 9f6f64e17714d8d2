import type * as en from '../en';
import type { Translation } from '../translation';

export const account: Translation<typeof en.account> = {
  needsConnection: 'Hors ligne. Toute modification nécessite une connexion.',
  security: 'Sécurité',
  profile: {
    title: 'Compte',
    nameHint:
      'Vos collègues le voient sur les dossiers. Les rapports déjà finalisés gardent votre ancien nom.',
    firm: 'Votre étude',
    saved: 'Nom enregistré',
  },
  password: {
    change: 'Changer le mot de passe',
    current: 'Mot de passe actuel',
    otherDevices:
      'Vos autres appareils demanderont le nouveau mot de passe. Ils gardent leurs dossiers et le travail non envoyé.',
    changed: 'Mot de passe modifié',
  },
  devices: {
    title: 'Appareils connectés',
    hint: 'Un téléphone perdu\u00A0? Révoquez-le\u00A0: il effacera les dossiers de l’étude dès sa prochaine connexion.',
    offline: 'Vous êtes hors ligne. Il faut une connexion pour voir et révoquer vos appareils.',
    current: 'Ce téléphone',
    unnamed: 'Appareil sans nom',
    lastSeen: 'Vu {{time}}',
    signInRequired: 'Attend le nouveau mot de passe',
    revoke: 'Révoquer',
    revokeNamed: 'Révoquer {{name}}',
    revokeTitle: 'Révoquer {{name}}\u00A0?',
    revokeMessage:
      'Connecté le {{date}}, cet appareil perdra aussitôt son accès et effacera les dossiers de l’étude dès sa prochaine connexion. Le travail non envoyé y restera jusqu’à ce que vous vous y reconnectiez.',
    revoked: '{{name}} n’a plus accès à l’étude',
  },
  deletion: {
    title: 'Demander la suppression',
    header: 'Suppression',
    introduction:
      'Votre compte sera supprimé dans les 30\u00A0jours qui suivent votre demande, ou plus tôt si un admin la traite. Vous pouvez travailler jusque-là.',
    erased: {
      title: 'Ce qui est supprimé',
      identity: 'Vos données personnelles',
      identityDetail: 'Nom, adresse e-mail et mot de passe.',
      access: 'Votre accès et vos appareils',
      accessDetail: 'Vos téléphones sont déconnectés et effacent les dossiers de l’étude.',
    },
    kept: {
      title: 'Ce qui reste à l’étude',
      records: 'Dossiers, notes, photos et historique',
      recordsDetail: 'Leur auteur devient «\u00A0Ancien membre\u00A0».',
      reports: 'Votre nom dans les rapports',
      reportsDetail:
        'Les rapports que vous avez finalisés le conservent, comme tout texte qui vous cite.',
    },
    lastAdmin:
      'Vous êtes le seul admin de l’étude. Nommez-en un autre avant de demander la suppression.',
    openTeam: 'Ouvrir l’équipe',
    unsentWork:
      'Une partie de votre travail n’a pas été envoyée. Après la suppression, elle ne pourra plus l’être.',
    openQueue: 'Vérifier',
    confirmTitle: 'Supprimer votre compte\u00A0?',
    confirmMessage: 'Cette demande est définitive. Saisissez votre mot de passe pour la confirmer.',
    confirm: 'Confirmer',
    openTitle: 'Votre demande est en cours',
    openMessage: 'Envoyée le {{requestDate}}. Votre compte sera supprimé d’ici le {{deadline}}.',
  },
};
