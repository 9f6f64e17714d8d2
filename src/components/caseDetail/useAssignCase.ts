import { useSession } from '../../context/SessionContext';
import { useAction } from '../../hooks/useAction';

export function useAssignCase(caseId: string): (assigneeId: string | null) => void {
  const { writer } = useSession();
  return useAction((assigneeId: string | null) =>
    writer.commitMutation('case.update', { id: caseId, assigneeId }),
  ).mutate;
}
