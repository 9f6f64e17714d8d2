import {
  buildCase,
  buildDocument,
  buildFirm,
  buildInventoryItem,
  buildNote,
  buildParty,
  buildPhoto,
  buildRowSet,
  buildVisit,
  CREATED_AT,
  MEMBER_ID,
} from '../../../test/helpers/rowBuilders';
import { CASE_TYPES } from '../model/case';
import { getCitedPhotoNumbers } from './photoCitations';
import { findUnresolvedPlaceholders, parseReportBody } from './reportBody';
import { listReportSections } from './reportSections';
import { buildReportTemplate } from './reportTemplate';

function writeTemplate({ type = 'finding', language = 'en', caseFields = {}, ...rows }) {
  return buildReportTemplate({
    caseRow: buildCase({ type, ...caseFields }),
    rows: buildRowSet(rows),
    firm: buildFirm({ language, timeZone: 'Europe/Paris' }),
    officerId: MEMBER_ID,
  }).replace(/[\u00A0\u202F]/g, ' ');
}

function listHeadings(body) {
  return parseReportBody(body)
    .filter(block => block.kind === 'heading')
    .map(block => block.text);
}

describe.each(CASE_TYPES)('the template of a %s case', type => {
  it('has the sections of its case type', () => {
    const expected = listReportSections(type, 'fr').map(section => section.heading);

    expect(listHeadings(writeTemplate({ type, language: 'fr' }))).toEqual(expected);
  });

  it('states no date, time or number that was not recorded', () => {
    expect(writeTemplate({ type, caseFields: { address: '' } })).not.toMatch(/\d/);
  });

  it('ignores deleted and retracted rows', () => {
    const body = writeTemplate({
      type,
      photos: [buildPhoto({ deletedAt: CREATED_AT })],
      documents: [buildDocument({ deletedAt: CREATED_AT })],
      notes: [buildNote({ siteObservation: true, retractedAt: CREATED_AT })],
      caseParties: [buildParty({ deletedAt: CREATED_AT })],
      visits: [buildVisit({ retractedAt: CREATED_AT })],
      inventoryItems: [buildInventoryItem({ deletedAt: CREATED_AT })],
    });

    expect(body).toBe(writeTemplate({ type }));
  });

  it('quotes site observations but not office notes', () => {
    const notes = [
      buildNote({ text: 'The gate was chained', siteObservation: true }),
      buildNote({ text: 'Invoice is overdue' }),
    ];

    const body = writeTemplate({ type, notes });

    expect(body).toContain('The gate was chained.');
    expect(body).not.toContain('Invoice');
  });

  it('lists the documents', () => {
    expect(writeTemplate({ type, documents: [buildDocument()] })).toContain('- Tenancy agreement.');
  });
});

describe('a report of findings', () => {
  const occupant = buildParty({ name: 'Alice Roy' });
  const visit = buildVisit({ leftAt: '2026-03-10T10:30:00.000Z', presentPartyIds: [occupant.id] });

  it.each([
    [
      'en',
      'On 10 March 2026 at 10:00, I attended at 14 Mill Lane, Bristol. ' +
        'I did so in the presence of Alice Roy (occupant). I left at 11:30.',
    ],
    [
      'fr',
      'Le 10 mars 2026 à 10 h 00, je me présente à l’adresse suivante : 14 Mill Lane, Bristol. ' +
        'Je procède en présence d’Alice Roy (occupant). Je quitte les lieux à 11 h 30.',
    ],
  ])("narrates a visit in %s, in the firm's time zone", (language, expected) => {
    expect(writeTemplate({ language, caseParties: [occupant], visits: [visit] })).toContain(
      expected,
    );
  });

  it('leaves a placeholder for each missing fact', () => {
    const body = writeTemplate({ caseFields: { clientName: '' }, visits: [buildVisit()] });

    expect(findUnresolvedPlaceholders(body).map(({ label }) => label)).toEqual(
      expect.arrayContaining(['name of the client', 'people present', 'time of departure']),
    );
  });

  it.each([
    [{ leftAt: '2026-03-10T23:15:00.000Z' }, 'I left on 11 March 2026 at 00:15.'],
    [{ enteredAfterwards: true }, 'The times of this visit were entered afterwards.'],
    [{ authorId: 'colleague' }, 'Recorded by another member of the firm.'],
  ])('qualifies a visit that has %j', (visitFields, expected) => {
    expect(writeTemplate({ visits: [buildVisit(visitFields)] })).toContain(expected);
  });

  it('cites the photos area by area, whatever the letter case of the area', () => {
    const photos = [
      buildPhoto({ photoNumber: 3, areaLabel: 'kitchen', caption: 'Stain.' }),
      buildPhoto({ photoNumber: 2, areaLabel: 'Hall', caption: '' }),
      buildPhoto({ photoNumber: 1, areaLabel: 'Kitchen', caption: 'Stain.' }),
    ];

    expect(writeTemplate({ photos })).toContain(
      '## Kitchen\n- Stain (Photos 1 and 3).\n\n## Hall\n- [what was observed] (Photo 2).',
    );
  });

  it('says that a gallery photo was imported', () => {
    const body = writeTemplate({ photos: [buildPhoto({ captureSource: 'gallery' })] });

    expect(body).toContain('(Photo 1, imported from the gallery)');
  });

  it('does not turn a line of a note into a heading', () => {
    const body = writeTemplate({ notes: [buildNote({ text: '# 4', siteObservation: true })] });

    expect(listHeadings(body)).toEqual(listHeadings(writeTemplate({})));
  });
});

