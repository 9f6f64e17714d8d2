import type { ErrorCode } from '@jurat/domain/errors';
import { getMutationCaseId, type Mutation } from '@jurat/domain/mutations/schemas';
import type { SqlExecutor, SqlValue } from '../platform/sqlite';

/**
 * - `pending`: never sent, so it can still be edited.
 * - `sent`: may have reached the server, and is sent again until a result arrives.
 * - `rejected`: waits for the user to retry or discard it.
 * - `acknowledged`: applied by the server; no completed pull holds its effects yet.
 * - `confirmed`: pulled. It is kept in case the server is restored from a backup.
 */
type OutboxState = 'pending' | 'sent' | 'rejected' | 'acknowledged' | 'confirmed';

export interface OutboxStateChange {
  sequence: number;
  state: OutboxState;
  /** The server's time of acceptance. */
  receivedAt?: string;
  errorCode?: ErrorCode;
  errorMessage?: string;
  /** Omitting it keeps the stored value. */
  waitingSinceMs?: number;
}

export interface OutboxEntry {
  /** Orders the entries as the user made them. */
  sequence: number;
  caseId: string;
  state: OutboxState;
  errorCode: ErrorCode | null;
  errorMessage: string | null;
  /** When the server first answered that the mutation's case or item has not arrived. */
  waitingSinceMs: number | null;
  sizeBytes: number;
  mutation: Mutation;
}

const IS_QUEUED_SQL = "state IN ('pending', 'sent', 'rejected')";
const IS_UNCONFIRMED_SQL = "state IN ('pending', 'sent', 'rejected', 'acknowledged')";
const IS_SENDABLE_SQL = "state IN ('pending', 'sent') AND sequence > ?";

