import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFirmContext } from '../../context/SessionContext';
import { useAssigneeName } from '../../hooks/useAssigneeName';
import { FilterPill, IconTile, OptionSheet } from '../common';
import { useMemberOption } from './useMemberOption';

const ANY_ASSIGNEE = 'any';

interface AssigneeFilterPillProps {
  /** `null` keeps unassigned cases, and undefined keeps all. */
  value: string | null | undefined;
  /** The label while `value` is undefined. */
  placeholder?: string;
  onChange: (assigneeId: string | null | undefined) => void;
}

export function AssigneeFilterPill({ value, placeholder, onChange }: AssigneeFilterPillProps) {
  const { t } = useTranslation(['cases', 'common']);
  const { actor, members } = useFirmContext();
  const getAssigneeName = useAssigneeName();
  const buildOption = useMemberOption();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const activeColleagues = members.filter(member => member.active && member.id !== actor.id);
  const inactiveMembers = members.filter(member => !member.active);
  const options = [
    {
      value: ANY_ASSIGNEE,
      title: t('assignee.anyone'),
      leading: <IconTile icon="account-group-outline" />,
    },
    ...[actor, ...activeColleagues, null, ...inactiveMembers].map(buildOption),
  ];

  return (
    <>
      <FilterPill
        label={value === undefined ? (placeholder ?? t('assignee.label')) : getAssigneeName(value)}
        selected={value !== undefined}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        visible={isSheetVisible}
        title={t('assignee.label')}
        options={options}
        value={value === undefined ? ANY_ASSIGNEE : value}
        onSelect={assigneeId => onChange(assigneeId === ANY_ASSIGNEE ? undefined : assigneeId)}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
