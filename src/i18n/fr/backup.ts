import type * as en from '../en';
import type { Translation } from '../translation';

export const backup: Translation<typeof en.backup> = {
  title: 'Exporter une sauvegarde',
  screenTitle: 'Sauvegarde',
  summary: 'Un ZIP de vos dossiers et fichiers',
  period: 'Dossiers créés',
  contents: 'Dans cette sauvegarde',
  casesHint: 'Avec leurs notes, rapports et relevés',
  fileCount_one: '{{count, number}} photo ou document',
  fileCount_other: '{{count, number}} photos et documents',
  downloadSize: '{{size}} à télécharger',
  noDownload: 'Déjà sur ce téléphone',
  unsyncedWork: 'Votre travail non envoyé',
  unsyncedWorkHint: 'Toujours inclus, quelles que soient les dates',
  estimatedSize: 'Environ {{size}}',
  freeSpace: '{{size}} libres sur ce téléphone',
  privacy:
    'Le ZIP n’est pas chiffré\u00A0: conservez-le en lieu sûr. L’export est inscrit au journal d’audit de l’étude.',
  warning: {
    empty: 'Aucun dossier n’a été créé sur cette période. Choisissez d’autres dates.',
    noSpace:
      'Il faut {{size}} d’espace libre pour créer cette sauvegarde. Libérez de l’espace ou réduisez la période.',
    offline_one:
      'Pas de connexion au serveur\u00A0: il manquera {{count, number}} fichier absent de ce téléphone. Le ZIP l’indiquera.',
    offline_other:
      'Pas de connexion au serveur\u00A0: il manquera {{count, number}} fichiers absents de ce téléphone. Le ZIP en donnera la liste.',
    unavailable_one: 'Il manquera {{count, number}} fichier resté sur un autre téléphone.',
    unavailable_other: 'Il manquera {{count, number}} fichiers restés sur un autre téléphone.',
    incompletePull:
      'Ce téléphone n’a pas fini de télécharger vos dossiers\u00A0: il peut en manquer.',
  },
  progress: {
    collecting: 'Collecte des dossiers et fichiers',
    archiving: 'Création du ZIP',
    step: 'Étape {{step}} sur 2 · {{percentage}}\u00A0%',
    hint: 'Restez sur cet écran jusqu’à ce que la sauvegarde soit prête.',
  },
  failedTitle: 'La sauvegarde n’a pas été créée.',
  result: {
    title: 'Sauvegarde prête',
    message: 'Enregistrez-la dans vos fichiers ou envoyez-la vers un autre appareil.',
    share: 'Partager la sauvegarde',
    missing_one:
      'Il manque {{count, number}} fichier. MISSING.txt, dans le ZIP, indique lequel et pourquoi.',
    missing_other:
      'Il manque {{count, number}} fichiers. MISSING.txt, dans le ZIP, indique lesquels et pourquoi.',
  },
};
