import { canManageCases } from '@jurat/domain/cases/permissions';
import { isCaseEditable } from '@jurat/domain/cases/transitions';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFirmContext, useSession } from '../context/SessionContext';
import { showToast } from '../context/toast';
import { listCaseIds, type CaseFilter } from '../database/caseList';
import { listCases } from '../database/cases';
import type { CaseSummary } from '../database/caseSummaries';
import { useAction } from './useAction';

/** Each case is a mutation of its own, and the store is locked until all are written. */
const MAX_SELECT_ALL_COUNT = 500;

export type CaseSelection = ReturnType<typeof useCaseSelection>;

/** Holds the cases selected for reassignment. They stay selected while `filter` changes. */
export function useCaseSelection(filter: CaseFilter) {
  const { t } = useTranslation('cases');
  const { database } = useSession().store;
  const isAllowed = canManageCases(useFirmContext().actor.role);
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const caseIds = selectedIds ?? [];
  const endSelection = useCallback(() => setSelectedIds(null), []);

  function toggleCase({ id, status }: CaseSummary) {
    if (caseIds.includes(id)) {
      setSelectedIds(caseIds.filter(caseId => caseId !== id));
    } else if (status === 'archived') {
      showToast({ type: 'info', message: t('selection.archived') });
    } else {
      setSelectedIds([...caseIds, id]);
    }
  }

  const selectAll = useAction(async () => {
    const matchingIds = await listCaseIds(database, filter, 'dueDate', MAX_SELECT_ALL_COUNT + 1);
    if (matchingIds.length > MAX_SELECT_ALL_COUNT) {
      const message = t('selection.limitReached', { limit: MAX_SELECT_ALL_COUNT });
      showToast({ type: 'error', message });
      return;
    }
    const cases = await listCases(database, matchingIds);
    const editableIds = cases.filter(isCaseEditable).map(({ id }) => id);
    setSelectedIds(currentIds => currentIds && [...new Set([...currentIds, ...editableIds])]);
  });

  return {
    isAllowed,
    isActive: isAllowed && selectedIds !== null,
    caseIds,
    toggleCase,
    selectAllCases: () => selectAll.mutate(),
    startSelection: () => setSelectedIds([]),
    endSelection,
  };
}
