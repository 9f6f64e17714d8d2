import type { RowSet } from '@jurat/domain/model/rowSet';
import type { SqlExecutor } from '../platform/sqlite';
import { listCaseParties, upsertCaseParties } from './caseParties';
import { listCases, upsertCases } from './cases';
import { listDocuments, upsertDocuments } from './documents';
import { listInventoryItems, upsertInventoryItems } from './inventoryItems';
import { listNotes, upsertNotes } from './notes';
import { listPhotos, upsertPhotos } from './photos';
import { listReports, upsertReports } from './reports';
import { updateSearchDocuments } from './searchDocuments';
import { listVisits, upsertVisits } from './visits';

/** The tables of a `RowSet` other than `cases`. Each has the columns `id` and `case_id`. */
export const CHILD_TABLES = [
  'photos',
  'documents',
  'notes',
  'reports',
  'case_parties',
  'visits',
  'inventory_items',
];

/** Returns every row of the cases, deleted and retracted ones included. */
export async function loadRowSet(database: SqlExecutor, caseIds: string[]): Promise<RowSet> {
  return {
    cases: await listCases(database, caseIds),
    photos: await listPhotos(database, caseIds),
    documents: await listDocuments(database, caseIds),
    notes: await listNotes(database, caseIds),
    reports: await listReports(database, caseIds),
    caseParties: await listCaseParties(database, caseIds),
    visits: await listVisits(database, caseIds),
    inventoryItems: await listInventoryItems(database, caseIds),
  };
}

export async function upsertRowSet(database: SqlExecutor, rows: RowSet): Promise<void> {
  await upsertCases(database, rows.cases);
  await upsertPhotos(database, rows.photos);
  await upsertDocuments(database, rows.documents);
  await upsertNotes(database, rows.notes);
  await upsertReports(database, rows.reports);
  await upsertCaseParties(database, rows.caseParties);
  await upsertVisits(database, rows.visits);
  await upsertInventoryItems(database, rows.inventoryItems);
  await updateSearchDocuments(database, [
    ...rows.cases.map(row => row.id),
    ...[...rows.notes, ...rows.photos, ...rows.caseParties].map(row => row.caseId),
  ]);
}

export async function deleteRows(
  database: SqlExecutor,
  rowKeys: { caseId: string; id: string }[],
): Promise<void> {
  const caseIds = rowKeys.map(key => key.caseId);
  const rowIdsJson = JSON.stringify(rowKeys.map(key => key.id));
  await database.execute('DELETE FROM cases WHERE id IN (SELECT value FROM json_each(?))', [
    rowIdsJson,
  ]);
  await database.execute(
    'DELETE FROM search_documents WHERE case_id IN (SELECT value FROM json_each(?))',
    [rowIdsJson],
  );
  for (const table of CHILD_TABLES) {
    await database.execute(
      `DELETE FROM ${table}
       WHERE (case_id, id) IN (SELECT value ->> 'caseId', value ->> 'id' FROM json_each(?))`,
      [JSON.stringify(rowKeys)],
    );
  }
  await updateSearchDocuments(database, caseIds);
}

/** Deletes every row of the cases. */
export async function deleteRowSet(database: SqlExecutor, caseIds: string[]): Promise<void> {
  const parameters = [JSON.stringify(caseIds)];
  await database.execute(
    'DELETE FROM cases WHERE id IN (SELECT value FROM json_each(?))',
    parameters,
  );
  for (const table of [...CHILD_TABLES, 'search_documents']) {
    await database.execute(
      `DELETE FROM ${table} WHERE case_id IN (SELECT value FROM json_each(?))`,
      parameters,
    );
  }
}
