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
export type WriteAccess = 'full' | 'evidence_only' | 'none';

interface WriteAccessInput {
  actor: Pick<Member, 'id' | 'role'>;
  caseRow: Pick<Case, 'assigneeId' | 'createdBy' | 'archivedAt'>;
  /** When `actor` last lost sight of the case; `null` if they never did. */
  removedAt: string | null;
  receivedAt: string;
}

export function getWriteAccess(input: WriteAccessInput): WriteAccess {
  const { actor, caseRow, removedAt, receivedAt } = input;
  const isVisible = canViewCase(actor, caseRow);
  if (isVisible && caseRow.archivedAt === null) {
    return 'full';
  }
  const accessEndedAt = isVisible ? caseRow.archivedAt : removedAt;
  if (accessEndedAt && Date.parse(receivedAt) - Date.parse(accessEndedAt) <= GRACE_PERIOD_MS) {
    return 'evidence_only';
  }
  return 'none';
}
