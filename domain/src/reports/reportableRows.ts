import { excludeDeleted, excludeRetracted, type RowSet } from '../model/rowSet';

export type ReportableRows = Omit<RowSet, 'cases' | 'reports'>;

function compareCreation(first: { createdAt: string }, second: { createdAt: string }): number {
  return Date.parse(first.createdAt) - Date.parse(second.createdAt);
}

/** Returns one case's rows that are neither deleted nor retracted, in chronological order. */
export function selectReportableRows(rows: RowSet): ReportableRows {
  return {
    photos: excludeDeleted(rows.photos).sort(compareCreation),
    documents: excludeDeleted(rows.documents).sort(compareCreation),
    notes: excludeRetracted(rows.notes).sort(compareCreation),
    caseParties: excludeDeleted(rows.caseParties).sort(compareCreation),
    visits: excludeRetracted(rows.visits).sort(
      (first, second) => Date.parse(first.arrivedAt) - Date.parse(second.arrivedAt),
    ),
    inventoryItems: excludeDeleted(rows.inventoryItems).sort(compareCreation),
  };
}
