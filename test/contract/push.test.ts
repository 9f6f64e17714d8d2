import { randomUUID } from 'node:crypto';
import { fetchAuditEvents, pullAll, pushCase, pushMutations } from '../helpers/apiClient';
import { buildCaseCreate, buildMutation, buildNoteCreate } from '../helpers/mutationBuilders';
import { buildErrorResponse, describeContract } from './describeContract';

describeContract(context => {
  const pushAsAdmin = (...mutations) => pushMutations(context.admin, mutations);

  it('applies a batch in order and answers with one result for each mutation', async () => {
    const caseCreate = buildCaseCreate();
    const noteCreate = buildNoteCreate({ caseId: caseCreate.payload.id });

    expect(await pushAsAdmin(caseCreate, noteCreate)).toMatchObject([
      { id: caseCreate.id, outcome: 'applied' },
      { id: noteCreate.id, outcome: 'applied' },
    ]);
  });

  it.each([
    ['a 2-character title', buildCaseCreate({ title: 'ab' })],
    ['NUL', buildCaseCreate({ description: 'a\0b' })],
    ['a lone surrogate', buildCaseCreate({ description: 'a\uD83Cb' })],
    ['an unknown type', { ...buildCaseCreate(), type: 'case.unknown' }],
    ['null', null],
  ])('rejects only the invalid item of a batch with %s', async (_description, invalidMutation) => {
    expect(await pushAsAdmin(invalidMutation, buildCaseCreate())).toMatchObject([
      { outcome: 'rejected', error: { status: 422, code: 'invalid_request' } },
      { outcome: 'applied' },
    ]);
  });

  it('rejects a batch of 501 mutations', async () => {
    const mutations = Array.from({ length: 501 }, () => buildCaseCreate());

    const response = await context.admin.post('/sync/push', { mutations });

    expect(response).toMatchObject(buildErrorResponse(422, 'invalid_request'));
  });

  it('rejects a batch over 2 MB', async () => {
    const mutations = [buildCaseCreate({ description: 'a'.repeat(2 * 1024 * 1024) })];

    const response = await context.admin.post('/sync/push', { mutations });

    expect(response).toMatchObject(buildErrorResponse(413, 'request_too_large'));
  });

  it('applies a replayed mutation once', async () => {
    const mutation = buildCaseCreate();
    const firstResults = await pushAsAdmin(mutation);

    expect(await pushAsAdmin(mutation)).toEqual(firstResults);
    expect(await fetchAuditEvents(context.admin, mutation.payload.id)).toHaveLength(1);
  });

  it('applies a mutation once when two requests carry it concurrently', async () => {
    const mutation = buildCaseCreate();

    const results = await Promise.all([pushAsAdmin(mutation), pushAsAdmin(mutation)]);

    expect(results.flat()).toMatchObject([{ outcome: 'applied' }, { outcome: 'applied' }]);
    expect(await fetchAuditEvents(context.admin, mutation.payload.id)).toHaveLength(1);
  });

  it('does not let a replayed edit overwrite a later one', async () => {
    const id = await pushCase(context.admin);
    const firstEdit = buildMutation('case.update', { id, title: 'First title' });
    await pushAsAdmin(firstEdit, buildMutation('case.update', { id, title: 'Second title' }));

    await pushAsAdmin(firstEdit);

    expect((await pullAll(context.admin)).changes.cases).toMatchObject([{ title: 'Second title' }]);
  });

  it('repeats a rejection for a replay, and applies a retry with a new id', async () => {
    const id = await pushCase(context.admin);
    const payload = { id, fromStatus: 'assigned', toStatus: 'on_site' };
    const earlyTransition = buildMutation('case.transition', payload);
    const assignment = buildMutation('case.update', { id, assigneeId: context.admin.member.id });
    await pushAsAdmin(earlyTransition, assignment);

    const results = await pushAsAdmin(earlyTransition, buildMutation('case.transition', payload));

    expect(results).toMatchObject([{ error: { code: 'stale_status' } }, { outcome: 'applied' }]);
  });

  it('applies a resent note once its case has arrived', async () => {
    const caseCreate = buildCaseCreate();
    const noteCreate = buildNoteCreate({ caseId: caseCreate.payload.id });

    const [earlyResult] = await pushAsAdmin(noteCreate, caseCreate);
    const [laterResult] = await pushAsAdmin(noteCreate);

    expect(earlyResult.error.code).toBe('case_not_found');
    expect(laterResult.outcome).toBe('applied');
  });

  it('ignores the author that a note claims', async () => {
    const noteCreate = buildNoteCreate({ caseId: await pushCase(context.admin) });

    await pushAsAdmin({
      ...noteCreate,
      payload: { ...noteCreate.payload, authorId: randomUUID() },
    });

    const { notes } = (await pullAll(context.admin)).changes;
    expect(notes).toMatchObject([{ authorId: context.admin.member.id }]);
  });

  it('rejects a note that has the id of an earlier note of its case', async () => {
    const noteCreate = buildNoteCreate({ caseId: await pushCase(context.admin) });
    await pushAsAdmin(noteCreate);

    const results = await pushAsAdmin(buildNoteCreate(noteCreate.payload));

    expect(results).toMatchObject([{ error: { status: 422, code: 'duplicate_id' } }]);
  });

  it("rejects a note that has the id of another case's note", async () => {
    const noteCreate = buildNoteCreate({ caseId: await pushCase(context.admin) });
    await pushAsAdmin(noteCreate);
    const caseId = await pushCase(context.admin);

    const results = await pushAsAdmin(buildNoteCreate({ caseId, id: noteCreate.payload.id }));

    expect(results).toMatchObject([{ error: { status: 422, code: 'duplicate_id' } }]);
  });
});
