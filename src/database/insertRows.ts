import type { SqlExecutor, SqlValue } from '../platform/sqlite';

/** Keeps the widest table well under SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 250;

/**
 * Runs `insertSql`, an INSERT without its VALUES clause, for each of `rows`. Many rows share a
 * statement, because each statement is a round trip to the native SQLite thread.
 */
export async function insertRows(
  database: SqlExecutor,
  insertSql: string,
  rows: SqlValue[][],
): Promise<void> {
  const tuple = `(${rows[0]?.map(() => '?').join()})`;
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
    // Several times faster than `batch.flat()`.
    const parameters = ([] as SqlValue[]).concat(...batch);
    await database.execute(`${insertSql} VALUES ${batch.map(() => tuple).join()}`, parameters);
  }
}
