import type * as en from '../en';
import type { Translation } from '../translation';

export const agenda: Translation<typeof en.agenda> = {
  previousWeek: 'Semaine précédente',
  nextWeek: 'Semaine suivante',
  showMonth: 'Afficher le mois',
  showWeek: 'Afficher la semaine',
  backToToday: 'Revenir à aujourd’hui',
  overdue: 'En retard',
  overdueEarlier: 'Retards antérieurs',
  showOverdue: 'Afficher les dossiers en retard',
  showMoreOverdue: 'Afficher d’autres retards',
  emptyDay: 'Aucune échéance ni aucun passage ce jour.',
  visitAt: 'Passage à {{time}}',
  attempts_one: '{{count, number}} tentative · {{outcome}}, {{date}}',
  attempts_other: '{{count, number}} tentatives · {{outcome}}, {{date}}',
  marker: {
    overdue_one: 'dossier en retard',
    overdue_other: 'dossiers en retard',
    deadline_one: 'une échéance',
    deadline_other: 'plusieurs échéances',
    visit_one: 'passage prévu',
    visit_other: 'passages prévus',
  },
  empty: {
    title: 'Rien à venir',
    message: 'Les échéances et les passages prévus des dossiers en cours s’affichent ici.',
    filteredMessage:
      'Aucune échéance ni aucun passage ne correspond à ce filtre à partir de ce jour.',
    showEveryone: 'Afficher tout le monde',
  },
};
