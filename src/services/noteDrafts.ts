import type { Note } from '@jurat/domain/model/note';
import { deleteTextDraft, findTextDraft, upsertTextDraft } from '../database/textDrafts';
import type { SqlExecutor } from '../platform/sqlite';
import type { Session } from './session/session';

export type NoteDraft = Pick<Note, 'text' | 'siteObservation'>;

export function findNoteDraft(database: SqlExecutor, caseId: string): Promise<NoteDraft | null> {
  return findTextDraft(database, { caseId, kind: 'note' });
}

function deleteNoteDraft(database: SqlExecutor, caseId: string): Promise<void> {
  return deleteTextDraft(database, { caseId, kind: 'note' });
}

/** A blank draft is deleted, so that it does not count as unsynced work. */
export function writeNoteDraft(
  database: SqlExecutor,
  caseId: string,
  draft: NoteDraft,
): Promise<void> {
  return draft.text.trim()
    ? upsertTextDraft(database, { caseId, kind: 'note' }, draft)
    : deleteNoteDraft(database, caseId);
}

/** Queues the note and deletes its draft in one transaction. */
export function saveNote(
  { writer, platform }: Session,
  caseId: string,
  draft: NoteDraft,
): Promise<void> {
  return writer.commitMutations(async (queueMutation, transaction) => {
    await queueMutation('note.create', { ...draft, id: platform.createUuid(), caseId });
    await deleteNoteDraft(transaction, caseId);
  });
}
