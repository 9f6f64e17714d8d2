import { listTableRows, type RowSet } from '@jurat/domain/model/rowSet';
import type { Queryable } from '../database/pool';
import { listCaseParties, upsertCaseParties } from '../queries/caseParties';
import { listCases, upsertCases } from '../queries/cases';
import { listDocuments, upsertDocuments } from '../queries/documents';
import { reserveChangeSeqs } from '../queries/firms';
import { listInventoryItems, upsertInventoryItems } from '../queries/inventoryItems';
import { listNotes, upsertNotes } from '../queries/notes';
import { listPhotos, upsertPhotos } from '../queries/photos';
import { listReports, upsertReports } from '../queries/reports';
import { upsertRowChanges, type RowKey } from '../queries/rowChanges';
import { listVisits, upsertVisits } from '../queries/visits';
import type { FirmTransaction } from './firmTransaction';

type ListRows<Row> = (database: Queryable, firmId: string, ids: string[]) => Promise<Row[]>;
type UpsertRows<Row> = (database: Queryable, firmId: string, rows: Row[]) => Promise<void>;

export function selectRowIds(rowKeys: RowKey[], tableName: RowKey['tableName']): string[] {
  return rowKeys.filter(key => key.tableName === tableName).map(key => key.rowId);
}

/** Reads the case and child rows among `rowKeys`, with one query per table that has any. */
export async function loadCaseRows(
  database: Queryable,
  firmId: string,
  rowKeys: RowKey[],
): Promise<RowSet> {
  async function loadTable<Row>(tableName: keyof RowSet, listRows: ListRows<Row>): Promise<Row[]> {
    const rowIds = selectRowIds(rowKeys, tableName);
    return rowIds.length > 0 ? listRows(database, firmId, rowIds) : [];
  }
  const [cases, photos, documents, notes, reports, caseParties, visits, inventoryItems] =
    await Promise.all([
      loadTable('cases', listCases),
      loadTable('photos', listPhotos),
      loadTable('documents', listDocuments),
      loadTable('notes', listNotes),
      loadTable('reports', listReports),
      loadTable('caseParties', listCaseParties),
      loadTable('visits', listVisits),
      loadTable('inventoryItems', listInventoryItems),
    ]);
  return { cases, photos, documents, notes, reports, caseParties, visits, inventoryItems };
}

async function recordRowChanges(
  { client, firm }: FirmTransaction,
  rows: Partial<RowSet>,
): Promise<void> {
  const entries = listTableRows(rows);
  if (entries.length === 0) {
    return;
  }
  const firstChangeSeq = await reserveChangeSeqs(client, firm.id, entries.length);
  const changes = entries.map(({ tableName, caseId, row }, index) => ({
    tableName,
    rowId: row.id,
    caseId,
    changeSeq: firstChangeSeq + index,
    byteCount: Buffer.byteLength(JSON.stringify(row)),
  }));
  await upsertRowChanges(client, firm.id, changes);
}

/** The only way to write a case or child row: a row written otherwise would reach no phone. */
export async function saveCaseRows(
  transaction: FirmTransaction,
  rows: Partial<RowSet>,
): Promise<void> {
  async function saveTable<Row>(upsertRows: UpsertRows<Row>, tableRows: Row[] = []): Promise<void> {
    if (tableRows.length > 0) {
      await upsertRows(transaction.client, transaction.firm.id, tableRows);
    }
  }
  await saveTable(upsertCases, rows.cases);
  await Promise.all([
    recordRowChanges(transaction, rows),
    saveTable(upsertPhotos, rows.photos),
    saveTable(upsertDocuments, rows.documents),
    saveTable(upsertNotes, rows.notes),
    saveTable(upsertReports, rows.reports),
    saveTable(upsertCaseParties, rows.caseParties),
    saveTable(upsertVisits, rows.visits),
    saveTable(upsertInventoryItems, rows.inventoryItems),
  ]);
}
