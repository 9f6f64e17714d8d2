import {
  buildCase,
  buildFirm,
  buildInventoryItem,
  buildMember,
  buildNote,
  buildParty,
  buildPhoto,
  buildRowSet,
  buildVisit,
  CASE_ID,
  CREATED_AT,
} from '../../../test/helpers/rowBuilders';
import { ASSISTANT_REQUEST_SCHEMAS } from '../api/assistant';
import type { RowSet } from '../model/rowSet';
import { prepareAssistantRequest, type AssistantInput } from './prepareAssistantRequest';
import { reviewSuggestion } from './reviewSuggestion';

const party = buildParty({ name: 'Imran Qureshi', role: 'debtor', address: '9 Elm Close' });
const coordinates = { lat: 53.80071, lng: -1.54911, accuracyM: 5 };
const CASE_ROWS = {
  caseParties: [party],
  notes: [buildNote({ text: 'Okafor showed Olivia Marlow a 12 mm gap' })],
  photos: [
    buildPhoto({ photoNumber: 7, caption: 'mill rd', areaLabel: 'Qureshi’s room', ...coordinates }),
  ],
  visits: [
    buildVisit({
      arrivedAt: '2027-01-07T23:02:00.000Z',
      arrivalCoordinates: coordinates,
      presentPartyIds: [party.id],
      recipientCapacity: 'Son of Imran',
    }),
  ],
  inventoryItems: [
    buildInventoryItem({
      description: 'Van marked QURESHI',
      quantity: 2,
      unitValue: { cents: 125_050, currency: 'EUR' },
    }),
  ],
};

function prepareRequest(rows: Partial<RowSet>, overrides: Partial<AssistantInput> = {}) {
  return prepareAssistantRequest({
    action: 'draft',
    caseRow: buildCase({ clientName: 'Jane Okafor', address: '14 Mill Road, Leeds' }),
    rows: buildRowSet(rows),
    firm: buildFirm({ timeZone: 'Europe/Paris' }),
    members: [buildMember({ displayName: 'Olivia Marlow' })],
    body: '',
    ...overrides,
  });
}

describe('prepareAssistantRequest', () => {
  it('builds a request that the schema accepts unchanged', () => {
    const { request } = prepareRequest(CASE_ROWS);

    expect(ASSISTANT_REQUEST_SCHEMAS.draft.parse(request)).toEqual(request);
  });

  it('sends no name, address or coordinates in any field', () => {
    const { request } = prepareRequest(CASE_ROWS, { body: 'For Jane, of Elm Cl.' });

    expect(JSON.stringify(request)).not.toMatch(
      /jane|okafor|imran|qureshi|olivia|marlow|mill|elm|53\.8|1\.549/i,
    );
  });

  it.each([
    [null, 'name', 'Ada Nwosu', '[CLIENT_V1]'],
    [null, 'address', '3 Tanner Row', '[ADDRESS_V1]'],
    [party.id, 'name', 'Emran Koreshi', '[PERSON_1_V1]'],
  ] as const)(
    'redacts a value that has since been corrected (%#)',
    (partyId, kind, value, expected) => {
      const caseRow = buildCase({ formerDetails: [{ partyId, kind, value }] });
      const notes = [buildNote({ text: value })];

      const { request } = prepareRequest({ caseParties: [party], notes }, { caseRow });

      expect(request.notes).toMatchObject([{ text: expected }]);
    },
  );

  it('sends no id other than the case id', () => {
    const { request } = prepareRequest(CASE_ROWS);

    expect(JSON.stringify(request).match(/[\da-f-]{36}/g)).toEqual([CASE_ID]);
  });

  it("gives times in the firm's time zone", () => {
    expect(prepareRequest(CASE_ROWS).request.visits).toMatchObject([
      { arrivedAt: { date: '8 January 2027', time: '00:02' } },
    ]);
  });

  it('omits retracted and deleted rows', () => {
    const { request } = prepareRequest({
      notes: [buildNote({ retractedAt: CREATED_AT })],
      visits: [buildVisit({ retractedAt: CREATED_AT })],
      photos: [buildPhoto({ deletedAt: CREATED_AT })],
      caseParties: [buildParty({ deletedAt: CREATED_AT })],
      inventoryItems: [buildInventoryItem({ deletedAt: CREATED_AT })],
    });

    expect(request).toMatchObject({
      notes: [],
      visits: [],
      captions: [],
      parties: [],
      inventoryItems: [],
    });
  });

  it('redacts a deleted party', () => {
    const caseParties = [{ ...party, deletedAt: CREATED_AT }];

    expect(prepareRequest({ caseParties }, { body: 'Qureshi' }).request.body).toBe('[PERSON_1_V1]');
  });

  it('keeps a deleted party on the visit that they attended', () => {
    const caseParties = [{ ...party, deletedAt: CREATED_AT }];
    const visits = [buildVisit({ presentPartyIds: [party.id] })];

    const { request } = prepareRequest({ caseParties, visits });

    expect(request.visits).toMatchObject([{ presentParties: ['[PERSON_1]'] }]);
  });

  it('trims and redacts the selection', () => {
    const { request } = prepareRequest(
      {},
      { action: 'rephrase', body: 'I met Okafor there', selection: { start: 1, end: 13 } },
    );

    expect(request.selection).toBe('met [CLIENT_V1]');
  });

  it.each(['restructure', 'rephrase'] as const)('refuses to %s blank text', action => {
    expect(() => prepareRequest({}, { action, body: ' \n' })).toThrow('some text first');
  });

  it('rejects a case that exceeds the request limit', () => {
    const notes = Array(13).fill(buildNote({ text: 'damp '.repeat(2_000) }));

    expect(() => prepareRequest({ notes })).toThrow('120,000 characters');
  });
});

