import type { InventoryItem } from '../model/fieldRecords';
import { findById } from '../model/rowSet';
import type { HandlerContext } from './handlerContext';
import { acceptMutation, NO_CHANGE, rejectMutation, type HandlerResult } from './handlerResult';
import type { Payload } from './schemas';
import { updateFields } from './updateFields';

export function createInventoryItem(
  { actor, effectiveAt }: HandlerContext,
  payload: Payload<'inventoryItem.create'>,
): HandlerResult {
  const item: InventoryItem = {
    ...payload,
    authorId: actor.id,
    createdAt: effectiveAt,
    deletedAt: null,
  };
  return acceptMutation(
    { inventoryItems: [item] },
    { action: 'inventory_item.created', itemId: item.id, description: item.description },
  );
}

export function updateInventoryItem(
  { rows }: HandlerContext,
  payload: Payload<'inventoryItem.update'>,
): HandlerResult {
  const item = findById(rows.inventoryItems, payload.id);
  if (!item) {
    return rejectMutation('item_not_found');
  }
  const { updatedRow, changes } = updateFields(item, payload);
  if (changes.length === 0) {
    return NO_CHANGE;
  }
  const { id: itemId, description } = updatedRow;
  return acceptMutation(
    { inventoryItems: [updatedRow] },
    { action: 'inventory_item.updated', itemId, description, changes },
  );
}

export function deleteInventoryItem(
  { rows, effectiveAt }: HandlerContext,
  payload: Payload<'inventoryItem.delete'>,
): HandlerResult {
  const item = findById(rows.inventoryItems, payload.id);
  if (!item) {
    return rejectMutation('item_not_found');
  }
  if (item.deletedAt !== null) {
    return NO_CHANGE;
  }
  return acceptMutation(
    { inventoryItems: [{ ...item, deletedAt: effectiveAt }] },
    { action: 'inventory_item.deleted', itemId: item.id, description: item.description },
  );
}
