import type { InventoryItem } from '@jurat/domain/model/fieldRecords';
import type { SqlExecutor } from '../platform/sqlite';
import { insertRows } from './insertRows';
import type { StoredRow } from './rowFormat';

type StoredInventoryItem = StoredRow<InventoryItem, never, 'unitValue'>;

export async function listInventoryItems(
  database: SqlExecutor,
  caseIds: string[],
): Promise<InventoryItem[]> {
  const rows = await database.execute<StoredInventoryItem>(
    `SELECT id, case_id AS caseId, description, quantity, serial_number AS serialNumber,
            unit_value AS unitValue, photo_id AS photoId, author_id AS authorId,
            created_at AS createdAt, deleted_at AS deletedAt
     FROM inventory_items
     WHERE case_id IN (SELECT value FROM json_each(?))
     ORDER BY created_at, id`,
    [JSON.stringify(caseIds)],
  );
  return rows.map(row => ({ ...row, unitValue: JSON.parse(row.unitValue) }));
}

export async function upsertInventoryItems(
  database: SqlExecutor,
  items: InventoryItem[],
): Promise<void> {
  await insertRows(
    database,
    `INSERT OR REPLACE INTO inventory_items (
       id, case_id, description, quantity, serial_number, unit_value, photo_id, author_id,
       created_at, deleted_at
     )`,
    items.map(row => [
      row.id,
      row.caseId,
      row.description,
      row.quantity,
      row.serialNumber,
      JSON.stringify(row.unitValue),
      row.photoId,
      row.authorId,
      row.createdAt,
      row.deletedAt,
    ]),
  );
}