describe('a record of service', () => {
  const addressee = buildParty({ name: 'Ian Cole', role: 'addressee' });

  it('numbers the attempts in the order of arrival', () => {
    const visits = [
      buildVisit({ arrivedAt: '2026-03-12T17:00:00.000Z', outcome: 'refused' }),
      buildVisit({ outcome: 'no_answer' }),
    ];

    expect(writeTemplate({ type: 'service', visits })).toMatch(
      /Attempt 1\. On 10 March.*no answer\.\n\nAttempt 2\. On 12 March.*refused/,
    );
  });

  it('gives each attempt the address at which it took place', () => {
    const visits = [
      buildVisit({ address: '1 Old Road', outcome: 'not_at_address' }),
      buildVisit({ arrivedAt: '2026-03-12T17:00:00.000Z', outcome: 'no_answer' }),
    ];

    expect(writeTemplate({ type: 'service', visits })).toMatch(
      /Attempt 1\..*attended at 1 Old Road\..*\n\nAttempt 2\..*attended at 14 Mill Lane/,
    );
  });

  it("keeps an attempt's outcome when the case's type changes", () => {
    const visits = [buildVisit({ outcome: 'notice_left' })];

    expect(writeTemplate({ type: 'other', visits })).toContain('I left a notice.');
  });

  it('names the person who refused the documents', () => {
    const recipient = buildParty({ name: 'Mia Cole' });
    const visit = buildVisit({ outcome: 'refused', recipientPartyId: recipient.id });

    expect(writeTemplate({ type: 'service', caseParties: [recipient], visits: [visit] })).toContain(
      'The documents were refused by Mia Cole.',
    );
  });

  it('names a deleted party on the visit that they attended', () => {
    const witness = buildParty({ name: 'Mia Cole', deletedAt: CREATED_AT });
    const visit = buildVisit({ outcome: 'no_answer', presentPartyIds: [witness.id] });

    expect(writeTemplate({ type: 'service', caseParties: [witness], visits: [visit] })).toContain(
      'in the presence of Mia Cole',
    );
  });

  it('does not say that the matter concerns somebody who only received the documents', () => {
    const neighbour = buildParty({ role: 'other', address: '' });
    const visit = buildVisit({ outcome: 'left_with_person', recipientPartyId: neighbour.id });

    const body = writeTemplate({ type: 'service', caseParties: [neighbour], visits: [visit] });

    expect(body).not.toContain('This matter also concerns');
  });

  it('names the recipient and their capacity', () => {
    const spouse = buildParty({ name: 'Mia Cole' });
    const visit = buildVisit({
      outcome: 'left_with_person',
      recipientPartyId: spouse.id,
      recipientCapacity: 'Spouse',
    });

    expect(writeTemplate({ type: 'service', caseParties: [spouse], visits: [visit] })).toContain(
      'I left the documents with Mia Cole (Spouse) during my visit of 10 March 2026 at 10:00.',
    );
  });

  it.each([
    ['the only addressee', [addressee], 'Ian Cole'],
    ['one of two', [addressee, buildParty({ role: 'addressee' })], '[name of the recipient]'],
  ])('words service in person on %s', (_description, caseParties, expectedName) => {
    const visits = [buildVisit({ outcome: 'served_in_person' })];

    expect(writeTemplate({ type: 'service', caseParties, visits })).toContain(
      `I served the documents on ${expectedName} in person.`,
    );
  });
});

describe('a record of enforcement', () => {
  const chairs = buildInventoryItem({
    description: 'Chair',
    quantity: 4,
    unitValue: { cents: 2_550, currency: 'EUR' },
  });

  it('lists the inventory items and their total', () => {
    const machine = buildInventoryItem({
      serialNumber: 'X1',
      unitValue: { cents: 125_000, currency: 'EUR' },
    });

    expect(writeTemplate({ type: 'enforcement', inventoryItems: [chairs, machine] })).toContain(
      '- Chair, quantity 4, estimated at €25.50 each, €102.00 in all.\n' +
        '- Espresso machine, serial number X1, estimated at €1,250.00.\n\n' +
        'The total estimated value is €1,352.00.',
    );
  });

  it('says that the total is partial when an item has no value', () => {
    const inventoryItems = [chairs, buildInventoryItem()];

    expect(writeTemplate({ type: 'enforcement', inventoryItems })).toContain(
      'The goods that have been valued are estimated at €102.00 in all.',
    );
  });

  it('cites no photo', () => {
    const photo = buildPhoto();
    const inventoryItems = [buildInventoryItem({ photoId: photo.id })];

    const body = writeTemplate({ type: 'enforcement', photos: [photo], inventoryItems });

    expect(getCitedPhotoNumbers(body).size).toBe(0);
  });
});
