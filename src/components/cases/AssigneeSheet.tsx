import { canAssignTo } from '@jurat/domain/cases/permissions';
import { useTranslation } from 'react-i18next';
import { useFirmContext } from '../../context/SessionContext';
import { useWorkloads } from '../../hooks/useWorkloads';
import { OptionSheet, type SheetOption } from '../common';
import { useWorkloadText } from '../team/useWorkloadText';
import { useMemberOption } from './useMemberOption';

interface AssigneeSheetProps {
  title?: string;
  subtitle?: string;
  /** The current assignee's id, `null` for an unassigned case, or undefined to tick no option. */
  value?: string | null;
  /** Whether "Unassigned" is an option. By default it is for clerks and admins. */
  allowUnassigned?: boolean;
  excludedMemberId?: string;
  onSelect: (assigneeId: string | null) => void;
  onClose: () => void;
}

/**
 * Offers the active members to whom the signed-in member may assign a case, with their workloads.
 * Mounted only while it is open, since it counts every open case.
 */
export function AssigneeSheet({
  title,
  value,
  allowUnassigned,
  excludedMemberId,
  ...sheetProps
}: AssigneeSheetProps) {
  const { t } = useTranslation(['cases', 'common']);
  const { actor, members } = useFirmContext();
  const buildOption = useMemberOption();
  const getWorkload = useWorkloads();
  const formatWorkload = useWorkloadText();
  if (!getWorkload) {
    return null;
  }

  const options: SheetOption<string | null>[] = members
    .filter(({ id, active }) => active && id !== excludedMemberId && canAssignTo(actor, id))
    .map(member => ({
      ...buildOption(member),
      description: `${t(`common:role.${member.role}`)} · ${formatWorkload(getWorkload(member.id))}`,
    }));
  if (allowUnassigned ?? canAssignTo(actor, null)) {
    options.push(buildOption(null));
  }

  return (
    <OptionSheet
      visible
      title={title ?? t('assignee.label')}
      options={options}
      value={value}
      {...sheetProps}
    />
  );
}
