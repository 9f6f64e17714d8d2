import type { Queryable } from '../database/pool';

/** Deletes the rows whose colon-separated key has one of `keyPartHashes`. */
export async function deleteRateLimits(
  database: Queryable,
  keyPartHashes: string[],
): Promise<void> {
  await database.query("DELETE FROM rate_limits WHERE string_to_array(key, ':') && $1", [
    keyPartHashes,
  ]);
}

export async function deleteExpiredRateLimits(
  database: Queryable,
  currentTimeMs: number,
): Promise<void> {
  await database.query('DELETE FROM rate_limits WHERE expire <= $1', [currentTimeMs]);
}
