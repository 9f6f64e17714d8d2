import { CASE_STATUSES } from '@jurat/domain/model/case';
import {
  fetchAuditEvents,
  joinAsMember,
  pullAll,
  pushAcceptedMutations,
  pushCase,
  pushMutations,
  requireSuccess,
  uploadMedia,
} from '../helpers/apiClient';
import { buildMutation, buildNoteCreate, buildReportSave } from '../helpers/mutationBuilders';
import { createJpeg } from '../helpers/sampleFiles';
import { pushPhotoRow } from '../helpers/mediaRows';
import { describeContract, logInAgain } from './describeContract';

const THIRTY_DAYS_LATER = '2026-04-11T15:00:00.000Z';
const OVER_THIRTY_DAYS_LATER = '2026-04-11T15:00:01.000Z';

// Each of these returns a member and the case to which their access has just ended.

async function endAccessByReassignment(admin) {
  const member = await joinAsMember(admin);
  const id = await pushCase(admin, { assigneeId: member.member.id });
  await pushAcceptedMutations(admin, [buildMutation('case.update', { id, assigneeId: null })]);
  return { member, caseId: id };
}

async function endAccessByDemotion(admin) {
  const member = await joinAsMember(admin, 'clerk');
  const caseId = await pushCase(admin);
  await requireSuccess(admin.patch(`/members/${member.member.id}`, { role: 'officer' }));
  return { member, caseId };
}

async function endAccessByArchiving(admin) {
  const id = await pushCase(admin);
  const transitions = CASE_STATUSES.slice(1).map((toStatus, index) =>
    buildMutation('case.transition', { id, fromStatus: CASE_STATUSES[index], toStatus }),
  );
  await pushAcceptedMutations(admin, transitions);
  return { member: admin, caseId: id };
}

describeContract(context => {
  describe.each([
    ['reassignment', endAccessByReassignment, 'case_forbidden'],
    ['demotion', endAccessByDemotion, 'case_forbidden'],
    ['archiving', endAccessByArchiving, 'case_archived'],
  ])('after %s', (_description, endAccess, expectedCode) => {
    it('accepts a photo with its file, and marks both audit events', async () => {
      const { member, caseId } = await endAccess(context.admin);

      await uploadMedia(member, await pushPhotoRow(member, caseId, await createJpeg()));

      expect((await fetchAuditEvents(context.admin, caseId)).slice(0, 2)).toMatchObject([
        { action: 'media.uploaded', receivedAfterAccessEnded: true },
        { action: 'photo.created', receivedAfterAccessEnded: true },
      ]);
    });

    it.each([
      [{ outcome: 'applied' }, THIRTY_DAYS_LATER],
      [{ error: { code: expectedCode } }, OVER_THIRTY_DAYS_LATER],
    ])('answers %j to a note at %s', async (expectedResult, time) => {
      const { member, caseId } = await endAccess(context.admin);
      context.server.setTime(time);

      const results = await pushMutations(await logInAgain(member), [buildNoteCreate({ caseId })]);

      expect(results).toMatchObject([expectedResult]);
    });

    it('keeps report text as a conflict draft', async () => {
      const { member, caseId } = await endAccess(context.admin);

      await pushMutations(member, [buildReportSave({ caseId, body: 'Late text' })]);

      const { changes } = await pullAll(context.admin);
      expect(changes.reports).toMatchObject([{ draftState: 'conflict', body: 'Late text' }]);
    });

    it('rejects a case edit', async () => {
      const { member, caseId: id } = await endAccess(context.admin);

      const results = await pushMutations(member, [
        buildMutation('case.update', { id, title: 'Flood' }),
      ]);

      expect(results).toMatchObject([{ error: { code: expectedCode } }]);
    });
  });

  it('returns no rows with the conflict of a member who has lost the case', async () => {
    const { member, caseId } = await endAccessByReassignment(context.admin);
    await pushAcceptedMutations(context.admin, [buildReportSave({ caseId })]);
    const mutation = buildReportSave({ caseId });

    expect(await pushMutations(member, [mutation])).toEqual([
      { id: mutation.id, outcome: 'conflict', receivedAt: expect.any(String) },
    ]);
  });

  it('creates a case unassigned when its assignee has been deactivated', async () => {
    const { member } = await joinAsMember(context.admin);
    await context.admin.patch(`/members/${member.id}`, { active: false });

    await pushCase(context.admin, { assigneeId: member.id });

    const { changes } = await pullAll(context.admin);
    expect(changes.cases).toMatchObject([{ assigneeId: null, status: 'new' }]);
  });
});
