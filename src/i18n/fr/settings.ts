import type * as en from '../en';
import type { Translation } from '../translation';

export const settings: Translation<typeof en.settings> = {
  title: 'Réglages',
  yourData: 'Vos données',
  thisPhone: 'Ce téléphone',
  version: 'Jurat {{version}}',
  server: 'Serveur\u00A0: {{address}}',
  sameAsPhone: 'Comme le téléphone',
  language: {
    title: 'Langue',
    hint: 'Les rapports sont toujours rédigés dans la langue de l’étude.',
    en: 'English',
    fr: 'Français',
  },
  appearance: { title: 'Apparence', light: 'Claire', dark: 'Sombre' },
  signOut: {
    action: 'Se déconnecter',
    title: 'Se déconnecter\u00A0?',
    syncedMessage:
      'Tout a été envoyé. Vos dossiers seront retirés de ce téléphone et resteront sur le serveur de l’étude.',
    unsyncedTitle: 'Tout n’a pas été envoyé',
    unsyncedMessage:
      'Ce travail reste sur ce téléphone jusqu’à votre prochaine connexion ici. D’ici là, vos collègues ne le voient pas.',
    pendingCount_one: '{{count, number}} élément en attente d’envoi',
    pendingCount_other: '{{count, number}} éléments en attente d’envoi',
    failedCount_one: '{{count, number}} élément en échec',
    failedCount_other: '{{count, number}} éléments en échec',
    draftCount_one: '{{count, number}} texte non enregistré',
    draftCount_other: '{{count, number}} textes non enregistrés',
    draftHint: 'Un texte est envoyé une fois enregistré dans son dossier.',
    exportCount_one: '{{count, number}} export à inscrire au journal d’audit',
    exportCount_other: '{{count, number}} exports à inscrire au journal d’audit',
    syncFirst: 'Synchroniser d’abord',
    needsConnection: 'Connexion requise',
    anyway: 'Se déconnecter quand même',
  },
};
