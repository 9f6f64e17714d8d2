import { useTranslation } from 'react-i18next';
import { useMemberName } from './useMemberName';

/** Returns a function that names a case's assignee, or says "Unassigned". */
export function useAssigneeName(): (assigneeId: string | null) => string {
  const { t } = useTranslation();
  const getMemberName = useMemberName();
  return assigneeId => (assigneeId === null ? t('unassigned') : getMemberName(assigneeId));
}
