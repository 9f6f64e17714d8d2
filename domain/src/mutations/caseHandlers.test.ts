import {
  applyTestMutation,
  CLERK,
  INACTIVE_OFFICER,
  OCCURRED_AT,
  OFFICER,
  OTHER_OFFICER,
  RECEIVED_AT,
} from '../../../test/helpers/applyTestMutation';
import {
  buildCaseCreate,
  buildMutation,
  SAMPLE_CASE_FIELDS,
} from '../../../test/helpers/mutationBuilders';
import { buildCase, CASE_ID, CREATED_AT } from '../../../test/helpers/rowBuilders';
import { NO_CHANGE } from './handlerResult';

function applyCaseMutation(type, fields, initialState) {
  return applyTestMutation(buildMutation(type, { id: CASE_ID, ...fields }), initialState);
}

describe('case.create', () => {
  const createCase = (fields, initialState) =>
    applyTestMutation(buildCaseCreate(fields), { cases: [], ...initialState });

  it('creates a new case with no reference', () => {
    const { rows } = createCase();

    expect(rows.cases).toMatchObject([{ status: 'new', reference: null, createdBy: OFFICER.id }]);
  });

  it('starts as assigned when it has an assignee', () => {
    const { rows } = createCase({ assigneeId: OFFICER.id }, { actor: CLERK });

    expect(rows.cases).toMatchObject([{ status: 'assigned', assignedBy: CLERK.id }]);
  });

  it.each([
    ['the assignee is inactive', CLERK, INACTIVE_OFFICER],
    ['an officer names a colleague', OFFICER, OTHER_OFFICER],
  ])('creates the case unassigned when %s', (_description, actor, assignee) => {
    const { rows } = createCase({ assigneeId: assignee.id }, { actor });

    expect(rows.cases).toMatchObject([{ status: 'new', assigneeId: null }]);
  });

  it('caps createdAt at the time of receipt', () => {
    const { rows } = createCase({}, { occurredAt: '2031-01-01T00:00:00Z' });

    expect(rows.cases[0].createdAt).toBe(RECEIVED_AT);
  });

  it('accepts a due date that is today for the creator and yesterday in UTC', () => {
    const result = createCase(
      { dueDate: '2026-03-11' },
      { occurredAt: '2026-03-11T22:00:00-08:00' },
    );

    expect(result.outcome).toBe('applied');
  });

  it('rejects a due date that is yesterday for the creator and today in UTC', () => {
    const result = createCase(
      { dueDate: '2026-03-11' },
      { occurredAt: '2026-03-12T06:00:00+11:00' },
    );

    expect(result.code).toBe('due_date_before_creation');
  });
});

describe('case.update', () => {
  const updateCase = (fields, initialState) =>
    applyCaseMutation('case.update', fields, initialState);

  it('changes only the fields that it carries', () => {
    const { rows } = updateCase({ title: 'Flood' });

    expect(rows.cases).toEqual([buildCase({ title: 'Flood', updatedAt: RECEIVED_AT })]);
  });

  it('audits the previous value', () => {
    const { auditEntries } = updateCase({ title: 'Flood' }, { caseFields: { title: 'Leak' } });

    expect(auditEntries).toEqual([
      {
        action: 'case.updated',
        changes: [{ field: 'title', previousValue: 'Leak', value: 'Flood' }],
      },
    ]);
  });

  it('does nothing when no value differs', () => {
    expect(updateCase(SAMPLE_CASE_FIELDS).changes).toEqual({});
  });

  it('accepts a past due date that is not before the creation date', () => {
    expect(updateCase({ dueDate: '2026-03-10' }).outcome).toBe('applied');
  });

  it('rejects a due date before the creation date', () => {
    expect(updateCase({ dueDate: '2026-03-09' }).code).toBe('due_date_before_creation');
  });

  it('moves a new case to assigned when an officer takes it on', () => {
    const { rows } = updateCase({ assigneeId: OFFICER.id });

    expect(rows.cases).toMatchObject([{ assigneeId: OFFICER.id, status: 'assigned' }]);
  });

  it('keeps a later status on reassignment', () => {
    const initialState = { actor: CLERK, caseFields: { status: 'drafting' } };

    const { rows } = updateCase({ assigneeId: OFFICER.id }, initialState);

    expect(rows.cases).toMatchObject([{ assigneeId: OFFICER.id, status: 'drafting' }]);
  });

  it('rejects an officer who assigns a colleague', () => {
    expect(updateCase({ assigneeId: OTHER_OFFICER.id }).code).toBe('role_forbidden');
  });

  it('rejects an inactive assignee', () => {
    const result = updateCase({ assigneeId: INACTIVE_OFFICER.id }, { actor: CLERK });

    expect(result.code).toBe('invalid_assignee');
  });
});

