import { AMARA, INES, TOM } from '../demoAccounts';
import type { DemoCase } from '../demoCase';

export const UPCOMING_FINDINGS: DemoCase[] = [
  {
    title: 'Unfinished kitchen extension',
    type: 'finding',
    clientName: 'Rachel Adeyemi',
    address: '9 Orchard Rise',
    description:
      'Record the state of the works and the materials left on site before a new builder takes over.',
    status: 'assigned',
    schedule: { openedDay: -2, dueDay: 5 },
    assignee: AMARA,
    plannedVisit: { day: 1, time: '10:00' },
    parties: [{ name: 'Rachel Adeyemi', role: 'occupant', phone: '07700 900519' }],
  },
  {
    title: 'Blocked right of way',
    type: 'finding',
    clientName: 'Penrose Farms',
    address: 'Track off Ferry Lane',
    description: 'Record the gate and fencing across the track, with the width that remains open.',
    status: 'assigned',
    schedule: { openedDay: -4, dueDay: 7 },
    assignee: INES,
    plannedVisit: { day: 3, time: '14:00' },
    officeNote: 'No signal past the bridge. Take the long tape and boots.',
  },
  {
    title: 'Noise from extractor fan',
    type: 'finding',
    clientName: 'Linden House Management',
    address: '63 Market Row',
    description:
      'Attend the first-floor flat while the restaurant is open and record what can be heard.',
    status: 'new',
    schedule: { openedDay: -1, dueDay: 10 },
  },
  {
    title: 'Scaffolding over garden',
    type: 'finding',
    clientName: 'Martin Hale',
    address: '18 Chapel Walk',
    description: 'Record how far the neighbour’s scaffolding extends over the garden.',
    status: 'assigned',
    schedule: { openedDay: -14, dueDay: -6 },
    assignee: TOM,
    withdrawalReason: 'The scaffolding came down and the client cancelled the instruction.',
  },
];
