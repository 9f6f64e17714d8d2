import { canRetractRecord } from '../cases/permissions';
import type { Note } from '../model/note';
import { findById } from '../model/rowSet';
import type { HandlerContext } from './handlerContext';
import { acceptMutation, NO_CHANGE, rejectMutation, type HandlerResult } from './handlerResult';
import type { Payload } from './schemas';

export function createNote(
  { actor, effectiveAt }: HandlerContext,
  payload: Payload<'note.create'>,
): HandlerResult {
  const note: Note = { authorId: actor.id, createdAt: effectiveAt, retractedAt: null, ...payload };
  return acceptMutation(
    { notes: [note] },
    { action: 'note.created', noteId: note.id, siteObservation: note.siteObservation },
  );
}

export function retractNote(
  { rows, actor, effectiveAt }: HandlerContext,
  payload: Payload<'note.retract'>,
): HandlerResult {
  const note = findById(rows.notes, payload.id);
  if (!note) {
    return rejectMutation('item_not_found');
  }
  if (!canRetractRecord(actor, note)) {
    return rejectMutation('role_forbidden');
  }
  if (note.retractedAt !== null) {
    return NO_CHANGE;
  }
  return acceptMutation(
    { notes: [{ ...note, retractedAt: effectiveAt }] },
    { action: 'note.retracted', noteId: note.id },
  );
}