describe('case.transition', () => {
  function transitionCase(fields, caseFields = { status: fields.fromStatus }, actor = CLERK) {
    return applyCaseMutation('case.transition', fields, { actor, caseFields });
  }
  const CLOSE = { fromStatus: 'review', toStatus: 'closed' };
  const ARCHIVE = { fromStatus: 'closed', toStatus: 'archived' };

  it('sets closedAt to the time on the phone', () => {
    expect(transitionCase(CLOSE).rows.cases[0].closedAt).toBe(OCCURRED_AT);
  });

  it('keeps closedAt on archiving', () => {
    const { rows } = transitionCase(ARCHIVE, { status: 'closed', closedAt: CREATED_AT });

    expect(rows.cases).toMatchObject([{ closedAt: CREATED_AT, archivedAt: RECEIVED_AT }]);
  });

  it.each([
    [{ status: 'closed' }, CLOSE],
    [{ status: 'archived', archivedAt: CREATED_AT }, ARCHIVE],
  ])('does nothing when the case is already at %j', (caseFields, fields) => {
    expect(transitionCase(fields, caseFields)).toMatchObject(NO_CHANGE);
  });

  it('rejects a case that is at neither status', () => {
    expect(transitionCase(CLOSE, { status: 'drafting' }).code).toBe('stale_status');
  });

  it('rejects a transition that skips a status', () => {
    expect(transitionCase({ fromStatus: 'new', toStatus: 'review' }).code).toBe(
      'invalid_transition',
    );
  });

  it('rejects an officer who closes a case', () => {
    expect(transitionCase(CLOSE, { status: 'review' }, OFFICER).code).toBe('role_forbidden');
  });

  it('stores the comment of a return from review', () => {
    const { rows } = transitionCase({
      fromStatus: 'review',
      toStatus: 'drafting',
      comment: 'Date?',
    });

    expect(rows.cases).toMatchObject([{ reviewComment: 'Date?', reviewCommentBy: CLERK.id }]);
  });

  it('clears the review comment at the next transition', () => {
    const caseFields = { status: 'drafting', reviewComment: 'Date?', reviewCommentBy: CLERK.id };

    const { rows } = transitionCase({ fromStatus: 'drafting', toStatus: 'review' }, caseFields);

    expect(rows.cases).toMatchObject([{ reviewComment: null, reviewCommentBy: null }]);
  });
});

it('stores a planned visit in UTC', () => {
  const { rows } = applyCaseMutation('case.planVisit', {
    plannedVisitAt: '2026-04-01T09:30:00+02:00',
  });

  expect(rows.cases[0].plannedVisitAt).toBe('2026-04-01T07:30:00.000Z');
});

describe('withdrawal', () => {
  const WITHDRAWN_FIELDS = { withdrawnAt: OCCURRED_AT, withdrawalReason: 'Duplicate' };

  it('keeps the status of a withdrawn case', () => {
    const { rows } = applyCaseMutation('case.withdraw', { reason: 'Duplicate' }, { actor: CLERK });

    expect(rows.cases).toMatchObject([{ ...WITHDRAWN_FIELDS, status: 'new' }]);
  });

  it('clears the withdrawal on reinstatement', () => {
    const initialState = { actor: CLERK, caseFields: WITHDRAWN_FIELDS };

    const { rows } = applyCaseMutation('case.reinstate', {}, initialState);

    expect(rows.cases).toMatchObject([{ withdrawnAt: null, withdrawalReason: null }]);
  });

  it('does nothing when reinstating a case that is not withdrawn', () => {
    expect(applyCaseMutation('case.reinstate', {}, { actor: CLERK })).toMatchObject(NO_CHANGE);
  });

  it.each(['case.withdraw', 'case.reinstate'])('rejects %s from an officer', type => {
    expect(applyCaseMutation(type, { reason: 'Duplicate' }).code).toBe('role_forbidden');
  });
});