describe('reviewSuggestion', () => {
  it('restores the client, address and parties that no text mentions', () => {
    const prepared = prepareRequest({ caseParties: [party] });

    const { suggestion } = reviewSuggestion(prepared, '[CLIENT]; [ADDRESS]; [PERSON_1]');

    expect(suggestion).toBe('Jane Okafor; 14 Mill Road, Leeds; Imran Qureshi');
  });

  it('accepts facts from every part of the request', () => {
    const responseText =
      'On 08/01/2027 at 0:02, at [ADDRESS]: 12 mm (Photo 7); 2 vans at €1,250.50, €2,501 in all.';

    expect(reviewSuggestion(prepareRequest(CASE_ROWS), responseText).unsupportedFacts).toEqual([]);
  });

  it('marks an invented fact that follows a restored placeholder', () => {
    const { segments } = reviewSuggestion(prepareRequest(CASE_ROWS), '[CLIENT] showed me 12 cm.');

    expect(segments).toEqual([
      { kind: 'added', text: 'Jane Okafor showed me ', isMarked: false },
      { kind: 'added', text: '12 cm', isMarked: true },
      { kind: 'added', text: '.', isMarked: false },
    ]);
  });

  it('lists only the facts dropped from the selection', () => {
    const prepared = prepareRequest(
      {},
      { action: 'rephrase', body: 'Gap of 12 mm. Left at 9:02.', selection: { start: 0, end: 13 } },
    );

    expect(reviewSuggestion(prepared, 'I saw a gap.').droppedFacts).toMatchObject([
      { text: '12 mm' },
    ]);
  });
});

it('gives a visit at another address a placeholder of its own', () => {
  const addresses = ['1 Old Road', '14 Mill Road, Leeds'];
  const visits = addresses.map(address => buildVisit({ address }));

  const { request, placeholderValues } = prepareRequest({ caseParties: [party], visits });

  expect(request.visits.map(visit => placeholderValues[visit.addressPlaceholder])).toEqual(
    addresses,
  );
});

it("redacts a visit's address in a note", () => {
  const visits = [buildVisit({ address: '1 Old Road' })];

  const { request } = prepareRequest({ visits, notes: [buildNote({ text: 'At 1 Old Road' })] });

  expect(request.notes[0].text).toBe('At [ADDRESS_1]');
});
