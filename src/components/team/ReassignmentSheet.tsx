import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { listCaseIds, type CaseFilter } from '../../database/caseList';
import { useAction } from '../../hooks/useAction';
import { useReassignCases } from '../../hooks/useReassignCases';
import type { TeamMember } from '../../hooks/useTeamMembers';
import { AssigneeSheet } from '../cases/AssigneeSheet';

/** Gives all the open cases of `member` to one colleague. */
export function ReassignmentSheet({
  member,
  onClose,
}: {
  member: TeamMember;
  onClose: () => void;
}) {
  const { t } = useTranslation('team', { keyPrefix: 'reassignment' });
  const { database } = useSession().store;
  const { openCount } = member.workload;
  const filter: CaseFilter = { status: 'open', assigneeId: member.id, searchTerms: [] };
  const reassignCases = useReassignCases();
  const reassignOpenCases = useAction<string | null, string[]>(
    () => listCaseIds(database, filter, 'dueDate', openCount),
    { onSuccess: (caseIds, assigneeId) => reassignCases.mutate({ caseIds, assigneeId }) },
  );

  return (
    <AssigneeSheet
      title={t('title', { count: openCount })}
      subtitle={t('hint', { name: member.name })}
      excludedMemberId={member.id}
      onSelect={reassignOpenCases.mutate}
      onClose={onClose}
    />
  );
}
