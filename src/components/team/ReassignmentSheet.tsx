import { useTranslation } from 'react-i18next';
import { listCaseIds } from '../../database/caseList';
import { useLocalQuery } from '../../hooks/useLocalQuery';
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
  const { openCount } = member.workload;
  const reassignCases = useReassignCases();
  const caseIds = useLocalQuery(['openCaseIds', member.id, openCount], database =>
    listCaseIds(
      database,
      { status: 'open', assigneeId: member.id, searchTerms: [] },
      'dueDate',
      openCount,
    ),
  );
  if (!caseIds) {
    return null;
  }

  return (
    <AssigneeSheet
      visible
      title={t('title', { count: caseIds.length })}
      subtitle={t('hint')}
      excludedMemberId={member.id}
      onSelect={assigneeId => reassignCases.mutate({ caseIds, assigneeId })}
      onClose={onClose}
    />
  );
}
