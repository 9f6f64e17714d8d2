import type * as en from '../en';
import type { Translation } from '../translation';

export const recovery: Translation<typeof en.recovery> = {
  title: 'Récupérer',
  summary: 'Tout télécharger à nouveau',
  introduction:
    'À utiliser si des dossiers manquent sur ce téléphone, ne semblent pas à jour ou diffèrent de ce que voient vos collègues.',
  offline: 'La récupération nécessite une connexion au serveur de l’étude.',
  steps: {
    check: {
      title: 'Vérifie la copie du téléphone',
      hint: 'Elle est reconstruite si elle est endommagée.',
    },
    download: {
      title: 'Retélécharge chaque dossier',
      hint: 'Les photos et documents se chargent à l’ouverture.',
    },
    keep: {
      title: 'Conserve le travail non envoyé',
      hint: 'Les éléments en attente ou en échec restent, avec leurs fichiers.',
    },
  },
  progress: {
    checking: 'Vérification de la copie du téléphone',
    downloading: 'Téléchargement de vos dossiers',
    message: 'Gardez Jurat ouvert. En cas d’interruption, vous pourrez recommencer.',
    receivedCount_one: '{{count, number}} dossier reçu',
    receivedCount_other: '{{count, number}} dossiers reçus',
  },
  outcome: {
    succeeded: 'Récupération terminée',
    downloadedCount_zero: 'Il n’y avait aucun dossier à télécharger.',
    downloadedCount_one: '{{count, number}} dossier a été téléchargé à nouveau.',
    downloadedCount_other: '{{count, number}} dossiers ont été téléchargés à nouveau.',
    keptCount_one: '{{count, number}} élément non envoyé a été conservé.',
    keptCount_other: '{{count, number}} éléments non envoyés ont été conservés.',
    rebuilt:
      'La copie du téléphone était endommagée. Elle a été reconstruite avec tout votre travail non envoyé.',
    partlyRebuilt:
      'La copie du téléphone était endommagée et du texte non envoyé a pu être perdu\u00A0: vérifiez vos dernières notes et vos rapports. Les photos et documents en attente d’envoi sont conservés. Le fichier endommagé reste sur ce téléphone jusqu’à votre déconnexion.',
    failed: 'La récupération n’a pas abouti',
    openCases: 'Voir les dossiers',
  },
  tryAgain: 'Réessayer',
  crash: {
    title: 'Jurat a rencontré un problème',
    message: 'Rien n’a été supprimé de ce téléphone.',
    signedInMessage:
      'Rien n’a été supprimé de ce téléphone. Si cela se reproduit, «\u00A0Récupérer\u00A0» retélécharge vos dossiers et conserve le travail non envoyé.',
  },
};
