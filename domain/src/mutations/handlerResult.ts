import type { ErrorCode } from '../errors';
import type { AuditEntry } from '../model/audit';
import type { RowSet } from '../model/rowSet';

export interface AcceptedResult {
  outcome: 'applied' | 'conflict';
  /** The rows that the mutation created or changed. */
  changes: Partial<RowSet>;
  auditEntries: AuditEntry[];
}

export interface RejectedResult {
  outcome: 'rejected';
  code: ErrorCode;
}

export type HandlerResult = AcceptedResult | RejectedResult;

export const NO_CHANGE: AcceptedResult = { outcome: 'applied', changes: {}, auditEntries: [] };

export function acceptMutation(
  changes: Partial<RowSet>,
  ...auditEntries: AuditEntry[]
): AcceptedResult {
  return { outcome: 'applied', changes, auditEntries };
}

export function rejectMutation(code: ErrorCode): RejectedResult {
  return { outcome: 'rejected', code };
}