async function selectEntries(
  database: SqlExecutor,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<OutboxEntry[]> {
  const rows = await database.execute<Omit<OutboxEntry, 'mutation'> & { mutation: string }>(
    `SELECT sequence, case_id AS caseId, state, error_code AS errorCode,
            error_message AS errorMessage, waiting_since_ms AS waitingSinceMs,
            octet_length(mutation_json) AS sizeBytes, mutation_json AS mutation
     FROM outbox ${clauses}`,
    parameters,
  );
  return rows.map(row => ({ ...row, mutation: JSON.parse(row.mutation) }));
}

export function listSendableEntries(
  database: SqlExecutor,
  afterSequence: number,
  limit: number,
): Promise<OutboxEntry[]> {
  // The subquery sorts index entries, where a plain ORDER BY would sort every queued mutation.
  return selectEntries(
    database,
    `WHERE sequence IN (
       SELECT sequence FROM outbox WHERE ${IS_SENDABLE_SQL} ORDER BY sequence LIMIT ?
     )
     ORDER BY sequence`,
    [afterSequence, limit],
  );
}

export async function hasSendableEntries(
  database: SqlExecutor,
  afterSequence: number,
): Promise<boolean> {
  const rows = await database.execute(`SELECT 1 FROM outbox WHERE ${IS_SENDABLE_SQL} LIMIT 1`, [
    afterSequence,
  ]);
  return rows.length > 0;
}

export function listRejectedEntries(database: SqlExecutor): Promise<OutboxEntry[]> {
  return selectEntries(database, "WHERE state = 'rejected' ORDER BY sequence");
}

/** Returns the entries that the server has not accepted. */
export function listQueuedEntries(database: SqlExecutor): Promise<OutboxEntry[]> {
  return selectEntries(database, `WHERE ${IS_QUEUED_SQL} ORDER BY sequence`);
}

/** Returns the entries whose effects the pulled rows lack. A requeued one keeps `confirmed_at`. */
export function listUnconfirmedEntries(
  database: SqlExecutor,
  caseIds: string[],
): Promise<OutboxEntry[]> {
  return selectEntries(
    database,
    `WHERE ${IS_UNCONFIRMED_SQL} AND confirmed_at IS NULL
       AND case_id IN (SELECT value FROM json_each(?))
     ORDER BY sequence`,
    [JSON.stringify(caseIds)],
  );
}

export async function listUnconfirmedCaseIds(database: SqlExecutor): Promise<string[]> {
  const rows = await database.execute<{ caseId: string }>(
    `SELECT DISTINCT case_id AS caseId FROM outbox WHERE ${IS_UNCONFIRMED_SQL}`,
  );
  return rows.map(row => row.caseId);
}

export async function hasAcknowledgedEntries(database: SqlExecutor): Promise<boolean> {
  const rows = await database.execute("SELECT 1 FROM outbox WHERE state = 'acknowledged' LIMIT 1");
  return rows.length > 0;
}

export async function hasEntryForTarget(database: SqlExecutor, targetId: string): Promise<boolean> {
  const rows = await database.execute('SELECT 1 FROM outbox WHERE target_id = ? LIMIT 1', [
    targetId,
  ]);
  return rows.length > 0;
}

export async function insertOutboxEntry(database: SqlExecutor, mutation: Mutation): Promise<void> {
  await database.execute(
    `INSERT INTO outbox (case_id, target_id, type, state, mutation_json)
     VALUES (?, ?, ?, 'pending', ?)`,
    [getMutationCaseId(mutation), mutation.payload.id, mutation.type, JSON.stringify(mutation)],
  );
}

/** Puts `mutation` at the entry's position in the queue, as never sent. */
export async function replaceOutboxEntry(
  database: SqlExecutor,
  sequence: number,
  mutation: Mutation,
): Promise<void> {
  await database.execute(
    `UPDATE outbox
     SET mutation_json = ?, state = 'pending', error_code = NULL, error_message = NULL
     WHERE sequence = ?`,
    [JSON.stringify(mutation), sequence],
  );
}

export async function markEntriesSent(database: SqlExecutor, sequences: number[]): Promise<void> {
  await database.execute(
    `UPDATE outbox SET state = 'sent', error_code = NULL, error_message = NULL
     WHERE sequence IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(sequences)],
  );
}

export async function updateOutboxStates(
  database: SqlExecutor,
  changes: OutboxStateChange[],
): Promise<void> {
  await database.execute(
    `UPDATE outbox
     SET state = value ->> 'state', error_code = value ->> 'errorCode',
         error_message = value ->> 'errorMessage', received_at = value ->> 'receivedAt',
         waiting_since_ms = coalesce(value ->> 'waitingSinceMs', waiting_since_ms)
     FROM json_each(?)
     WHERE sequence = value ->> 'sequence'`,
    [JSON.stringify(changes)],
  );
}

export async function confirmAcknowledgedEntries(
  database: SqlExecutor,
  confirmedAt: string,
): Promise<void> {
  await database.execute(
    "UPDATE outbox SET state = 'confirmed', confirmed_at = ? WHERE state = 'acknowledged'",
    [confirmedAt],
  );
}

/** Queues every accepted mutation again, with what the server answered the first time. */
export async function requeueAcceptedEntries(database: SqlExecutor): Promise<void> {
  await database.execute(
    `UPDATE outbox
     SET state = 'sent', waiting_since_ms = NULL,
         mutation_json = json_set(mutation_json, '$.resend', json_object(
           'firstReceivedAt', received_at,
           'reference', coalesce(
             (SELECT reference FROM cases WHERE id = target_id),
             mutation_json ->> '$.resend.reference'
           )
         ))
     WHERE state IN ('acknowledged', 'confirmed')`,
  );
}

/** After a pull from a restored server, the rows lack the effects of what is still queued. */
export async function unconfirmQueuedEntries(database: SqlExecutor): Promise<void> {
  await database.execute(
    `UPDATE outbox SET confirmed_at = NULL WHERE ${IS_QUEUED_SQL} AND confirmed_at IS NOT NULL`,
  );
}

export async function replaceQueuedAssignee(
  database: SqlExecutor,
  formerAssigneeId: string,
  newAssigneeId: string,
): Promise<void> {
  await database.execute(
    `UPDATE outbox SET mutation_json = json_set(mutation_json, '$.payload.assigneeId', ?)
     WHERE mutation_json ->> '$.payload.assigneeId' = ?`,
    [newAssigneeId, formerAssigneeId],
  );
}

export async function deleteEntriesConfirmedBefore(
  database: SqlExecutor,
  timestamp: string,
): Promise<void> {
  await database.execute("DELETE FROM outbox WHERE state = 'confirmed' AND confirmed_at < ?", [
    timestamp,
  ]);
}

export async function deleteOutboxEntries(
  database: SqlExecutor,
  sequences: number[],
): Promise<void> {
  await database.execute('DELETE FROM outbox WHERE sequence IN (SELECT value FROM json_each(?))', [
    JSON.stringify(sequences),
  ]);
}
