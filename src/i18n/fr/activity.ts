import type * as en from '../en';
import type { Translation } from '../translation';

export const activity: Translation<typeof en.activity> = {
  share: 'Exporter ce mois vers un tableur',
  measure: {
    opened: 'Dossiers créés',
    closed: 'Dossiers clos',
    reports: 'Rapports finalisés',
    photos: 'Photos ajoutées',
  },
  measureHint: {
    opened: 'Selon leur date de création',
    closed: 'Y compris ceux archivés depuis',
    reports: 'Chaque version définitive compte une fois',
    photos: 'Les photos supprimées ne comptent pas',
  },
  event: {
    opened: 'Dossier créé',
    closed: 'Dossier clos',
    reports: 'Rapport finalisé',
    photos: 'Photo ajoutée',
  },
  chooseMeasure: 'Afficher dans les graphiques',
  currentMeasure: 'Afficher dans les graphiques\u00A0: {{measure}}',
  increase: '+{{difference, number}} vs {{month}}',
  decrease: '−{{difference, number}} vs {{month}}',
  noChange: 'Comme en {{month}}',
  byWeek: 'Par semaine',
  byAssignee: 'Par responsable',
  trend: 'Sur douze mois',
  listMonths: 'Détailler les douze mois',
  byStatus: 'En cours, par statut',
  now: 'À ce jour',
  empty: {
    title: 'Aucune activité',
    message:
      'Les graphiques par semaine, responsable et statut s’affichent dès le premier dossier.',
  },
  emptyPeriod: {
    opened: 'Aucun dossier créé sur cette période.',
    closed: 'Aucun dossier clos sur cette période.',
    reports: 'Aucun rapport finalisé sur cette période.',
    photos: 'Aucune photo ajoutée sur cette période.',
  },
  noOpenCases: 'Aucun dossier n’est en cours.',
  officerScope:
    'Ces chiffres portent sur les dossiers qui vous sont attribués ou que vous avez créés.',
  list: {
    reportCount_one: '{{count, number}} rapport',
    reportCount_other: '{{count, number}} rapports',
    report: 'Rapport v{{version}}',
    photo: 'Photo {{photoNumber}}',
    openCases: 'Dossiers en cours',
    emptyTitle: 'Rien à afficher',
    emptyMessage: 'Essayez un autre mois ou un autre indicateur.',
    back: 'Retour à l’activité',
  },
  csv: {
    period: 'Période',
    activity: 'Activité',
    date: 'Date',
    reference: 'Référence',
    title: 'Titre',
    client: 'Client',
    type: 'Type',
    assignee: 'Responsable',
    itemNumber: 'Version ou numéro de photo',
  },
};
