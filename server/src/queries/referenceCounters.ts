import type { Queryable } from '../database/pool';

/** Returns 0 if the firm has issued no reference in `year`. */
export async function getLastReferenceNumber(
  database: Queryable,
  firmId: string,
  year: number,
): Promise<number> {
  const { rows } = await database.query<{ lastNumber: number }>(
    'SELECT last_number AS "lastNumber" FROM reference_counters WHERE firm_id = $1 AND year = $2',
    [firmId, year],
  );
  return rows[0]?.lastNumber ?? 0;
}

export async function setLastReferenceNumber(
  database: Queryable,
  firmId: string,
  year: number,
  lastNumber: number,
): Promise<void> {
  await database.query(
    `INSERT INTO reference_counters (firm_id, year, last_number)
     VALUES ($1, $2, $3)
     ON CONFLICT (firm_id, year) DO UPDATE SET last_number = excluded.last_number`,
    [firmId, year, lastNumber],
  );
}

/** Returns those of `references` that the counter has passed and that no case has. */
export async function listUnusedReferences(
  database: Queryable,
  firmId: string,
  references: string[],
): Promise<string[]> {
  const { rows } = await database.query<{ claimed: string }>(
    `SELECT claimed
     FROM unnest($2::text[]) AS claimed
     JOIN reference_counters ON firm_id = $1 AND year = split_part(claimed, '-', 1)::integer
     WHERE split_part(claimed, '-', 2)::integer BETWEEN 1 AND last_number
       AND NOT EXISTS (SELECT FROM cases WHERE firm_id = $1 AND reference = claimed)`,
    [firmId, references],
  );
  return rows.map(row => row.claimed);
}
