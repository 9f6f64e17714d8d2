import { computeSha256 } from '../../../test/helpers/apiClient';
import {
  ADMIN,
  CLERK,
  MEMBERS,
  OFFICER,
  OTHER_OFFICER,
  RECEIVED_AT,
} from '../../../test/helpers/applyTestMutation';
import {
  buildCaseCreate,
  buildMutation,
  buildNoteCreate,
  buildReportFinalise,
  buildReportSave,
} from '../../../test/helpers/mutationBuilders';
import {
  buildCase,
  buildFirm,
  buildNote,
  buildRowSet,
  CASE_ID,
} from '../../../test/helpers/rowBuilders';
import { processPush } from './processPush';
import { parsePushBatch } from './pushBatch';
import { NO_RESTORE } from './pushState';

const caseId = CASE_ID;

function processMutations(mutations, overrides) {
  const state = {
    ...NO_RESTORE,
    firm: buildFirm(),
    actor: ADMIN,
    members: MEMBERS,
    receivedAt: RECEIVED_AT,
    rows: buildRowSet({ cases: [buildCase()] }),
    removedAtByCaseId: new Map(),
    caseIdsByRowId: new Map(),
    storedResults: [],
    lastReferenceNumber: 0,
    computeSha256,
    ...overrides,
  };
  return processPush(state, parsePushBatch(mutations));
}

describe('references', () => {
  const listReferences = ({ writes }) => writes.changedRows.cases.map(row => row.reference);

  it('uses no number for a rejected case', () => {
    const rejectedCreate = buildCaseCreate({ dueDate: '2020-01-01' });

    const result = processMutations([buildCaseCreate(), rejectedCreate, buildCaseCreate()]);

    expect(listReferences(result)).toEqual(['2026-0001', '2026-0002']);
  });

  it('grows past 9999', () => {
    const result = processMutations([buildCaseCreate()], { lastReferenceNumber: 9999 });

    expect(listReferences(result)).toEqual(['2026-10000']);
  });

  it("takes the year of receipt in the firm's time zone", () => {
    const result = processMutations([buildCaseCreate()], {
      firm: buildFirm({ timeZone: 'Pacific/Noumea' }),
      receivedAt: '2026-12-31T14:00:00.000Z',
    });

    expect(listReferences(result)).toEqual(['2027-0001']);
  });
});

describe('idempotency', () => {
  const mutation = buildNoteCreate({ caseId });

  it('writes nothing for a mutation that has a stored result', () => {
    const storedResults = [{ id: mutation.id, outcome: 'applied' }];

    expect(processMutations([mutation], { storedResults })).toMatchObject({
      results: storedResults,
      writes: { changedRows: buildRowSet(), auditEvents: [], resultsToStore: [] },
    });
  });

  it('stores one result for a mutation that a batch holds twice', () => {
    const { writes } = processMutations([mutation, mutation]);

    expect(writes.resultsToStore).toMatchObject([{ id: mutation.id, outcome: 'applied' }]);
  });

  it('stores a rejection', () => {
    const { writes } = processMutations([mutation], { actor: OTHER_OFFICER });

    expect(writes.resultsToStore).toMatchObject([{ error: { code: 'case_forbidden' } }]);
  });

  it('stores no result while the case is missing', () => {
    expect(processMutations([mutation], { rows: buildRowSet() }).writes.resultsToStore).toEqual([]);
  });
});

it('rejects a row whose id belongs to another case', () => {
  const mutation = buildNoteCreate({ caseId });
  const caseIdsByRowId = new Map([[mutation.payload.id, 'another-case']]);

  const { results } = processMutations([mutation], { caseIdsByRowId });

  expect(results[0].error.code).toBe('duplicate_id');
});

describe('reassignment', () => {
  const note = buildNote();

  function reassignCase(caseFields) {
    const cases = [buildCase({ status: 'assigned', assigneeId: OFFICER.id, ...caseFields })];
    const mutation = buildMutation('case.update', { id: caseId, assigneeId: OTHER_OFFICER.id });
    return processMutations([mutation], { rows: buildRowSet({ cases, notes: [note] }) }).writes;
  }

  it("marks the case's children as changed", () => {
    expect(reassignCase().changedRows.notes).toEqual([note]);
  });

  it('records a removal for the previous assignee', () => {
    expect(reassignCase({ createdBy: CLERK.id }).removals).toEqual([
      { caseId, memberId: OFFICER.id },
    ]);
  });

  it('records no removal for a previous assignee who created the case', () => {
    expect(reassignCase({ createdBy: OFFICER.id }).removals).toEqual([]);
  });
});

describe('finalisation', () => {
  const mutation = buildReportFinalise({ caseId });

  it("puts the snapshot's hash in the report and in the audit event", () => {
    const { writes } = processMutations([mutation]);

    const snapshotSha256 = computeSha256(writes.snapshots[0].snapshotJson);
    expect(writes.changedRows.reports).toMatchObject([{ snapshotSha256 }]);
    expect(writes.auditEvents).toMatchObject([{ entry: { snapshotSha256 } }]);
  });

  it('puts a reference from the same batch in the snapshot', () => {
    const mutations = [buildCaseCreate({ id: caseId }), mutation];

    const { writes } = processMutations(mutations, {
      rows: buildRowSet(),
      lastReferenceNumber: 41,
    });

    expect(JSON.parse(writes.snapshots[0].snapshotJson).reference).toBe('2026-0042');
  });

  it("puts the signer's locale in the snapshot, whatever the firm's is now", () => {
    const locale = { language: 'fr', timeZone: 'Pacific/Noumea' };

    const { writes } = processMutations([buildReportFinalise({ caseId, locale })]);

    expect(JSON.parse(writes.snapshots[0].snapshotJson).letterhead).toMatchObject(locale);
  });

  it('stores no snapshot when nothing becomes final', () => {
    expect(processMutations([buildReportSave({ caseId }), mutation]).writes.snapshots).toEqual([]);
  });
});
