import { millisecondsInDay } from 'date-fns/constants';
import type { Case } from '../model/case';
import type { Member } from '../model/firm';
import { canViewCase } from './permissions';

const GRACE_PERIOD_MS = 30 * millisecondsInDay;

/**
 * - `full`: every mutation that the member's role allows.
 * - `evidence_only`: the member lost the case, or it was archived, within the grace period.
 *   What they captured offline in the meantime is still accepted.
 */
type WriteAccess = 'full' | 'evidence_only' | 'none';

interface WriteAccessInput {
  actor: Pick<Member, 'id' | 'role'>;
  caseRow: Pick<Case, 'assigneeId' | 'createdBy' | 'archivedAt'>;
  /** When `actor` last lost read access to the case; `null` if they never did. */
  removedAt: string | null;
  receivedAt: string;
  /** Access that ended at or after this time counts as current. Set only for a resent mutation. */
  accessTime?: string;
}

export function isInGracePeriod(startedAt: string, receivedAt: string): boolean {
  return Date.parse(receivedAt) - Date.parse(startedAt) <= GRACE_PERIOD_MS;
}

export function getWriteAccess(input: WriteAccessInput): WriteAccess {
  const { actor, caseRow, removedAt, receivedAt, accessTime } = input;
  const isVisible = canViewCase(actor, caseRow);
  if (isVisible && caseRow.archivedAt === null) {
    return 'full';
  }
  const accessEndedAt = isVisible ? caseRow.archivedAt : removedAt;
  if (accessTime && accessEndedAt && accessEndedAt >= accessTime) {
    return 'full';
  }
  // Losing read access to an archived case does not start a second grace period.
  if (caseRow.archivedAt !== null && !isInGracePeriod(caseRow.archivedAt, receivedAt)) {
    return 'none';
  }
  const wasRecentlyRemoved = removedAt !== null && isInGracePeriod(removedAt, receivedAt);
  return isVisible || wasRecentlyRemoved ? 'evidence_only' : 'none';
}
