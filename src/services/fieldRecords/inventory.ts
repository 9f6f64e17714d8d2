import type { InventoryItem } from '@jurat/domain/model/fieldRecords';
import { excludeDeleted, findById } from '@jurat/domain/model/rowSet';
import type { Payload } from '@jurat/domain/mutations/schemas';
import { listPhotos } from '../../database/photos';
import { getChangedValues } from '../changedValues';
import type { Session } from '../session/session';

interface InventoryItemSave {
  item: Payload<'inventoryItem.create'>;
  /** The item as it was when the form opened; `undefined` for a new item. */
  initialItem?: InventoryItem;
  /** A photo taken for this item, which takes its description if it has no caption. */
  capturedPhotoId?: string;
}

export function saveInventoryItem(
  { writer }: Session,
  { item, initialItem, capturedPhotoId }: InventoryItemSave,
): Promise<void> {
  const { id, caseId, photoId, description } = item;
  return writer.commitMutations(async (queueMutation, transaction) => {
    if (initialItem) {
      await queueMutation('inventoryItem.update', {
        ...getChangedValues(initialItem, item),
        id,
        caseId,
      });
    } else {
      await queueMutation('inventoryItem.create', item);
    }
    if (photoId === capturedPhotoId) {
      const photo = findById(excludeDeleted(await listPhotos(transaction, [caseId])), photoId);
      if (photo?.caption === '') {
        await queueMutation('photo.update', { id: photo.id, caseId, caption: description });
      }
    }
  });
}
