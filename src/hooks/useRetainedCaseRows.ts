import type { RowSet } from '@jurat/domain/model/rowSet';
import { useEffect, useState } from 'react';
import { create } from 'zustand';
import { useCaseRows } from './useCaseRows';

const useOpenFormCount = create(() => 0);

/**
 * Keeps the calling sheet open if a sync removes its case, so that its input can still be saved:
 * the server accepts evidence from a member who has just lost the case.
 */
export function useCaseRetention(): void {
  useEffect(() => {
    useOpenFormCount.setState(count => count + 1);
    return () => useOpenFormCount.setState(count => count - 1);
  }, []);
}

/** Like `useCaseRows`, but reports a removal only once no `useCaseRetention` caller is mounted. */
export function useRetainedCaseRows(caseId: string): RowSet | undefined {
  const rows = useCaseRows(caseId);
  const openFormCount = useOpenFormCount();
  const [lastRows, setLastRows] = useState(rows);

  if (openFormCount > 0 && rows?.cases.length === 0) {
    return lastRows;
  }
  if (rows !== lastRows) {
    setLastRows(rows);
  }
  return rows;
}
