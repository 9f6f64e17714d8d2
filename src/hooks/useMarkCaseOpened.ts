import { useEffect } from 'react';
import { useSession } from '../context/SessionContext';
import { isNewlyAssigned, markAssignmentOpened } from '../database/openedAssignments';
import { useAction } from './useAction';
import { useLocalQuery } from './useLocalQuery';

/** Removes the case's "newly assigned" mark while the calling screen is focused. */
export function useMarkCaseOpened(caseId: string): void {
  const { store } = useSession();
  const isMarked = useLocalQuery(['isNewlyAssigned', caseId], database =>
    isNewlyAssigned(database, store.memberId, caseId),
  );
  const { mutate: markOpened } = useAction((openedCaseId: string) =>
    store.runWrite(transaction => markAssignmentOpened(transaction, openedCaseId)),
  );
  useEffect(() => {
    if (isMarked) {
      markOpened(caseId);
    }
  }, [isMarked, caseId, markOpened]);
}
