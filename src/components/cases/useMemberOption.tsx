import type { Member } from '@jurat/domain/model/firm';
import { useTranslation } from 'react-i18next';
import { useFirmContext } from '../../context/SessionContext';
import { useMemberName } from '../../hooks/useMemberName';
import { Avatar, type SheetOption } from '../common';

/** Returns a function that builds the sheet option of a member, or "Unassigned" for `null`. */
export function useMemberOption(): (member: Member | null) => SheetOption<string | null> {
  const { t } = useTranslation(['cases', 'common']);
  const { actor } = useFirmContext();
  const getMemberName = useMemberName();
  return member => {
    if (member === null) {
      return { value: null, title: t('common:unassigned'), leading: <Avatar name={null} /> };
    }
    const name = getMemberName(member.id);
    return {
      value: member.id,
      title: member.id === actor.id ? t('assignee.self', { name }) : name,
      description: member.active ? t(`common:role.${member.role}`) : t('assignee.deactivated'),
      leading: <Avatar name={member.displayName || null} />,
    };
  };
}
