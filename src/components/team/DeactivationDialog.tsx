import { findById } from '@jurat/domain/model/rowSet';
import { useTranslation } from 'react-i18next';
import { updateMember } from '../../api/membersApi';
import { useFormatters } from '../../hooks/useFormatters';
import { useMembershipAction } from '../../hooks/useMembershipAction';
import { useMemberStatuses } from '../../hooks/useMemberStatuses';
import type { TeamMember } from '../../hooks/useTeamMembers';
import { ConfirmDialog, ListGroup, ListRow } from '../common';

interface DeactivationDialogProps {
  member: TeamMember;
  onDeactivated: () => void;
  onClose: () => void;
}

/** Fetches the time again, because the team list may have been open for a while. */
function useLastSyncText(memberId: string): string {
  const { t } = useTranslation('team', { keyPrefix: 'lastSync' });
  const { formatDateTime } = useFormatters();
  const { statuses, isFetching } = useMemberStatuses();
  const status = findById(statuses, memberId);
  if (isFetching) {
    return t('checking');
  }
  if (!status) {
    return t('unknown');
  }
  return status.lastSyncedAt ? formatDateTime(status.lastSyncedAt) : t('never');
}

export function DeactivationDialog({ member, onDeactivated, onClose }: DeactivationDialogProps) {
  const { t } = useTranslation('team');
  const { name, workload } = member;
  const lastSyncText = useLastSyncText(member.id);
  const deactivate = useMembershipAction(api => updateMember(api, member.id, { active: false }), {
    onSuccess: onDeactivated,
  });

  return (
    <ConfirmDialog
      visible
      destructive
      title={t('deactivation.title', { name })}
      message={t('deactivation.message')}
      confirmLabel={t('deactivation.confirm')}
      loading={deactivate.isPending}
      onConfirm={() => deactivate.mutate()}
      onCancel={onClose}
    >
      <ListGroup>
        <ListRow
          icon="cloud-clock-outline"
          colorVariant="amber"
          title={t('lastSync.title')}
          subtitle={lastSyncText}
        />
        {workload.openCount > 0 && (
          <ListRow
            icon="briefcase-outline"
            title={t('workload.open', { count: workload.openCount })}
            subtitle={t('deactivation.reassignNext')}
          />
        )}
      </ListGroup>
    </ConfirmDialog>
  );
}
