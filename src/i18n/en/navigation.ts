export const navigation = {
  Cases: 'Cases',
  Agenda: 'Agenda',
  Activity: 'Activity',
  Settings: 'Settings',
} as const;
