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
  emptyDay: 'Aucune échéance ni visite ce jour.',
  visitAt: 'Visite à {{time}}',
  attempts_one: '{{count, number}} tentative · {{outcome}}, {{date}}',
  attempts_other: '{{count, number}} tentatives · Dernière\u00A0: {{outcome}}, {{date}}',
  marker: {
    overdue_one: 'dossier en retard',
    overdue_other: 'dossiers en retard',
    deadline_one: 'une échéance',
    deadline_other: 'plusieurs échéances',
    visit_one: 'visite prévue',
    visit_other: 'visites prévues',
  },
  empty: {
    title: 'Rien à venir',
    message: 'Les échéances et les visites prévues des dossiers en cours s’affichent ici.',
    filteredMessage: 'Aucune échéance ni visite ne correspond à ce filtre à partir de ce jour.',
    showEveryone: 'Afficher tout le monde',
  },
};
