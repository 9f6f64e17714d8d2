import { AMARA, INES, TOM } from '../demoAccounts';
import type { DemoCase } from '../demoCase';

export const OTHER_CASES: DemoCase[] = [
  {
    title: 'Attend residents’ meeting',
    type: 'other',
    clientName: 'Linden House Management',
    address: 'Linden House, Market Row',
    description: 'Attend the general meeting and record the count of each vote.',
    status: 'assigned',
    schedule: { openedDay: -5, dueDay: 9 },
    assignee: AMARA,
    plannedVisit: { day: 6, time: '17:30' },
  },
  {
    title: 'Confirm trading address',
    type: 'other',
    clientName: 'Clifton Asset Finance',
    address: '77 Whitehouse Lane',
    description: 'Find out whether Kestrel Couriers still trades from this address.',
    status: 'review',
    schedule: { openedDay: -7, dueDay: 5 },
    assignee: TOM,
    visits: [
      {
        day: -4,
        time: '12:15',
        durationMinutes: 20,
        observations: [
          'A sign reading “Kestrel Couriers” hangs over the door.',
          'I saw two vans in the same livery being loaded in the yard.',
        ],
      },
    ],
  },
  {
    title: 'Supervise charity prize draw',
    type: 'other',
    clientName: 'St Anne’s Hall Trust',
    address: '1 Glebe Road',
    description: 'Watch the draw and record the winning tickets.',
    status: 'closed',
    schedule: { openedDay: -22, dueDay: -12 },
    assignee: AMARA,
    parties: [{ name: 'Judith Amory', role: 'witness' }],
    visits: [
      {
        day: -15,
        time: '16:00',
        durationMinutes: 35,
        presentPartyNames: ['Judith Amory'],
        observations: [
          'I saw that the drum was empty before 640 ticket stubs were put in.',
          'Ms Amory drew tickets 0412, 0077 and 0589, in that order.',
        ],
      },
    ],
  },
  {
    title: 'Witness opening of tenders',
    type: 'other',
    clientName: 'Elm Court Residents',
    address: '2 Elm Court',
    description: 'Witness the opening of the sealed tenders for the roof works.',
    status: 'closed',
    schedule: { openedDay: -42, dueDay: -35 },
    assignee: INES,
    visits: [
      {
        day: -39,
        time: '12:00',
        durationMinutes: 30,
        observations: [
          'I was shown three envelopes, each with its seal unbroken.',
          'The tenders were for £48,200, £51,750 and £46,980.',
        ],
      },
    ],
  },
  {
    title: 'Record handover of keys',
    type: 'other',
    clientName: 'Copper Kettle Cafés Ltd',
    address: '11 Bridge Parade',
    description: 'Record the return of the keys of the kiosk to the landlord’s agent.',
    status: 'closed',
    schedule: { openedDay: -31, dueDay: -25 },
    assignee: AMARA,
    parties: [{ name: 'Simon Achebe', role: 'other' }],
    visits: [
      {
        day: -29,
        time: '09:30',
        durationMinutes: 15,
        presentPartyNames: ['Simon Achebe'],
        observations: ['Mr Achebe received four keys and tried each in its lock.'],
      },
    ],
  },
];
