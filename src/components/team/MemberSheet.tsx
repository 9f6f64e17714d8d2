import { useTranslation } from 'react-i18next';
import { updateMember } from '../../api/membersApi';
import { useFirmContext } from '../../context/SessionContext';
import { showToast } from '../../context/toast';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMembershipAction } from '../../hooks/useMembershipAction';
import type { TeamMember } from '../../hooks/useTeamMembers';
import { Banner, Button, ConnectionBanner, ListGroup, ListRow, Sheet } from '../common';
import { RoleOptions } from './RoleOptions';
import { useWorkloadText } from './useWorkloadText';

export type MemberTask = 'deactivate' | 'reassign' | 'issueResetCode' | 'completeDeletion';

interface MemberSheetProps {
  member: TeamMember;
  onStartTask: (task: MemberTask) => void;
  onOpenCases: () => void;
  onClose: () => void;
}

export function MemberSheet({ member, onStartTask, onOpenCases, onClose }: MemberSheetProps) {
  const { t } = useTranslation('team');
  const { formatFullDate } = useFormatters();
  const isOnline = useIsOnline();
  const { name, active, status, workload } = member;
  const isActiveColleague = useFirmContext().actor.id !== member.id && active;
  const isDeactivated = !active && !member.deletedAt;
  const formatWorkload = useWorkloadText();
  const reactivate = useMembershipAction(api => updateMember(api, member.id, { active: true }), {
    onSuccess() {
      showToast({ type: 'success', message: t('reactivation.done', { name }) });
      onClose();
    },
  });

  return (
    <Sheet visible title={name} subtitle={status?.email} onClose={onClose}>
      <ConnectionBanner />
      {status?.deletionDeadlineAt && (
        <>
          <Banner
            colorVariant="amber"
            message={t('deletion.notice', {
              name,
              date: formatFullDate(status.deletionDeadlineAt),
            })}
          />
          <Button
            variant="danger"
            label={t('deletion.action')}
            disabled={!isOnline}
            onPress={() => onStartTask('completeDeletion')}
          />
        </>
      )}
      {active && <RoleOptions member={member} onChanged={onClose} />}
      <ListGroup>
        <ListRow
          icon="briefcase-outline"
          title={t('workload.viewCases')}
          subtitle={formatWorkload(workload)}
          disabled={workload.openCount === 0}
          onPress={onOpenCases}
        />
        {!active && workload.openCount > 0 && (
          <ListRow
            icon="account-arrow-right-outline"
            colorVariant="blue"
            title={t('reassignment.title', { count: workload.openCount })}
            onPress={() => onStartTask('reassign')}
          />
        )}
        {isActiveColleague && (
          <ListRow
            icon="lock-reset"
            colorVariant="teal"
            title={t('resetCode.action')}
            subtitle={t('resetCode.actionHint')}
            disabled={!isOnline}
            onPress={() => onStartTask('issueResetCode')}
          />
        )}
      </ListGroup>
      {isActiveColleague && (
        <Button
          variant="dangerText"
          label={t('deactivation.action')}
          disabled={!isOnline}
          onPress={() => onStartTask('deactivate')}
        />
      )}
      {isDeactivated && (
        <Button
          label={t('reactivation.action')}
          disabled={!isOnline}
          loading={reactivate.isPending}
          onPress={() => reactivate.mutate()}
        />
      )}
      {isDeactivated && !status?.deletionDeadlineAt && (
        <Button
          variant="dangerText"
          label={t('deletion.actionWithoutRequest')}
          disabled={!isOnline}
          onPress={() => onStartTask('completeDeletion')}
        />
      )}
    </Sheet>
  );
}
