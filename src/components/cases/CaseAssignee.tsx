import { isCaseOpen } from '@jurat/domain/cases/transitions';
import { findById } from '@jurat/domain/model/rowSet';
import { useTranslation } from 'react-i18next';
import { useFirmContext } from '../../context/SessionContext';
import type { CaseSummary } from '../../database/caseSummaries';
import { useMemberName } from '../../hooks/useMemberName';
import { AppText, Avatar, Chip } from '../common';

/** The assignee of a listed case, or a warning if an open case's assignee has lost access. */
export function CaseAssignee({ summary }: { summary: CaseSummary }) {
  const { t } = useTranslation(['cases', 'common']);
  const { members } = useFirmContext();
  const getMemberName = useMemberName();
  const { assigneeId } = summary;
  if (assigneeId === null) {
    return (
      <AppText variant="secondary" tone="muted">
        {t('common:unassigned')}
      </AppText>
    );
  }
  const assignee = findById(members, assigneeId);
  if (assignee && !assignee.active && isCaseOpen(summary)) {
    return <Chip icon="account-alert-outline" colorVariant="amber" label={t('card.toReassign')} />;
  }
  return (
    <Avatar size="small" name={assignee?.displayName || null} label={getMemberName(assigneeId)} />
  );
}
