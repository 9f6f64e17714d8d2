import type { Case } from '@jurat/domain/model/case';
import type { Member } from '@jurat/domain/model/firm';
import { mergeRowSets, type RowSet } from '@jurat/domain/model/rowSet';
import { applyMutation } from '@jurat/domain/mutations/applyMutation';
import { mutationSchema } from '@jurat/domain/mutations/schemas';
import { buildCase, buildMember, buildRowSet } from './rowBuilders';

export const OCCURRED_AT = '2026-03-12T10:00:00.000Z';
export const RECEIVED_AT = '2026-03-12T15:00:00.000Z';

/** The creator of the default case and the author of the default rows. */
export const OFFICER = buildMember();
export const OTHER_OFFICER = buildMember({ id: '00000000-0000-4000-8000-00000000a002' });
export const CLERK = buildMember({ id: '00000000-0000-4000-8000-00000000a003', role: 'clerk' });
export const ADMIN = buildMember({ id: '00000000-0000-4000-8000-00000000a004', role: 'admin' });
export const INACTIVE_OFFICER = buildMember({
  id: '00000000-0000-4000-8000-00000000a005',
  active: false,
});
export const MEMBERS = [OFFICER, OTHER_OFFICER, CLERK, ADMIN, INACTIVE_OFFICER];

/** The state in which `OFFICER` has just lost the case to `OTHER_OFFICER`. */
export const AFTER_REMOVAL = {
  caseFields: { createdBy: CLERK.id, assigneeId: OTHER_OFFICER.id, status: 'assigned' },
  removedAt: OCCURRED_AT,
} as const;

interface InitialState extends Partial<RowSet> {
  /** Overrides for the default case, which is used unless `cases` is given. */
  caseFields?: Partial<Case>;
  actor?: Member;
  removedAt?: string | null;
  occurredAt?: string;
}

/** Validates and applies `input`. Returns the result, with all of the case's `rows` after it. */
export function applyTestMutation(input: object, initialState: InitialState = {}) {
  const {
    caseFields,
    actor = OFFICER,
    removedAt = null,
    occurredAt = OCCURRED_AT,
    ...tables
  } = initialState;
  const rows = buildRowSet({ cases: [buildCase(caseFields)], ...tables });
  const result = applyMutation(
    { rows, actor, members: MEMBERS, removedAt, receivedAt: RECEIVED_AT },
    mutationSchema.parse({ ...input, occurredAt }),
  );
  const changes = result.outcome === 'rejected' ? {} : result.changes;
  return { ...result, rows: mergeRowSets([rows, changes]) };
}
