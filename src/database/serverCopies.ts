import {
  listRowIds,
  listTableRows,
  mergeRowSets,
  omitRows,
  type RowSet,
} from '@jurat/domain/model/rowSet';
import type { SqlExecutor } from '../platform/sqlite';
import { insertRows } from './insertRows';
import { deleteRows, loadRowSet, upsertRowSet } from './rowSets';

// While a case has unconfirmed mutations, the ordinary tables hold their effects. Table
// `server_copies` then holds the server's version of each row that differs, or NULL if it has none.

interface ServerCopy {
  caseId: string;
  id: string;
  tableName: string;
  rowJson: string | null;
}

const INTO_SERVER_COPIES_SQL = 'INTO server_copies (case_id, id, table_name, row_json)';

async function loadServerCopies(database: SqlExecutor, caseIds: string[]) {
  const copies = await database.execute<ServerCopy>(
    `SELECT case_id AS caseId, id, table_name AS tableName, row_json AS rowJson
     FROM server_copies
     WHERE case_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(caseIds)],
  );
  const rowSets = copies.flatMap(({ tableName, rowJson }) =>
    rowJson === null ? [] : [{ [tableName]: [JSON.parse(rowJson)] }],
  );
  return {
    serverVersions: mergeRowSets(rowSets),
    localOnlyKeys: copies.filter(copy => copy.rowJson === null),
  };
}

/** Returns every row of the cases as the server last sent it. */
export async function loadServerRowSet(database: SqlExecutor, caseIds: string[]): Promise<RowSet> {
  const { serverVersions, localOnlyKeys } = await loadServerCopies(database, caseIds);
  const rows = mergeRowSets([await loadRowSet(database, caseIds), serverVersions]);
  return omitRows(rows, new Set(localOnlyKeys.map(key => key.id)));
}

/** Writes the effects of unconfirmed mutations, and keeps what they replace among `previousRows`. */
export async function saveLocalChanges(
  database: SqlExecutor,
  previousRows: RowSet,
  changes: RowSet,
): Promise<void> {
  const changedIds = new Set(listRowIds(changes));
  const previousJsonById = new Map(
    listTableRows(previousRows)
      .filter(({ row }) => changedIds.has(row.id))
      .map(({ row }) => [row.id, JSON.stringify(row)]),
  );
  // A row that already has a copy keeps it: its previous version is a local one.
  await insertRows(
    database,
    `INSERT OR IGNORE ${INTO_SERVER_COPIES_SQL}`,
    listTableRows(changes).map(({ caseId, tableName, row }) => [
      caseId,
      row.id,
      tableName,
      previousJsonById.get(row.id) ?? null,
    ]),
  );
  await upsertRowSet(database, changes);
}

export async function upsertServerCopies(database: SqlExecutor, rows: RowSet): Promise<void> {
  await insertRows(
    database,
    `INSERT OR REPLACE ${INTO_SERVER_COPIES_SQL}`,
    listTableRows(rows).map(({ caseId, tableName, row }) => [
      caseId,
      row.id,
      tableName,
      JSON.stringify(row),
    ]),
  );
}

export async function deleteServerCopies(database: SqlExecutor, caseIds: string[]): Promise<void> {
  await database.execute(
    'DELETE FROM server_copies WHERE case_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(caseIds)],
  );
}

/** Makes the ordinary tables hold the cases as the server last sent them. */
export async function restoreServerCopies(database: SqlExecutor, caseIds: string[]): Promise<void> {
  const { serverVersions, localOnlyKeys } = await loadServerCopies(database, caseIds);
  if (localOnlyKeys.length > 0) {
    await deleteRows(database, localOnlyKeys);
  }
  await upsertRowSet(database, serverVersions);
  await deleteServerCopies(database, caseIds);
}
