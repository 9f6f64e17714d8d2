import type { CaseParty } from '../model/fieldRecords';
import { findById } from '../model/rowSet';
import { addFormerDetails } from './formerDetails';
import type { HandlerContext } from './handlerContext';
import { acceptMutation, NO_CHANGE, rejectMutation, type HandlerResult } from './handlerResult';
import type { Payload } from './schemas';
import { updateFields } from './updateFields';

export function createParty(
  { actor, effectiveAt }: HandlerContext,
  payload: Payload<'party.create'>,
): HandlerResult {
  const party: CaseParty = {
    ...payload,
    authorId: actor.id,
    createdAt: effectiveAt,
    deletedAt: null,
  };
  return acceptMutation(
    { caseParties: [party] },
    { action: 'party.created', partyId: party.id, name: party.name },
  );
}

export function updateParty(
  { rows, caseRow }: HandlerContext,
  payload: Payload<'party.update'>,
): HandlerResult {
  const party = findById(rows.caseParties, payload.id);
  if (!party) {
    return rejectMutation('item_not_found');
  }
  const { updatedRow, changes } = updateFields(party, payload);
  if (changes.length === 0) {
    return NO_CHANGE;
  }
  const updatedCase = addFormerDetails(caseRow, party.id, changes);
  return acceptMutation(
    { caseParties: [updatedRow], ...(updatedCase !== caseRow && { cases: [updatedCase] }) },
    { action: 'party.updated', partyId: party.id, name: updatedRow.name, changes },
  );
}

export function deleteParty(
  { rows, effectiveAt }: HandlerContext,
  payload: Payload<'party.delete'>,
): HandlerResult {
  const party = findById(rows.caseParties, payload.id);
  if (!party) {
    return rejectMutation('item_not_found');
  }
  if (party.deletedAt !== null) {
    return NO_CHANGE;
  }
  return acceptMutation(
    { caseParties: [{ ...party, deletedAt: effectiveAt }] },
    { action: 'party.deleted', partyId: party.id, name: party.name },
  );
}
