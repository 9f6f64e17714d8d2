import {
  joinAsMember,
  pushAcceptedMutations,
  pushCase,
  requireSuccess,
} from '../helpers/apiClient';
import { buildDocumentCreate, buildPhotoCreate } from '../helpers/mutationBuilders';
import { describeContract } from './describeContract';

describeContract(context => {
  async function fetchFilteredEvents(filter) {
    const page = await requireSuccess(context.admin.get(`/audit?${new URLSearchParams(filter)}`));
    return page.auditEvents;
  }

  it('filters events by actor', async () => {
    const officer = await joinAsMember(context.admin);
    await pushCase(context.admin);

    expect(await fetchFilteredEvents({ actorId: officer.member.id })).toMatchObject([
      { action: 'member.joined' },
    ]);
  });

  it('filters events by category', async () => {
    const caseId = await pushCase(context.admin);
    await pushAcceptedMutations(context.admin, [
      buildPhotoCreate({ caseId }),
      buildDocumentCreate({ caseId }),
    ]);

    expect(await fetchFilteredEvents({ category: 'media' })).toMatchObject([
      { action: 'document.created' },
      { action: 'photo.created' },
    ]);
  });

  it('filters events by time, with inclusive bounds in any UTC offset', async () => {
    await context.admin.post('/audit', { action: 'export', occurredAt: '2026-02-01T09:59:59Z' });
    await context.admin.post('/audit', { action: 'export', occurredAt: '2026-02-01T10:00:00Z' });
    await context.admin.post('/audit', { action: 'export', occurredAt: '2026-02-01T10:00:01Z' });

    const filter = { from: '2026-02-01T11:00:00+01:00', to: '2026-02-01T10:00:00Z' };

    expect(await fetchFilteredEvents(filter)).toMatchObject([{ at: '2026-02-01T10:00:00.000Z' }]);
  });

  it.each(['category=unknown', 'from=yesterday', 'actorId=7'])('rejects %s', async query => {
    const { body } = await context.admin.get(`/audit?${query}`);

    expect(body.error.code).toBe('invalid_request');
  });

  it("forbids a clerk to filter the firm's events", async () => {
    const clerk = await joinAsMember(context.admin, 'clerk');

    expect((await clerk.get(`/audit?actorId=${clerk.member.id}`)).status).toBe(403);
  });
});
