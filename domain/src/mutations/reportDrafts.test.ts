import { randomUUID } from 'node:crypto';
import {
  AFTER_REMOVAL,
  applyTestMutation,
  CLERK,
  OCCURRED_AT,
} from '../../../test/helpers/applyTestMutation';
import {
  buildMutation,
  buildReportResolve,
  buildReportSave,
} from '../../../test/helpers/mutationBuilders';
import {
  buildFinalReport,
  buildReport,
  CASE_ID,
  CREATED_AT,
} from '../../../test/helpers/rowBuilders';

const caseId = CASE_ID;
const draft = buildReport({ body: 'Current text' });

function buildSaveOver(report, fields) {
  const { id, revision: baseRevision } = report;
  return buildReportSave({ id, caseId, baseRevision, body: 'New text', ...fields });
}

function listDrafts({ reports }) {
  return reports.map(report => [report.draftState, report.body]);
}

describe('report.save', () => {
  it('starts version 1 with the mutation id as its revision', () => {
    const mutation = buildReportSave({ caseId });

    expect(applyTestMutation(mutation).rows.reports).toMatchObject([
      { id: mutation.payload.id, version: 1, draftState: 'current', revision: mutation.id },
    ]);
  });

  it('updates the draft whose revision is baseRevision', () => {
    const { rows } = applyTestMutation(buildSaveOver(draft), { reports: [draft] });

    expect(listDrafts(rows)).toEqual([['current', 'New text']]);
  });

  it.each([
    ['a stale baseRevision', { baseRevision: randomUUID() }],
    ['a second new draft', { id: randomUUID(), baseRevision: null }],
  ])('keeps both texts for %s', (_description, fields) => {
    const { rows } = applyTestMutation(buildSaveOver(draft, fields), { reports: [draft] });

    expect(listDrafts(rows)).toEqual([
      ['current', 'Current text'],
      ['conflict', 'New text'],
    ]);
  });

  it('flags the case on a conflict', () => {
    const { rows } = applyTestMutation(buildReportSave({ caseId }), { reports: [draft] });

    expect(rows.cases[0].hasConflict).toBe(true);
  });

  it('keeps chained saves in one conflict draft', () => {
    const firstSave = buildSaveOver(draft, { baseRevision: randomUUID() });
    const secondSave = buildSaveOver(draft, { baseRevision: firstSave.id, body: 'Newer text' });
    const firstResult = applyTestMutation(firstSave, { reports: [draft] });

    const { rows } = applyTestMutation(secondSave, firstResult.rows);

    expect(listDrafts(rows)).toEqual([
      ['current', 'Current text'],
      ['conflict', 'Newer text'],
    ]);
  });

  it('starts version N+1 when a final report is edited', () => {
    const finalReport = buildFinalReport();

    const { rows } = applyTestMutation(buildSaveOver(finalReport), { reports: [finalReport] });

    expect(rows.reports).toMatchObject([finalReport, { version: 2, draftState: 'current' }]);
  });

  it('keeps a save as a conflict when its draft was finalised meanwhile', () => {
    const finalReport = buildFinalReport({ id: draft.id });

    const { rows } = applyTestMutation(buildSaveOver(draft), { reports: [finalReport] });

    expect(rows.reports).toMatchObject([finalReport, { draftState: 'conflict' }]);
  });

  it.each(['id', 'revision'])("rejects a mutation id that is a final report's %s", field => {
    const finalReport = buildFinalReport();
    const mutation = { ...buildSaveOver(finalReport), id: finalReport[field] };

    expect(applyTestMutation(mutation, { reports: [finalReport] }).code).toBe('duplicate_id');
  });

  it('gives a draft the mutation id when another table has the proposed id', () => {
    const mutation = buildReportSave({ caseId, id: caseId });

    expect(applyTestMutation(mutation).rows.reports[0].id).toBe(mutation.id);
  });

  it('never clears aiAssisted', () => {
    const reports = [{ ...draft, aiAssisted: true }];

    const { rows } = applyTestMutation(buildSaveOver(draft, { aiAssisted: false }), { reports });

    expect(rows.reports).toMatchObject([{ body: 'New text', aiAssisted: true }]);
  });

  it.each([
    [[], 'the same member within an hour', { updatedAt: '2026-03-12T09:00:00.000Z' }],
    [['report.edited'], 'the same member earlier', { updatedAt: '2026-03-12T08:59:00.000Z' }],
    [['report.edited'], 'another member', { updatedAt: OCCURRED_AT, updatedBy: CLERK.id }],
  ])('audits %j after a save by %s', (expectedActions, _description, fields) => {
    const reports = [{ ...draft, ...fields }];

    const { auditEntries } = applyTestMutation(buildSaveOver(draft), { reports });

    expect(auditEntries.map(entry => entry.action)).toEqual(expectedActions);
  });

  it('audits the first accepted suggestion', () => {
    const { auditEntries } = applyTestMutation(buildReportSave({ caseId, aiAssisted: true }));

    expect(auditEntries.map(entry => entry.action)).toContain('report.suggestion_accepted');
  });
});

