import { useTranslation } from 'react-i18next';
import { completeDeletion } from '../../api/membersApi';
import { useSession } from '../../context/SessionContext';
import { useAction } from '../../hooks/useAction';
import { useMemberStatuses } from '../../hooks/useMemberStatuses';
import type { TeamMember } from '../../hooks/useTeamMembers';
import { ConfirmDialog } from '../common';

interface CompleteDeletionDialogProps {
  member: TeamMember;
  onDeleted: () => void;
  onClose: () => void;
}

export function CompleteDeletionDialog({
  member,
  onDeleted,
  onClose,
}: CompleteDeletionDialogProps) {
  const { t } = useTranslation(['team', 'common']);
  const { api, syncScheduler } = useSession();
  const { refetch } = useMemberStatuses();
  const deleteMember = useAction(() => completeDeletion(api, member.id), {
    onSuccess() {
      syncScheduler.requestSync();
      void refetch();
      onDeleted();
    },
  });

  return (
    <ConfirmDialog
      visible
      destructive
      icon="account-remove-outline"
      title={t('deletion.title', { name: member.name })}
      message={t('deletion.message')}
      confirmLabel={t('common:actions.delete')}
      loading={deleteMember.isPending}
      onConfirm={() => deleteMember.mutate()}
      onCancel={onClose}
    />
  );
}
