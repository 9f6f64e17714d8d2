import {
  fetchAuditEvents,
  pullAll,
  pushAcceptedMutations,
  pushCase,
  pushMutations,
} from '../helpers/apiClient';
import {
  buildMutation,
  buildPhotoCreate,
  buildReportFinalise,
  buildReportResolve,
  buildReportSave,
} from '../helpers/mutationBuilders';
import { buildPhoto } from '../helpers/rowBuilders';
import { describeContract, START_TIME } from './describeContract';

describeContract(context => {
  /** The `id`, `caseId` and `baseRevision` with which a device continues the saved draft. */
  let draftBase;

  const pushAsAdmin = (...mutations) => pushMutations(context.admin, mutations);
  const pullChanges = async () => (await pullAll(context.admin)).changes;

  async function pullReportSummaries() {
    const { reports } = await pullChanges();
    return reports
      .map(row => `v${row.version} ${row.draftState ?? row.status}: ${row.body}`)
      .sort();
  }

  beforeEach(async () => {
    const caseId = await pushCase(context.admin);
    const firstSave = buildReportSave({ caseId, body: 'First text' });
    await pushAcceptedMutations(context.admin, [firstSave]);
    draftBase = { id: firstSave.payload.id, caseId, baseRevision: firstSave.id };
  });

  it('updates a draft and gives it the revision of the save', async () => {
    const content = { body: 'Photo 1', aiAssisted: true, photoIdsByNumber: { 1: buildPhoto().id } };
    const save = buildReportSave({ ...draftBase, ...content });

    await pushAsAdmin(save);

    expect((await pullChanges()).reports).toMatchObject([
      { ...content, id: draftBase.id, revision: save.id },
    ]);
  });

  describe('after another device has saved', () => {
    let officeSave;
    let siteSave;
    beforeEach(async () => {
      officeSave = buildReportSave({ ...draftBase, body: 'Office text' });
      siteSave = buildReportSave({ ...draftBase, body: 'Site text' });
      await pushAsAdmin(officeSave);
    });

    it('answers a stale save with both versions', async () => {
      expect(await pushAsAdmin(siteSave)).toMatchObject([
        { outcome: 'conflict', reports: [{ body: 'Office text' }, { body: 'Site text' }] },
      ]);
    });

    it('answers the replay of a stale save with the same result', async () => {
      const firstResults = await pushAsAdmin(siteSave);

      expect(await pushAsAdmin(siteSave)).toEqual(firstResults);
    });

    it('leaves other conflict drafts out of the answer', async () => {
      await pushAsAdmin(buildReportSave({ caseId: draftBase.caseId }));

      const [result] = await pushAsAdmin(siteSave);

      expect(result.reports).toHaveLength(2);
    });

    it('flags the case for a second new draft', async () => {
      await pushAsAdmin(buildReportSave({ caseId: draftBase.caseId }));

      expect((await pullChanges()).cases).toMatchObject([{ hasConflict: true }]);
    });

    it('keeps chained saves in one conflict draft', async () => {
      await pushAsAdmin(siteSave);

      await pushAsAdmin(
        buildReportSave({ ...draftBase, baseRevision: siteSave.id, body: 'More text' }),
      );

      expect(await pullReportSummaries()).toEqual([
        'v1 conflict: More text',
        'v1 current: Office text',
      ]);
    });

    it('keeps both texts retrievable after a resolution', async () => {
      const [{ reports }] = await pushAsAdmin(siteSave);
      const resolution = { baseRevision: officeSave.id, conflictReportId: reports[1].id };

      await pushAsAdmin(buildReportResolve({ ...draftBase, ...resolution, body: 'Combined text' }));

      expect(await pullReportSummaries()).toEqual([
        'v1 current: Combined text',
        'v1 superseded: Office text',
        'v1 superseded: Site text',
      ]);
    });

    it('keeps the text of a stale finalisation as a conflict draft', async () => {
      await pushAsAdmin(buildReportFinalise({ ...draftBase, body: 'Approved text' }));

      expect(await pullReportSummaries()).toEqual([
        'v1 conflict: Approved text',
        'v1 current: Office text',
      ]);
    });
  });

  describe('finalisation', () => {
    it('signs the report and gives it the audited hash of its snapshot', async () => {
      await pushAsAdmin({ ...buildReportFinalise(draftBase), occurredAt: START_TIME });

      const [event] = await fetchAuditEvents(context.admin, draftBase.caseId);
      const { snapshotSha256 } = JSON.parse(event.detail);
      expect(snapshotSha256).toMatch(/^[\da-f]{64}$/);
      expect((await pullChanges()).reports).toMatchObject([
        {
          status: 'final',
          finalisedBy: context.admin.member.id,
          finalisedAt: START_TIME,
          snapshotSha256,
        },
      ]);
    });

    it('turns a later edit into a draft of the next version', async () => {
      const finalisation = buildReportFinalise({ ...draftBase, body: 'Approved text' });
      await pushAsAdmin(finalisation);

      await pushAsAdmin(
        buildReportSave({ ...draftBase, baseRevision: finalisation.id, body: 'Edited text' }),
      );

      expect(await pullReportSummaries()).toEqual([
        'v1 final: Approved text',
        'v2 current: Edited text',
      ]);
    });

    it('keeps a draft when another device took the number of a cited photo', async () => {
      const { caseId } = draftBase;
      await pushAsAdmin(buildPhotoCreate({ caseId, photoNumber: 1 }));
      const photoCreate = buildPhotoCreate({ caseId, photoNumber: 1 });
      const approved = { body: 'See Photo 1.', photos: [photoCreate.payload] };

      const [, result] = await pushAsAdmin(
        photoCreate,
        buildReportFinalise({ ...draftBase, ...approved }),
      );

      expect(result).toMatchObject({
        outcome: 'conflict',
        reports: [{ status: 'draft', body: 'See Photo 1.', finaliseFailure: 'media_changed' }],
      });
    });

    it('protects an included photo from deletion', async () => {
      const photoCreate = buildPhotoCreate({ caseId: draftBase.caseId });
      const { id, caseId } = photoCreate.payload;
      await pushAsAdmin(
        photoCreate,
        buildReportFinalise({ ...draftBase, photos: [photoCreate.payload] }),
      );

      const results = await pushAsAdmin(buildMutation('photo.delete', { id, caseId }));

      expect(results).toMatchObject([{ error: { status: 422, code: 'media_in_final_report' } }]);
    });
  });
});
