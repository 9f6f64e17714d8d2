import type { InventoryItem } from '@jurat/domain/model/fieldRecords';
import type { Queryable } from '../database/pool';

export async function listInventoryItems(
  database: Queryable,
  firmId: string,
  ids: string[],
): Promise<InventoryItem[]> {
  const { rows } = await database.query<InventoryItem>(
    `SELECT
       id, case_id AS "caseId", description, quantity, serial_number AS "serialNumber",
       unit_value AS "unitValue", photo_id AS "photoId", author_id AS "authorId",
       created_at AS "createdAt", deleted_at AS "deletedAt"
     FROM inventory_items
     WHERE firm_id = $1 AND id = ANY($2)`,
    [firmId, ids],
  );
  return rows;
}

export async function upsertInventoryItems(
  database: Queryable,
  firmId: string,
  inventoryItems: InventoryItem[],
): Promise<void> {
  await database.query(
    `INSERT INTO inventory_items (
       firm_id, id, case_id, description, quantity, serial_number, unit_value, photo_id,
       author_id, created_at, deleted_at
     )
     SELECT $1, * FROM json_to_recordset($2) AS input (
       id uuid, "caseId" uuid, description text, quantity integer, "serialNumber" text,
       "unitValue" json, "photoId" uuid, "authorId" uuid, "createdAt" timestamptz,
       "deletedAt" timestamptz
     )
     ON CONFLICT (id, firm_id) DO UPDATE SET
       description = excluded.description, quantity = excluded.quantity,
       serial_number = excluded.serial_number, unit_value = excluded.unit_value,
       photo_id = excluded.photo_id, deleted_at = excluded.deleted_at`,
    [firmId, JSON.stringify(inventoryItems)],
  );
}
