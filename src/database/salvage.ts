import type { SqlExecutor, SqlValue } from '../platform/sqlite';

/**
 * The tables whose rows exist nowhere else. Table `uploads` is not among them: each of its rows is
 * rebuilt from its file when a session opens.
 */
const UNSYNCED_TABLES = ['outbox', 'text_drafts', 'pending_exports'];

/** Several times the number of rows that a page can hold. */
const MAX_CONSECUTIVE_READ_FAILURES = 500;

type TableRow = Record<string, SqlValue> & { row_id: number };

/** The phone's driver reports SQLITE_CORRUPT and SQLITE_NOTADB only by their messages. */
export function isCorruptionError(error: unknown): boolean {
  return /malformed|not a database/i.test(String(error));
}

export async function passesQuickCheck(database: SqlExecutor): Promise<boolean> {
  const [row] = await database
    .execute<{ quick_check: string }>('PRAGMA quick_check(1)')
    .catch(() => []);
  return row?.quick_check === 'ok';
}

/** Rejects if the row is on a damaged page, or holds JSON that does not parse. */
async function readNextRow(source: SqlExecutor, table: string, minRowId: number) {
  const [row] = await source.execute<TableRow>(
    `SELECT rowid AS row_id, * FROM ${table} WHERE rowid >= ? ORDER BY rowid LIMIT 1`,
    [minRowId],
  );
  for (const [column, value] of Object.entries(row ?? {})) {
    if (column.endsWith('_json')) {
      JSON.parse(String(value));
    }
  }
  return row;
}

/** Reads one row at a time, so that a damaged page costs only its own rows. */
async function readIntactRows(source: SqlExecutor, table: string) {
  const rows: TableRow[] = [];
  try {
    await source.execute(`SELECT 1 FROM ${table} LIMIT 0`);
  } catch {
    // The schema is unreadable, so every row would fail too.
    return { rows, isComplete: false };
  }
  let isComplete = true;
  let consecutiveFailureCount = 0;
  for (let rowId = 1; consecutiveFailureCount < MAX_CONSECUTIVE_READ_FAILURES; rowId += 1) {
    try {
      const row = await readNextRow(source, table, rowId);
      if (!row) {
        break;
      }
      rows.push(row);
      rowId = Math.max(rowId, row.row_id);
      consecutiveFailureCount = 0;
    } catch {
      isComplete = false;
      consecutiveFailureCount += 1;
    }
  }
  return { rows, isComplete };
}

async function insertSalvagedRows(
  target: SqlExecutor,
  table: string,
  rows: TableRow[],
): Promise<void> {
  const columns = await target.execute<{ name: string }>(`PRAGMA table_info(${table})`);
  for (const row of rows) {
    // A damaged file may predate a migration. The columns that it lacks take their defaults.
    const names = columns.map(column => column.name).filter(name => name in row);
    await target.execute(
      `INSERT OR IGNORE INTO ${table} (${names.join()}) VALUES (${names.map(() => '?').join()})`,
      names.map(name => row[name] ?? null),
    );
  }
}

/**
 * Copies the unsynced work of a damaged database, and resolves whether all of it could be read.
 * Rows keep their primary keys, so a repeated call adds nothing.
 */
export async function copyUnsyncedRows(source: SqlExecutor, target: SqlExecutor): Promise<boolean> {
  let isComplete = true;
  for (const table of UNSYNCED_TABLES) {
    const result = await readIntactRows(source, table);
    await insertSalvagedRows(target, table, result.rows);
    isComplete &&= result.isComplete;
  }
  return isComplete;
}
