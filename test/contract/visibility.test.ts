import {
  createFirmWithAdmin,
  joinAsMember,
  pullAll,
  pushAcceptedMutations,
  pushCase,
  pushMutations,
} from '../helpers/apiClient';
import {
  buildDocumentCreate,
  buildInventoryItemCreate,
  buildMutation,
  buildNoteCreate,
  buildPartyCreate,
  buildPhotoCreate,
  buildReportSave,
  buildVisitCreate,
} from '../helpers/mutationBuilders';
import { buildRowSet } from '../helpers/rowBuilders';
import { buildErrorResponse, describeContract } from './describeContract';

const NOT_FOUND = buildErrorResponse(404, 'not_found');

async function pushCaseWithChildren(client, caseFields) {
  const caseId = await pushCase(client, caseFields);
  await pushAcceptedMutations(client, [
    buildNoteCreate({ caseId }),
    buildPhotoCreate({ caseId }),
    buildDocumentCreate({ caseId }),
    buildReportSave({ caseId }),
    buildPartyCreate({ caseId }),
    buildVisitCreate({ caseId }),
    buildInventoryItemCreate({ caseId }),
  ]);
  return caseId;
}

describeContract(context => {
  describe('within a firm', () => {
    it('sends an officer the cases that they created or are assigned to', async () => {
      const officer = await joinAsMember(context.admin);
      await pushCase(officer, { title: 'Created' });
      await pushCase(context.admin, { title: 'Assigned', assigneeId: officer.member.id });
      await pushCase(context.admin, { title: 'Unrelated' });

      const { changes } = await pullAll(officer);

      expect(changes.cases.map(({ title }) => title).sort()).toEqual(['Assigned', 'Created']);
    });

    it("sends an officer no row of a colleague's case", async () => {
      const officer = await joinAsMember(context.admin);
      await pushCaseWithChildren(context.admin);

      expect((await pullAll(officer)).changes).toMatchObject(buildRowSet());
    });

    it.each(['clerk', 'admin'])("sends a colleague's case to the role %s", async role => {
      const member = await joinAsMember(context.admin, role);
      const id = await pushCase(context.admin);

      expect((await pullAll(member)).changes.cases).toMatchObject([{ id }]);
    });

    it('rejects a note from an officer who never had access', async () => {
      const officer = await joinAsMember(context.admin);
      const caseId = await pushCase(context.admin);

      const results = await pushMutations(officer, [buildNoteCreate({ caseId })]);

      expect(results).toMatchObject([{ error: { status: 403, code: 'case_forbidden' } }]);
    });

    it("hides the history of a colleague's case from an officer", async () => {
      const officer = await joinAsMember(context.admin);
      const caseId = await pushCase(context.admin);

      expect(await officer.get(`/audit?caseId=${caseId}`)).toMatchObject(NOT_FOUND);
    });
  });

  describe('on reassignment', () => {
    let officer;
    beforeEach(async () => {
      officer = await joinAsMember(context.admin);
    });

    const assignCase = (id, assigneeId) =>
      pushAcceptedMutations(context.admin, [buildMutation('case.update', { id, assigneeId })]);

    it('sends the new assignee the rows that are older than their cursor', async () => {
      const { cursor: adminCursor } = await pullAll(context.admin);
      const caseId = await pushCaseWithChildren(context.admin);
      const { cursor } = await pullAll(officer);

      await assignCase(caseId, officer.member.id);

      const { changes } = await pullAll(officer, cursor);
      expect(changes.notes).toHaveLength(1);
      expect(changes).toEqual((await pullAll(context.admin, adminCursor)).changes);
    });

    it('sends the previous assignee a removal and no rows', async () => {
      const caseId = await pushCaseWithChildren(context.admin, { assigneeId: officer.member.id });
      const { cursor } = await pullAll(officer);

      await assignCase(caseId, null);

      expect(await pullAll(officer, cursor)).toMatchObject({
        removedCaseIds: [caseId],
        changes: buildRowSet(),
      });
    });

    it('sends no removal for a case that is visible again', async () => {
      const id = await pushCase(context.admin, { assigneeId: officer.member.id });
      const { cursor } = await pullAll(officer);

      await assignCase(id, null);
      await assignCase(id, officer.member.id);

      expect(await pullAll(officer, cursor)).toMatchObject({
        removedCaseIds: [],
        changes: { cases: [{ id }] },
      });
    });
  });

  describe('across firms', () => {
    let caseId;
    let otherAdmin;
    beforeEach(async () => {
      caseId = await pushCaseWithChildren(context.admin, { title: 'First firm' });
      otherAdmin = await createFirmWithAdmin(context.server.baseUrl);
    });

    it('sends no row', async () => {
      const { changes } = await pullAll(otherAdmin);

      expect(changes).toEqual({
        ...buildRowSet(),
        firms: [otherAdmin.firm],
        members: [otherAdmin.member],
      });
    });

    it('treats a case as missing in a push', async () => {
      const results = await pushMutations(otherAdmin, [buildNoteCreate({ caseId })]);

      expect(results).toMatchObject([{ error: { status: 403, code: 'case_not_found' } }]);
    });

    it('keeps two cases with one id apart', async () => {
      await pushCase(otherAdmin, { id: caseId, title: 'Second firm' });

      expect((await pullAll(context.admin)).changes.cases).toMatchObject([{ title: 'First firm' }]);
      expect((await pullAll(otherAdmin)).changes).toMatchObject(
        buildRowSet({ cases: [{ title: 'Second firm' }] }),
      );
    });

    it("hides a case's history", async () => {
      expect(await otherAdmin.get(`/audit?caseId=${caseId}`)).toMatchObject(NOT_FOUND);
    });

    it('treats a member as missing', async () => {
      const path = `/members/${context.admin.member.id}`;

      expect(await otherAdmin.patch(path, { active: false })).toMatchObject(NOT_FOUND);
    });
  });
});
