import { randomUUID } from 'node:crypto';
import {
  createFirmWithAdmin,
  fetchAuditEvents,
  joinAsMember,
  pushAcceptedMutations,
  pushCase,
} from '../../../test/helpers/apiClient';
import { buildMutation } from '../../../test/helpers/mutationBuilders';
import { setUpTestServer } from '../../../test/helpers/setUpTestServer';

const server = setUpTestServer();
let admin;

beforeEach(async () => {
  admin = await createFirmWithAdmin(server.url);
});

it('finds no history for an unknown case', async () => {
  const response = await admin.get(`/audit?caseId=${randomUUID()}`);

  expect(response).toMatchObject({ status: 404, body: { error: { code: 'not_found' } } });
});

it('records an export once when two requests carry it concurrently', async () => {
  const request = { id: randomUUID(), action: 'export' };

  await Promise.all([admin.post('/audit', request), admin.post('/audit', request)]);

  expect(await fetchAuditEvents(admin)).toMatchObject([request, { action: 'firm.created' }]);
});

it('records an export whose id another firm has used', async () => {
  const request = { id: randomUUID(), action: 'export' };
  const otherAdmin = await createFirmWithAdmin(server.url);
  await otherAdmin.post('/audit', request);

  await admin.post('/audit', request);

  expect((await fetchAuditEvents(admin))[0]).toMatchObject(request);
});

it('marks the export of a case that the member has since lost', async () => {
  const officer = await joinAsMember(admin);
  const caseId = await pushCase(admin, { assigneeId: officer.member.id });
  await pushAcceptedMutations(admin, [
    buildMutation('case.update', { id: caseId, assigneeId: null }),
  ]);

  await officer.post('/audit', { action: 'export', caseId });

  expect((await fetchAuditEvents(admin, caseId))[0]).toMatchObject({
    action: 'export',
    receivedAfterAccessEnded: true,
  });
});
