import type { Case } from './case';
import type { CaseParty, InventoryItem, Visit } from './fieldRecords';
import type { CaseDocument, Photo } from './media';
import type { Note } from './note';
import type { Report } from './report';

/** Rows of cases and their children, by table: one case's contents, a change or a pull page. */
export interface RowSet {
  cases: Case[];
  photos: Photo[];
  documents: CaseDocument[];
  notes: Note[];
  reports: Report[];
  caseParties: CaseParty[];
  visits: Visit[];
  inventoryItems: InventoryItem[];
}

type CaseOrChildRow = RowSet[keyof RowSet][number];

export function createEmptyRowSet(): RowSet {
  return {
    cases: [],
    photos: [],
    documents: [],
    notes: [],
    reports: [],
    caseParties: [],
    visits: [],
    inventoryItems: [],
  };
}

export function findById<Row extends { id: string }>(rows: Row[], id: string | null) {
  return rows.find(row => row.id === id);
}

export function excludeDeleted<Row extends { deletedAt: string | null }>(rows: Row[]): Row[] {
  return rows.filter(row => row.deletedAt === null);
}

export function excludeRetracted<Row extends { retractedAt: string | null }>(rows: Row[]): Row[] {
  return rows.filter(row => row.retractedAt === null);
}

function mergeById<Row extends { id: string }>(rowLists: (Row[] | undefined)[]): Row[] {
  const nonEmptyLists = rowLists.filter(rows => rows?.length);
  if (nonEmptyLists.length <= 1) {
    return [...(nonEmptyLists[0] ?? [])];
  }
  const rowsById = new Map<string, Row>();
  for (const rows of nonEmptyLists) {
    rows?.forEach(row => rowsById.set(row.id, row));
  }
  return [...rowsById.values()];
}

/** Returns the union of `rowSets`. Of two rows with one id, the later replaces the earlier. */
export function mergeRowSets(rowSets: Partial<RowSet>[]): RowSet {
  return {
    cases: mergeById(rowSets.map(rows => rows.cases)),
    photos: mergeById(rowSets.map(rows => rows.photos)),
    documents: mergeById(rowSets.map(rows => rows.documents)),
    notes: mergeById(rowSets.map(rows => rows.notes)),
    reports: mergeById(rowSets.map(rows => rows.reports)),
    caseParties: mergeById(rowSets.map(rows => rows.caseParties)),
    visits: mergeById(rowSets.map(rows => rows.visits)),
    inventoryItems: mergeById(rowSets.map(rows => rows.inventoryItems)),
  };
}

export function filterRows(rows: RowSet, isKept: (row: CaseOrChildRow) => boolean): RowSet {
  return {
    cases: rows.cases.filter(isKept),
    photos: rows.photos.filter(isKept),
    documents: rows.documents.filter(isKept),
    notes: rows.notes.filter(isKept),
    reports: rows.reports.filter(isKept),
    caseParties: rows.caseParties.filter(isKept),
    visits: rows.visits.filter(isKept),
    inventoryItems: rows.inventoryItems.filter(isKept),
  };
}

export function omitRows(rows: RowSet, omittedIds: Set<string>): RowSet {
  return filterRows(rows, row => !omittedIds.has(row.id));
}

/** Returns one row set, possibly empty, for each of `caseIds`. Rows of other cases are dropped. */
export function groupRowsByCase(rows: RowSet, caseIds: string[]): Map<string, RowSet> {
  const groups = new Map(caseIds.map(caseId => [caseId, createEmptyRowSet()]));
  rows.cases.forEach(row => groups.get(row.id)?.cases.push(row));
  rows.photos.forEach(row => groups.get(row.caseId)?.photos.push(row));
  rows.documents.forEach(row => groups.get(row.caseId)?.documents.push(row));
  rows.notes.forEach(row => groups.get(row.caseId)?.notes.push(row));
  rows.reports.forEach(row => groups.get(row.caseId)?.reports.push(row));
  rows.caseParties.forEach(row => groups.get(row.caseId)?.caseParties.push(row));
  rows.visits.forEach(row => groups.get(row.caseId)?.visits.push(row));
  rows.inventoryItems.forEach(row => groups.get(row.caseId)?.inventoryItems.push(row));
  return groups;
}

export function getRowCaseId(row: CaseOrChildRow): string {
  return 'caseId' in row ? row.caseId : row.id;
}

/** Returns each row with the name of its table and the id of its case. */
export function listTableRows(rows: Partial<RowSet>) {
  return Object.entries(rows).flatMap(([tableName, tableRows]) =>
    tableRows.map(row => ({ tableName, caseId: getRowCaseId(row), row })),
  );
}

export function listRowIds(rows: Partial<RowSet>): string[] {
  return Object.values(rows).flatMap(tableRows => tableRows.map(row => row.id));
}

export function hasRowId(rows: Partial<RowSet>, id: string): boolean {
  return Object.values(rows).some(tableRows => tableRows.some(row => row.id === id));
}
