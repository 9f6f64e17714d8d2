import { randomUUID } from 'node:crypto';
import {
  fetchAuditEvents,
  joinAsMember,
  pushAcceptedMutations,
  pushCase,
  requireSuccess,
} from '../helpers/apiClient';
import { buildMutation, buildNoteCreate, buildReportFinalise } from '../helpers/mutationBuilders';
import { buildErrorResponse, describeContract, START_TIME } from './describeContract';

describeContract(context => {
  it('records who changed what, with the times of the device and the server', async () => {
    const { admin } = context;
    const caseId = await pushCase(admin, { title: 'Leak' });
    const edit = buildMutation('case.update', { id: caseId, title: 'Flood' });
    await pushAcceptedMutations(admin, [{ ...edit, occurredAt: '2026-03-12T09:00:00+01:00' }]);

    const [event] = await fetchAuditEvents(admin, caseId);

    expect(event).toEqual({
      id: expect.any(String),
      firmId: admin.firm.id,
      eventIndex: 3,
      caseId,
      actorId: admin.member.id,
      action: 'case.updated',
      detail: '{"changes":[{"field":"title","previousValue":"Leak","value":"Flood"}]}',
      at: '2026-03-12T08:00:00.000Z',
      receivedAt: START_TIME,
      receivedAfterAccessEnded: false,
      hash: expect.stringMatching(/^[\da-f]{64}$/),
    });
  });

  it("lists the firm's events newest first, with consecutive indexes", async () => {
    await joinAsMember(context.admin, 'clerk');

    expect(await fetchAuditEvents(context.admin)).toMatchObject([
      { eventIndex: 3, action: 'member.role_changed' },
      { eventIndex: 2, action: 'member.joined' },
      { eventIndex: 1, action: 'firm.created' },
    ]);
  });

  it("holds no member's name", async () => {
    const member = await joinAsMember(context.admin, 'admin', { displayName: 'Nadia Quill' });
    await pushAcceptedMutations(member, [buildReportFinalise({ caseId: await pushCase(member) })]);

    expect(JSON.stringify(await fetchAuditEvents(context.admin))).not.toContain('Quill');
  });

  it('continues with older events on the next page', async () => {
    const caseId = await pushCase(context.admin);
    const noteCreates = Array.from({ length: 200 }, () => buildNoteCreate({ caseId }));
    await pushAcceptedMutations(context.admin, noteCreates);
    const path = `/audit?caseId=${caseId}`;

    const { body: firstPage } = await context.admin.get(path);
    const { body: secondPage } = await context.admin.get(`${path}&cursor=${firstPage.cursor}`);

    expect(firstPage.hasMore).toBe(true);
    expect(secondPage).toMatchObject({ auditEvents: [{ action: 'case.created' }], hasMore: false });
  });

  it('lets only an admin omit caseId', async () => {
    const clerk = await joinAsMember(context.admin, 'clerk');

    expect(await clerk.get('/audit')).toMatchObject(buildErrorResponse(403, 'role_forbidden'));
  });

  it('records a resent export once', async () => {
    const request = { id: randomUUID(), action: 'export', caseCount: 4 };

    await requireSuccess(context.admin.post('/audit', request));
    await requireSuccess(context.admin.post('/audit', request));

    expect(await fetchAuditEvents(context.admin)).toMatchObject([
      { action: 'export', detail: '{"kind":"backup","caseCount":4}' },
      { action: 'firm.created' },
    ]);
  });

  it('rejects the export of a case that the member never saw', async () => {
    const officer = await joinAsMember(context.admin);
    const caseId = await pushCase(context.admin);

    const response = await officer.post('/audit', { action: 'export', kind: 'media', caseId });

    expect(response).toMatchObject(buildErrorResponse(404, 'not_found'));
  });

  it('accepts no action other than export from a client', async () => {
    const response = await context.admin.post('/audit', { action: 'report.finalised' });

    expect(response).toMatchObject(buildErrorResponse(422, 'invalid_request'));
  });
});
