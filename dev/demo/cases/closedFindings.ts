import { AMARA, INES, TOM } from '../demoAccounts';
import type { DemoCase } from '../demoCase';

export const CLOSED_FINDINGS: DemoCase[] = [
  {
    title: 'Check-out inspection, town house',
    type: 'finding',
    clientName: 'Harbour Lettings',
    address: '14 Albion Terrace',
    description: 'Record the condition of the house at the end of the tenancy.',
    status: 'closed',
    schedule: { openedDay: -10, dueDay: -1 },
    assignee: AMARA,
    parties: [{ name: 'Owen Pritchard', role: 'occupant' }],
    visits: [
      {
        day: -3,
        time: '10:30',
        durationMinutes: 50,
        presentPartyNames: ['Owen Pritchard'],
        photos: [
          {
            image: 'front-door',
            caption: 'Front door',
            areaLabel: 'Entrance',
            observation: 'The front door is painted blue and has no marks. Its lock works.',
          },
          {
            image: 'floor-tiles',
            caption: 'Tile by the cooker',
            areaLabel: 'Kitchen',
            observation:
              'One tile in front of the cooker is cracked, and a piece about 6 cm long is missing.',
          },
          {
            image: 'damp-ceiling',
            caption: 'Ceiling over the shower',
            areaLabel: 'Bathroom',
            observation:
              'Over the shower I observed a brown stain about 50 cm wide, dry to the touch.',
          },
        ],
      },
    ],
    statement: 'Mr Pritchard stated that he reported the stain to the agent last spring.',
  },
  {
    title: 'Broken window at surgery',
    type: 'finding',
    clientName: 'Westbury Dental Practice',
    address: '5 Canon Road',
    description: 'Record the damage for the insurer before the glazier attends.',
    status: 'closed',
    schedule: { openedDay: -19, dueDay: -15 },
    assignee: INES,
    visits: [
      {
        day: -18,
        time: '08:45',
        durationMinutes: 20,
        photos: [
          {
            image: 'broken-window',
            caption: 'Garden window',
            areaLabel: 'Waiting room',
            observation: 'Cracks spread across the upper right pane from a mark about 7 cm wide.',
          },
        ],
        observations: ['I saw no glass on the floor, inside or outside.'],
      },
    ],
  },
  {
    title: 'Cracks after piling works',
    type: 'finding',
    clientName: 'Ashby & Rowe Solicitors',
    address: '30 Foundry Lane',
    description: 'Record and measure every crack in the house and its garden wall.',
    status: 'closed',
    schedule: { openedDay: -27, dueDay: -18 },
    assignee: AMARA,
    parties: [{ name: 'Margaret Ellison', role: 'occupant' }],
    visits: [
      {
        day: -23,
        time: '13:30',
        durationMinutes: 55,
        presentPartyNames: ['Margaret Ellison'],
        photos: [
          {
            image: 'wall-crack',
            caption: 'West wall',
            areaLabel: 'Living room',
            observation: 'On the west wall I observed a crack 210 cm long and up to 3 mm wide.',
          },
          {
            image: 'boundary-wall',
            caption: 'Garden wall',
            areaLabel: 'Garden',
            observation: 'A crack passes through the coping and the full height of the brickwork.',
          },
        ],
      },
    ],
    statement: 'Mrs Ellison stated that the cracks appeared in the week when piling began.',
  },
  {
    title: 'Meter reading on sale of workshop',
    type: 'finding',
    clientName: 'Marlow Estates',
    address: '3 Tannery Yard',
    description: 'Read the electricity meter on the day of completion.',
    status: 'closed',
    schedule: { openedDay: -38, dueDay: -31 },
    assignee: TOM,
    visits: [
      {
        day: -35,
        time: '12:00',
        durationMinutes: 15,
        photos: [
          {
            image: 'electricity-meter',
            caption: 'Electricity meter',
            areaLabel: 'Basement',
            observation: 'The meter reads 04821.7 kWh and its cover is closed.',
            hasNoCoordinates: true,
          },
        ],
      },
    ],
  },
  {
    title: 'Ceiling stain in village hall',
    type: 'finding',
    clientName: 'St Anne’s Hall Trust',
    address: '1 Glebe Road',
    description: 'Record the state of the committee room before it is redecorated.',
    status: 'archived',
    schedule: { openedDay: -62, dueDay: -54 },
    assignee: AMARA,
    visits: [
      {
        day: -59,
        time: '15:15',
        durationMinutes: 30,
        photos: [
          {
            image: 'damp-ceiling',
            caption: 'South-east corner',
            areaLabel: 'Committee room',
            observation:
              'In the south-east corner I observed a brown stain about 90 cm wide, with black spots at its centre.',
          },
        ],
      },
    ],
  },
];
