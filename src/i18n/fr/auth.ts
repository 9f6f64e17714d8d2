import type * as en from '../en';
import type { Translation } from '../translation';

export const auth: Translation<typeof en.auth> = {
  tagline: 'De la première photo sur place\nau rapport finalisé.',
  email: 'E-mail',
  password: 'Mot de passe',
  passwordHint: 'Au moins 10 caractères.',
  newPassword: 'Nouveau mot de passe',
  signIn: 'Se connecter',
  signOut: 'Se déconnecter',
  newUser: 'Vous découvrez Jurat\u00A0?',
  unsentWorkKept: 'Le travail non envoyé reste sur ce téléphone.',
  memberDeactivated:
    'Le travail qui n’a pas encore été envoyé reste sur ce téléphone. Un admin peut rétablir votre accès ou, à votre demande, supprimer votre compte.',
  accountDeleted: 'Vos données personnelles ont été effacées. Vous pouvez créer un nouveau compte.',
  accountReady: 'Votre compte est prêt',
  deleteAccount: 'Supprimer mon compte',
  step: 'Étape {{step}} sur 2',
  intent: { create: 'Créer une étude', join: 'Rejoindre une étude' },
  switchIntent: { create: 'Créer plutôt une étude', join: 'J’ai un code d’invitation' },
  signUp: {
    title: 'Votre compte',
    message:
      'Vos collègues voient votre nom sur les dossiers, et il figure sur les rapports que vous finalisez.',
    name: 'Nom complet',
    submit: 'Créer le compte',
  },
  createFirm: {
    title: 'Nommez votre étude',
    message: 'Vous en serez l’admin et pourrez inviter vos collègues depuis les réglages.',
    name: 'Nom de l’étude',
    hint: 'Il figure sur vos rapports et reste modifiable.',
    submit: 'Créer l’étude',
  },
  joinFirm: {
    title: 'Saisissez votre code d’invitation',
    message: 'Demandez-le à un admin de votre étude. Vous aurez le rôle de commissaire.',
    inviteCode: 'Code d’invitation',
    hint: '8 lettres et chiffres.',
    submit: 'Rejoindre l’étude',
  },
  resetPassword: {
    link: 'Mot de passe oublié\u00A0?',
    title: 'Demandez un code',
    message:
      'Un admin de votre étude le crée dans Équipe. Si vous êtes le seul admin, demandez-le à la personne qui gère votre serveur.',
    code: 'Code de réinitialisation',
    submit: 'Valider et se connecter',
  },
  server: {
    address: 'Adresse du serveur',
    hint: 'Votre étude héberge son propre serveur Jurat. Demandez son adresse à un admin.',
    example: 'dossiers.example.org',
    change: 'Changer de serveur',
    invalid: 'Saisissez une adresse comme dossiers.example.org.',
    insecure: 'L’adresse doit commencer par https://, afin que vos dossiers circulent chiffrés.',
    unreachable:
      'Aucun serveur Jurat ne répond à cette adresse. Vérifiez-la, ainsi que votre connexion.',
  },
  startFailed: {
    title: 'Jurat n’a pas pu démarrer',
    message:
      'Le stockage de ce téléphone est indisponible. Rien n’a été supprimé. Vérifiez qu’il reste de l’espace libre, puis réessayez.',
  },
  storeDamaged: {
    title: 'Vos dossiers n’ont pas pu être ouverts',
    message:
      'La récupération les télécharge à nouveau depuis le serveur de votre étude. Le fichier endommagé reste sur ce téléphone.',
    recover: 'Récupérer',
  },
};
