import {
  joinAsMember,
  pullAll,
  pullPage,
  pushAcceptedMutations,
  pushCase,
} from '../helpers/apiClient';
import {
  buildCaseCreate,
  buildMutation,
  buildNoteCreate,
  buildPhotoCreate,
} from '../helpers/mutationBuilders';
import {
  buildCase,
  buildDocument,
  buildInventoryItem,
  buildNote,
  buildParty,
  buildPhoto,
  buildRowSet,
  buildVisit,
} from '../helpers/rowBuilders';
import { buildErrorResponse, describeContract, START_TIME } from './describeContract';

const COORDINATES = { lat: 51.454513, lng: -2.58791, accuracyM: 4.7 };

describeContract(context => {
  it('sends the firm and its members in a first pull', async () => {
    const { firm, member } = context.admin;

    expect(await pullPage(context.admin)).toMatchObject({
      changes: { ...buildRowSet(), firms: [firm], members: [member] },
      removedCaseIds: [],
      cursor: expect.any(String),
      hasMore: false,
      resetRequired: false,
    });
  });

  it('sends every field of a case', async () => {
    const { firm, member } = context.admin;
    const caseCreate = { ...buildCaseCreate(), occurredAt: START_TIME };
    await pushAcceptedMutations(context.admin, [caseCreate]);

    const { changes } = await pullAll(context.admin);

    expect(changes.cases).toEqual([
      buildCase({
        id: caseCreate.payload.id,
        firmId: firm.id,
        createdBy: member.id,
        creationDate: '2026-03-12',
        createdAt: START_TIME,
        updatedAt: START_TIME,
      }),
    ]);
  });

  it.each([
    [
      'notes',
      'note.create',
      buildNote({ text: 'L’été "chaud" \\ 100 %\n🏠', siteObservation: true }),
    ],
    ['photos', 'photo.create', buildPhoto({ ...COORDINATES, areaLabel: 'Kitchen' })],
    ['documents', 'document.create', buildDocument()],
    ['caseParties', 'party.create', buildParty({ phone: '+33 1 99 00 12 34' })],
    [
      'visits',
      'visit.create',
      buildVisit({ arrivalCoordinates: COORDINATES, presentPartyIds: [buildParty().id] }),
    ],
    [
      'inventoryItems',
      'inventoryItem.create',
      buildInventoryItem({ unitValue: { cents: 10_000_000_000, currency: 'EUR' } }),
    ],
  ])('sends every field of a row of %s', async (table, type, row) => {
    const caseCreate = buildCaseCreate({ id: row.caseId });
    const rowCreate = { ...buildMutation(type, row), occurredAt: START_TIME };
    await pushAcceptedMutations(context.admin, [caseCreate, rowCreate]);

    const { changes } = await pullAll(context.admin);

    expect(changes[table]).toEqual([
      { ...row, authorId: context.admin.member.id, createdAt: START_TIME },
    ]);
  });

  it('sends no rows for a current cursor', async () => {
    await pushCase(context.admin);
    const { cursor } = await pullAll(context.admin);

    const { changes } = await pullPage(context.admin, cursor);

    expect(changes).toEqual({ ...buildRowSet(), firms: [], members: [] });
  });

  it('sends only the rows that changed after the cursor', async () => {
    const caseId = await pushCase(context.admin);
    await pushAcceptedMutations(context.admin, [buildNoteCreate({ caseId, text: 'Earlier' })]);
    const { cursor } = await pullAll(context.admin);
    await pushAcceptedMutations(context.admin, [buildNoteCreate({ caseId, text: 'Later' })]);

    const { changes } = await pullPage(context.admin, cursor);

    expect(changes).toMatchObject({ cases: [], notes: [{ text: 'Later' }] });
  });

  it('sends a deletion as a tombstone with the new count', async () => {
    const caseId = await pushCase(context.admin);
    const photoCreates = [1, 2, 3].map(photoNumber => buildPhotoCreate({ caseId, photoNumber }));
    await pushAcceptedMutations(context.admin, photoCreates);
    const { cursor } = await pullAll(context.admin);
    const { id } = photoCreates[0].payload;
    const deletion = { ...buildMutation('photo.delete', { id, caseId }), occurredAt: START_TIME };
    await pushAcceptedMutations(context.admin, [deletion]);

    const { changes } = await pullPage(context.admin, cursor);

    expect(changes).toMatchObject({
      cases: [{ photoCount: 2 }],
      photos: [{ id, deletedAt: START_TIME }],
    });
  });

  it('splits rows over 4 MB into pages, and sends each row once', async () => {
    const caseId = await pushCase(context.admin);
    const text = '€'.repeat(10_000);
    const buildBatch = () => Array.from({ length: 50 }, () => buildNoteCreate({ caseId, text }));
    const batches = [buildBatch(), buildBatch(), buildBatch()];
    await Promise.all(batches.map(batch => pushAcceptedMutations(context.admin, batch)));

    const firstPage = await pullPage(context.admin);
    const secondPage = await pullPage(context.admin, firstPage.cursor);

    const pulledIds = [...firstPage.changes.notes, ...secondPage.changes.notes].map(({ id }) => id);
    const pushedIds = batches.flat().map(({ payload }) => payload.id);
    expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
    expect(pulledIds.sort()).toEqual(pushedIds.sort());
  });

  it('sends a single row when maxBytes is smaller than that row', async () => {
    const { body } = await context.admin.get('/sync/pull?maxBytes=1');

    expect(Object.values(body.changes).flat()).toHaveLength(1);
  });

  it("restarts a pull that has another member's cursor", async () => {
    const clerk = await joinAsMember(context.admin, 'clerk');
    const { cursor } = await pullAll(clerk);

    expect((await pullPage(context.admin, cursor)).resetRequired).toBe(true);
  });

  it('rejects a malformed cursor', async () => {
    const response = await context.admin.get('/sync/pull?since=yesterday');

    expect(response).toMatchObject(buildErrorResponse(422, 'invalid_request'));
  });
});
