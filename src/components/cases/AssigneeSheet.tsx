import { canAssignTo } from '@jurat/domain/cases/permissions';
import { useTranslation } from 'react-i18next';
import { useFirmContext } from '../../context/SessionContext';
import { OptionSheet } from '../common';
import { useMemberOption } from './useMemberOption';

interface AssigneeSheetProps {
  visible: boolean;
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

/** Offers the active members to whom the signed-in member may assign a case. */
export function AssigneeSheet({
  title,
  value,
  allowUnassigned,
  excludedMemberId,
  ...sheetProps
}: AssigneeSheetProps) {
  const { t } = useTranslation('cases');
  const { actor, members } = useFirmContext();
  const buildOption = useMemberOption();
  const options = members
    .filter(({ id, active }) => active && id !== excludedMemberId && canAssignTo(actor, id))
    .map(buildOption);
  if (allowUnassigned ?? canAssignTo(actor, null)) {
    options.push(buildOption(null));
  }

  return (
    <OptionSheet
      title={title ?? t('assignee.label')}
      options={options}
      value={value}
      {...sheetProps}
    />
  );
}
