import type { Queryable } from '../database/pool';

export async function findRestoredAt(database: Queryable, firmId: string): Promise<string | null> {
  const { rows } = await database.query<{ restoredAt: string }>(
    'SELECT restored_at AS "restoredAt" FROM restores WHERE firm_id = $1',
    [firmId],
  );
  return rows[0]?.restoredAt ?? null;
}

/** Makes every phone's cursor obsolete, and returns the ids of all firms. */
export async function startRestoreEpoch(
  database: Queryable,
  restoredAt: string,
): Promise<string[]> {
  const { rows } = await database.query<{ firmId: string }>(
    `WITH restored_firms AS (UPDATE firms SET restore_epoch = gen_random_uuid() RETURNING id)
     INSERT INTO restores (firm_id, restored_at)
     SELECT id, $1 FROM restored_firms
     ON CONFLICT (firm_id) DO UPDATE SET restored_at = excluded.restored_at
     RETURNING firm_id AS "firmId"`,
    [restoredAt],
  );
  return rows.map(row => row.firmId);
}

export async function revokeSessionsOfInactiveMembers(
  database: Queryable,
  revokedAt: string,
): Promise<void> {
  await database.query(
    `UPDATE sessions SET revoked_at = $1
     WHERE revoked_at IS NULL AND user_id IN (SELECT user_id FROM members WHERE NOT active)`,
    [revokedAt],
  );
}

/** A revoked session stays, so that its phone is still told to delete the firm's data. */
export async function deleteUnrevokedSessions(database: Queryable): Promise<void> {
  await database.query('DELETE FROM sessions WHERE revoked_at IS NULL');
}

export async function listMediaIdsWithoutFile(
  database: Queryable,
  firmId: string,
): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>(
    `SELECT id FROM photos WHERE firm_id = $1 AND media_url IS NULL
     UNION ALL
     SELECT id FROM documents WHERE firm_id = $1 AND media_url IS NULL`,
    [firmId],
  );
  return rows.map(row => row.id);
}
