import type { MutationResult } from '../api/sync';
import type { NewAuditEvent } from '../model/audit';
import type { Firm, Member } from '../model/firm';
import type { RowSet } from '../model/rowSet';

export interface FieldWrite {
  rowId: string;
  field: string;
  writtenAt: string;
}

/** What the server reads only when a push holds resent mutations. */
export interface RestoreState {
  restoredAt: string | null;
  /** The last write of each edited field of the rows in `PushBatch.rowIds`. */
  fieldWrites: FieldWrite[];
  /** The references claimed by resent cases that were issued and that no case has. */
  lostReferences: string[];
}

export const NO_RESTORE: RestoreState = { restoredAt: null, fieldWrites: [], lostReferences: [] };

/** What the server reads, under the firm's lock, to process one push. */
export interface PushState extends RestoreState {
  firm: Firm;
  actor: Member;
  members: Member[];
  receivedAt: string;
  /** At least the rows in the batch's `caseIds` and `rowIds`, and all of its `fullyReadCaseIds`. */
  rows: RowSet;
  /** By case id, when `actor` last lost sight of the case. */
  removedAtByCaseId: Map<string, string>;
  /** For each of `PushBatch.rowIds` that a row of the firm has, in any table, that row's case. */
  caseIdsByRowId: Map<string, string>;
  /** The results stored earlier for `actor` under any of `PushBatch.mutationIds`. */
  storedResults: MutationResult[];
  /** The highest reference number issued in `getReferenceYear(firm, receivedAt)`, or 0. */
  lastReferenceNumber: number;
  computeSha256(text: string): string;
}

export interface CaseRemoval {
  caseId: string;
  memberId: string;
}

export interface StoredSnapshot {
  reportId: string;
  /** The exact text that `snapshotSha256` covers. */
  snapshotJson: string;
  snapshotSha256: string;
}

/** What the server writes, in the same transaction. */
export interface PushWrites {
  /** Each row appears once and takes a new change sequence number. */
  changedRows: RowSet;
  auditEvents: NewAuditEvent[];
  /** Each pair of case and member appears once and takes a new change sequence number. */
  removals: CaseRemoval[];
  snapshots: StoredSnapshot[];
  fieldWrites: FieldWrite[];
  resultsToStore: MutationResult[];
  lastReferenceNumber: number;
}
