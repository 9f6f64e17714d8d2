import { useTranslation } from 'react-i18next';
import { ROLE_APPEARANCE } from '../../constants/appearance';
import { useFirmContext } from '../../context/SessionContext';
import { useFormatters } from '../../hooks/useFormatters';
import type { TeamMember } from '../../hooks/useTeamMembers';
import { AppText, Avatar, Chip, ListRow } from '../common';
import { useWorkloadText } from './useWorkloadText';

export function MemberRow({ member, onPress }: { member: TeamMember; onPress: () => void }) {
  const { t } = useTranslation(['team', 'common']);
  const { formatFullDate } = useFormatters();
  const { actor } = useFirmContext();
  const formatWorkload = useWorkloadText();
  const { name, role, active, status } = member;

  return (
    <ListRow
      leading={<Avatar name={member.displayName || null} />}
      title={member.id === actor.id ? t('self', { name }) : name}
      subtitle={formatWorkload(member.workload)}
      trailing={
        <Chip
          label={t(`common:role.${role}`)}
          colorVariant={active ? ROLE_APPEARANCE[role].colorVariant : 'grey'}
        />
      }
      onPress={onPress}
    >
      {status?.deletionDeadlineAt && (
        <AppText variant="label" tone="amber">
          {t('deletion.deadline', { date: formatFullDate(status.deletionDeadlineAt) })}
        </AppText>
      )}
    </ListRow>
  );
}
