import { CatalogueError, type ErrorCode } from '@jurat/domain/errors';
import { createEmptyRowSet, mergeRowSets, type RowSet } from '@jurat/domain/model/rowSet';
import { applyMutation } from '@jurat/domain/mutations/applyMutation';
import {
  getMutationCaseId,
  mutationSchema,
  type Mutation,
  type MutationType,
  type PayloadInput,
} from '@jurat/domain/mutations/schemas';
import { describeValidationError } from '@jurat/domain/validation/messages';
import { formatRFC3339 } from 'date-fns/formatRFC3339';
import {
  insertOutboxEntry,
  listUnconfirmedEntries,
  replaceOutboxEntry,
} from '../../database/outbox';
import { listReports } from '../../database/reports';
import { loadRowSet } from '../../database/rowSets';
import { saveLocalChanges } from '../../database/serverCopies';
import type { SqlExecutor } from '../../platform/sqlite';
import { loadTeam, type LocalStore } from '../localStore';
import { rebuildCases } from './rebuildCases';

const ACCESS_ENDED_CODES: ErrorCode[] = ['case_not_found', 'case_forbidden', 'case_archived'];

interface QueuedMutation {
  /** For a report mutation, this is the report's new revision. */
  mutationId: string;
  /** The rows written to the store; none if the member has just lost the case. */
  changes: RowSet;
}

/** Rejects with a `CatalogueError` if the payload is invalid or the domain's rules refuse it. */
type QueueMutation = <Type extends MutationType>(
  type: Type,
  payload: PayloadInput<Type>,
) => Promise<QueuedMutation>;

export interface MutationWriter {
  /** Writes the mutation's rows and its outbox entry in one transaction. */
  commitMutation: QueueMutation;
  /** Commits several mutations, and any related SQL, in one transaction. */
  commitMutations<Result>(
    callback: (queueMutation: QueueMutation, transaction: SqlExecutor) => Promise<Result>,
    options?: { requestsSync: boolean },
  ): Promise<Result>;
}

interface MutationWriterOptions {
  store: LocalStore;
  createUuid(): string;
  requestSync(): void;
}

/** Returns the current time in ISO 8601, with the phone's UTC offset. */
export function getLocalTimestamp(): string {
  return formatRFC3339(new Date(), { fractionDigits: 3 });
}

async function applyLocally(
  transaction: SqlExecutor,
  memberId: string,
  mutation: Mutation,
): Promise<RowSet> {
  const caseId = getMutationCaseId(mutation);
  const team = await loadTeam(transaction, memberId);
  const rows = await loadRowSet(transaction, [caseId]);
  const receivedAt = new Date(mutation.occurredAt).toISOString();
  const result = applyMutation({ ...team, rows, removedAt: null, receivedAt }, mutation);
  if (result.outcome !== 'rejected') {
    const changes = mergeRowSets([result.changes]);
    await saveLocalChanges(transaction, rows, changes);
    return changes;
  }
  // Access can end while the camera or an editor is open. The server still accepts that work.
  const isLateWork = ACCESS_ENDED_CODES.includes(result.code) && !mutation.type.startsWith('case.');
  if (!isLateWork) {
    throw new CatalogueError(result.code === 'case_not_found' ? 'case_forbidden' : result.code);
  }
  return createEmptyRowSet();
}

/** Returns the outbox entry, with its new content, if `mutation` extends a save never sent. */
async function coalesceSave(transaction: SqlExecutor, mutation: Mutation) {
  if (mutation.type !== 'report.save') {
    return null;
  }
  const entries = await listUnconfirmedEntries(transaction, [mutation.payload.caseId]);
  const lastEntry = entries.filter(entry => entry.mutation.type.startsWith('report.')).at(-1);
  if (lastEntry?.state !== 'pending') {
    return null;
  }
  const lastSave = lastEntry.mutation;
  if (lastSave.type !== 'report.save' || lastSave.id !== mutation.payload.baseRevision) {
    return null;
  }
  const payload = {
    ...mutation.payload,
    id: lastSave.payload.id,
    baseRevision: lastSave.payload.baseRevision,
    aiAssisted: lastSave.payload.aiAssisted || mutation.payload.aiAssisted,
  };
  return { sequence: lastEntry.sequence, mutation: { ...mutation, id: lastSave.id, payload } };
}

async function replaceSave(
  transaction: SqlExecutor,
  memberId: string,
  { sequence, mutation }: { sequence: number; mutation: Mutation },
): Promise<QueuedMutation> {
  const caseIds = [getMutationCaseId(mutation)];
  await replaceOutboxEntry(transaction, sequence, mutation);
  await rebuildCases(transaction, memberId, caseIds);
  const caseReports = await listReports(transaction, caseIds);
  const reports = caseReports.filter(report => report.revision === mutation.id);
  return { mutationId: mutation.id, changes: mergeRowSets([{ reports }]) };
}

export function createMutationWriter({
  store,
  createUuid,
  requestSync,
}: MutationWriterOptions): MutationWriter {
  async function queueMutation(
    transaction: SqlExecutor,
    type: MutationType,
    payload: unknown,
  ): Promise<QueuedMutation> {
    const parsed = mutationSchema.safeParse({
      id: createUuid(),
      type,
      occurredAt: getLocalTimestamp(),
      payload,
    });
    if (!parsed.success) {
      throw new CatalogueError('invalid_request', describeValidationError(parsed.error));
    }
    const coalesced = await coalesceSave(transaction, parsed.data);
    if (coalesced) {
      return replaceSave(transaction, store.memberId, coalesced);
    }
    const changes = await applyLocally(transaction, store.memberId, parsed.data);
    await insertOutboxEntry(transaction, parsed.data);
    return { mutationId: parsed.data.id, changes };
  }

  const writer: MutationWriter = {
    commitMutation: (type, payload) => writer.commitMutations(queue => queue(type, payload)),
    async commitMutations(callback, { requestsSync } = { requestsSync: true }) {
      const result = await store.runWrite(transaction =>
        callback((type, payload) => queueMutation(transaction, type, payload), transaction),
      );
      if (requestsSync) {
        requestSync();
      }
      return result;
    },
  };
  return writer;
}
