import { isCaseEditable } from '@jurat/domain/cases/transitions';
import { useTranslation } from 'react-i18next';
import { useSession } from '../context/SessionContext';
import { showToast } from '../context/toast';
import { listCases } from '../database/cases';
import { useAction } from './useAction';
import { useMemberName } from './useMemberName';

interface Reassignment {
  caseIds: string[];
  assigneeId: string | null;
}

/** Reassigns several cases in one transaction, and confirms how many with a toast. */
export function useReassignCases(onReassigned?: () => void) {
  const { t } = useTranslation('cases');
  const { writer } = useSession();
  const getMemberName = useMemberName();

  function reassignCases({ caseIds, assigneeId }: Reassignment): Promise<number> {
    return writer.commitMutations(async (queueMutation, transaction) => {
      // A sync can remove or archive a case after it was selected.
      const cases = await listCases(transaction, caseIds);
      const editableCases = cases.filter(isCaseEditable);
      for (const { id } of editableCases) {
        await queueMutation('case.update', { id, assigneeId });
      }
      return editableCases.length;
    });
  }

  return useAction(reassignCases, {
    onSuccess(count, { assigneeId }) {
      const message =
        assigneeId === null
          ? t('selection.unassigned', { count })
          : t('selection.assigned', { count, name: getMemberName(assigneeId) });
      showToast({ type: 'success', message });
      onReassigned?.();
    },
  });
}