describe('report.resolve', () => {
  const conflictDraft = buildReport({ draftState: 'conflict', body: 'Other text' });

  function resolveConflict(fields, initialState) {
    const { payload } = buildSaveOver(draft, fields);
    const mutation = buildReportResolve({ ...payload, conflictReportId: conflictDraft.id });
    return applyTestMutation(mutation, { reports: [draft, conflictDraft], ...initialState });
  }

  it('keeps the text that it replaces when that has itself become a conflict draft', () => {
    const staleSave = buildSaveOver(draft, { baseRevision: randomUUID(), body: 'Offline text' });
    const firstResult = applyTestMutation(staleSave, { reports: [draft] });
    const resolve = buildReportResolve({
      id: draft.id,
      caseId,
      baseRevision: staleSave.id,
      conflictReportId: randomUUID(),
    });

    const { rows } = applyTestMutation(resolve, firstResult.rows);

    expect(listDrafts(rows)).toContainEqual(['superseded', 'Offline text']);
  });

  it('keeps both competing texts when they are combined', () => {
    expect(listDrafts(resolveConflict({ body: 'Combined text' }).rows)).toEqual([
      ['current', 'Combined text'],
      ['superseded', 'Other text'],
      ['superseded', 'Current text'],
    ]);
  });

  it('clears the conflict flag', () => {
    const { rows } = resolveConflict({}, { caseFields: { hasConflict: true } });

    expect(rows.cases[0].hasConflict).toBe(false);
  });

  it('keeps the revision when the current text is chosen', () => {
    const { rows } = resolveConflict({ body: 'Current text' });

    expect(rows.reports).toEqual([draft, { ...conflictDraft, draftState: 'superseded' }]);
  });

  it('conflicts again when the current draft has changed meanwhile', () => {
    expect(listDrafts(resolveConflict({ baseRevision: randomUUID() }).rows)).toEqual([
      ['current', 'Current text'],
      ['superseded', 'Other text'],
      ['conflict', 'New text'],
    ]);
  });

  it('starts the next version when the conflict is with a final report', () => {
    const finalReport = buildFinalReport({ id: draft.id, revision: draft.revision });

    const { rows } = resolveConflict({}, { reports: [finalReport, conflictDraft] });

    expect(rows.reports).toMatchObject([
      finalReport,
      { draftState: 'superseded' },
      { draftState: 'current', version: 2 },
    ]);
  });

  it('keeps the text of a member who has lost the case, and settles nothing', () => {
    expect(listDrafts(resolveConflict({}, AFTER_REMOVAL).rows)).toEqual([
      ['current', 'Current text'],
      ['conflict', 'Other text'],
      ['conflict', 'New text'],
    ]);
  });

  it('adds no draft when a member who has lost the case chose an existing text', () => {
    const { rows } = resolveConflict({ body: 'Other text' }, AFTER_REMOVAL);

    expect(rows.reports).toEqual([draft, conflictDraft]);
  });

  it('does not overwrite the late text of a member who has lost the case', () => {
    const { rows } = resolveConflict({ baseRevision: conflictDraft.revision }, AFTER_REMOVAL);

    expect(listDrafts(rows)).toContainEqual(['conflict', 'Other text']);
  });

  it('clears a conflict that arrived after the case was archived', () => {
    const caseFields = { status: 'archived', archivedAt: CREATED_AT, hasConflict: true };

    const { rows } = resolveConflict({ body: 'Current text' }, { caseFields });

    expect(rows.cases[0].hasConflict).toBe(false);
  });

  describe('long after the case was archived', () => {
    const caseFields = {
      status: 'archived',
      archivedAt: '2025-01-01T09:00:00.000Z',
      hasConflict: true,
    };

    it('clears the conflict when the latest text is kept', () => {
      const { rows } = resolveConflict({ body: 'Current text' }, { caseFields });

      expect(rows.cases[0].hasConflict).toBe(false);
    });

    it('rejects any other text', () => {
      expect(resolveConflict({ body: 'Other text' }, { caseFields }).code).toBe('case_archived');
    });
  });
});

describe('report.discard', () => {
  function discardReport(report, baseRevision = report.revision) {
    const mutation = buildMutation('report.discard', { id: report.id, caseId, baseRevision });
    return applyTestMutation(mutation, { reports: [report] });
  }

  it('keeps the text as a superseded draft', () => {
    expect(listDrafts(discardReport(draft).rows)).toEqual([['superseded', 'Current text']]);
  });

  it('is audited', () => {
    expect(discardReport(draft).auditEntries).toMatchObject([{ action: 'report.discarded' }]);
  });

  it('leaves a draft that has changed since baseRevision', () => {
    expect(discardReport(draft, randomUUID()).rows.reports).toEqual([draft]);
  });

  it('leaves a final report', () => {
    const finalReport = buildFinalReport();

    expect(discardReport(finalReport).rows.reports).toEqual([finalReport]);
  });
});
