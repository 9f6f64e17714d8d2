import { z } from 'zod';
import type { ErrorCode, ErrorDetail } from '../errors';
import type { Firm, Member } from '../model/firm';
import type { Report } from '../model/report';
import type { RowSet } from '../model/rowSet';

export const MAX_PUSH_MUTATION_COUNT = 500;
export const MAX_PUSH_BYTES = 2 * 1024 * 1024;
export const MAX_PULL_ROW_COUNT = 5_000;
export const MAX_PULL_BYTES = 4 * 1024 * 1024;

/** Checks only the envelope. Each mutation is validated alone, so that none fails the batch. */
export const pushRequestSchema = z.object({
  mutations: z.array(z.unknown()).max(MAX_PUSH_MUTATION_COUNT),
});

/** The query parameter `maxBytes`, with which a phone on a slow connection asks for smaller pages. */
export const pullMaxBytesSchema = z.coerce
  .number()
  .int()
  .min(1)
  .max(MAX_PULL_BYTES)
  .default(MAX_PULL_BYTES);

export type MutationOutcome = 'applied' | 'conflict' | 'rejected';

export interface MutationResult {
  id: string;
  outcome: MutationOutcome;
  /** When the server first accepted the mutation; not set when `outcome` is `rejected`. */
  receivedAt?: string;
  /** Set when `outcome` is `rejected`. */
  error?: ErrorDetail;
  /** Both versions, when `outcome` is `conflict` and the sender can still see the case. */
  reports?: Report[];
}

interface SyncResponse {
  /**
   * The request's cursor is from before a restore of the database. The phone must push its accepted
   * mutations again, then pull from zero. A push that gets this answer has not been applied.
   */
  resendRequired?: boolean;
}

export interface PushResponse extends SyncResponse {
  results: MutationResult[];
}

export interface PullResponse extends SyncResponse {
  changes: RowSet & { firms: Firm[]; members: Member[] };
  removedCaseIds: string[];
  cursor: string;
  hasMore: boolean;
  /** The request's cursor is obsolete, and this is the first page of a pull from zero. */
  resetRequired: boolean;
}

/**
 * Whether a rejection only means that a row the mutation refers to has not arrived. The server
 * stores no outcome for it, so the phone keeps it queued and sends it again under the same id.
 */
export function isMissingDependency(code: ErrorCode | undefined): boolean {
  return code === 'case_not_found' || code === 'item_not_found' || code === 'restore_incomplete';
}
