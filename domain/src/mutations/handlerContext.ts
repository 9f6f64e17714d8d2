import type { Case } from '../model/case';
import type { Member } from '../model/firm';
import type { RowSet } from '../model/rowSet';

/** What the caller of `applyMutation` knows. */
export interface MutationContext {
  /** The current rows of the case that the mutation names; empty if it does not exist. */
  rows: RowSet;
  actor: Member;
  members: Member[];
  /** When `actor` last lost sight of the case; `null` if they never did. */
  removedAt: string | null;
  receivedAt: string;
  /** Access that ended at or after this time counts as current. Set only for a resent mutation. */
  accessTime?: string;
}

/** What the handler of a mutation on an existing case receives. */
export interface HandlerContext extends MutationContext {
  caseRow: Case;
  mutationId: string;
  /** The mutation's `occurredAt` in UTC, capped at `receivedAt`. */
  effectiveAt: string;
  hasAccessEnded: boolean;
}
