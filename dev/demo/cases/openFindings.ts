import { AMARA, INES, TOM } from '../demoAccounts';
import type { DemoCase } from '../demoCase';

export const OPEN_FINDINGS: DemoCase[] = [
  {
    title: 'Water damage, second-floor flat',
    type: 'finding',
    clientName: 'Harbour Lettings',
    address: '14 Quay Street, Flat 2',
    description:
      'Record the damage to the bedroom and hall before repairs start. The tenant will give access. Include the common parts and a meter reading.',
    status: 'on_site',
    schedule: { openedDay: -3, dueDay: 0 },
    assignee: AMARA,
    plannedVisit: { day: 0, time: '15:30' },
    officeNote: 'The bell does not work. Ring the tenant from the street.',
    documents: [
      {
        label: 'Letter of instruction',
        text: 'Please attend the flat and record the state of the bedroom and hall before our contractor starts work. The tenant has agreed to give access.',
      },
      {
        label: 'Check-in inventory',
        text: 'Bedroom: ceiling painted white, no marks. Hall: walls painted cream, no cracks. Kitchen: terracotta floor tiles, all sound.',
      },
    ],
    parties: [{ name: 'Sofia Marchetti', role: 'occupant', phone: '07700 900114' }],
    visits: [
      {
        day: -1,
        time: '09:02',
        durationMinutes: 34,
        presentPartyNames: ['Sofia Marchetti'],
        photos: [
          { image: 'front-door', caption: 'Street door', areaLabel: 'Common parts' },
          { image: 'letterboxes', caption: 'Letterboxes', areaLabel: 'Common parts' },
          {
            image: 'broken-window',
            caption: 'Landing window',
            areaLabel: 'Common parts',
            observation: 'The upper right pane of the landing window is cracked from edge to edge.',
          },
          {
            image: 'damp-ceiling',
            caption: 'Bedroom ceiling',
            areaLabel: 'Flat 2',
            observation:
              'Bedroom ceiling has big brown stain north corner, about 120 cm across, damp to touch.',
          },
          {
            image: 'wall-crack',
            caption: 'Hall wall',
            areaLabel: 'Flat 2',
            observation:
              'In the hall, a crack runs from the ceiling to the skirting board. It is 3 mm across at its widest point.',
            hasNoCoordinates: true,
          },
          { image: 'floor-tiles', caption: 'Kitchen floor', areaLabel: 'Flat 2' },
          {
            image: 'electricity-meter',
            caption: 'Electricity meter',
            areaLabel: 'Yard',
            observation: 'The electricity meter for Flat 2 reads 04821.7 kWh.',
          },
          { image: 'boundary-wall', caption: 'Yard wall', areaLabel: 'Yard' },
        ],
      },
    ],
  },
  {
    title: 'Boundary wall before works',
    type: 'finding',
    clientName: 'Elm Court Residents',
    address: '2 Elm Court',
    description:
      'Record the condition of the boundary wall and the nearest rooms before excavation begins next door.',
    status: 'drafting',
    schedule: { openedDay: -5, dueDay: 2 },
    assignee: AMARA,
    parties: [{ name: 'Graham Whitlock', role: 'witness', phone: '07700 900231' }],
    visits: [
      {
        day: -2,
        time: '11:05',
        durationMinutes: 40,
        presentPartyNames: ['Graham Whitlock'],
        photos: [
          { image: 'letterboxes', caption: 'Letterboxes', areaLabel: 'Entrance hall' },
          {
            image: 'wall-crack',
            caption: 'East wall',
            areaLabel: 'Entrance hall',
            observation: 'On the east wall I observed a branching crack up to 2 mm wide.',
          },
          { image: 'floor-tiles', caption: 'Floor by the door', areaLabel: 'Entrance hall' },
          {
            image: 'boundary-wall',
            caption: 'Boundary wall',
            areaLabel: 'Garden',
            observation:
              'The wall has one crack. It runs from the coping to the ground and is 12 mm wide at the top.',
          },
        ],
      },
    ],
    statement: 'Mr Whitlock stated that he first noticed the crack two winters ago.',
    conflictingEdit: {
      author: TOM,
      originalText: 'from the coping to the ground and is 12 mm',
      replacementText: 'through nine courses of brick and is 1.2 cm',
    },
  },
  {
    title: 'End-of-lease condition, shop',
    type: 'finding',
    clientName: 'Marlow Estates',
    address: '41 Corn Street',
    description: 'Record the condition of the shop on the return of the keys.',
    status: 'review',
    schedule: { openedDay: -9, dueDay: 4 },
    assignee: TOM,
    documents: [
      {
        label: 'Lease, clause 12',
        text: 'At the end of the term the tenant shall return the premises empty, clean and in good repair, with all glass whole.',
      },
    ],
    parties: [{ name: 'Yusuf Demir', role: 'occupant', phone: '07700 900372' }],
    visits: [
      {
        day: -3,
        time: '14:10',
        durationMinutes: 45,
        presentPartyNames: ['Yusuf Demir'],
        photos: [
          {
            image: 'floor-tiles',
            caption: 'Tile by the counter',
            areaLabel: 'Shop floor',
            observation: 'One floor tile beside the counter is cracked and has lost a corner.',
          },
          {
            image: 'broken-window',
            caption: 'Rear window',
            areaLabel: 'Stockroom',
            observation:
              'One of the four panes of the rear window is shattered but still in its frame.',
          },
          {
            image: 'electricity-meter',
            caption: 'Electricity meter',
            areaLabel: 'Stockroom',
            observation: 'The electricity meter reads 04821.7 kWh.',
            hasNoCoordinates: true,
          },
        ],
        observations: ['Mr Demir handed me three keys and an alarm fob.'],
      },
    ],
    statement: 'Mr Demir stated that the tile was already cracked when he took the lease.',
  },
  {
    title: 'Mould in student house',
    type: 'finding',
    clientName: 'Redcliffe Law Centre',
    address: '27 Alma Vale',
    description: 'Record any damp and mould in the rear bedroom.',
    status: 'drafting',
    schedule: { openedDay: -8, dueDay: 1 },
    assignee: INES,
    parties: [{ name: 'Chloe Barnes', role: 'occupant', phone: '07700 900408' }],
    visits: [
      {
        day: -4,
        time: '10:20',
        durationMinutes: 25,
        presentPartyNames: ['Chloe Barnes'],
        photos: [
          {
            image: 'damp-ceiling',
            caption: 'Ceiling above the bed',
            areaLabel: 'Rear bedroom',
            observation:
              'Above the bed I observed a brown stain with black spots, caused by the leaking roof.',
          },
        ],
      },
    ],
    statement: 'Ms Barnes stated that she has written to the landlord three times.',
    reviewComment:
      'Take out “caused by the leaking roof”: we did not see the roof. Please add the size of the stain.',
  },
];
