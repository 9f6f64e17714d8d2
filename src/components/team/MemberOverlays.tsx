import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../context/toast';
import type { TeamMember } from '../../hooks/useTeamMembers';
import { CompleteDeletionDialog } from './CompleteDeletionDialog';
import { DeactivationDialog } from './DeactivationDialog';
import { MemberSheet, type MemberTask } from './MemberSheet';
import { ReassignmentSheet } from './ReassignmentSheet';
import { ResetCodeSheet } from './ResetCodeSheet';

interface MemberOverlaysProps {
  member: TeamMember;
  onOpenCases: () => void;
  onClose: () => void;
}

/** Shows the member's sheet, or the overlay of the task that was started from it. */
export function MemberOverlays({ member, onOpenCases, onClose }: MemberOverlaysProps) {
  const { t } = useTranslation('team');
  const [task, setTask] = useState<MemberTask | null>(null);

  function handleAccessEnded(message: string) {
    if (member.workload.openCount > 0) {
      // A toast would cover the title of the sheet, which already confirms the change.
      setTask('reassign');
    } else {
      showToast({ type: 'success', message });
      onClose();
    }
  }

  switch (task) {
    case null:
      return (
        <MemberSheet
          member={member}
          onStartTask={setTask}
          onOpenCases={onOpenCases}
          onClose={onClose}
        />
      );
    case 'deactivate':
      return (
        <DeactivationDialog
          member={member}
          onDeactivated={() => handleAccessEnded(t('deactivation.done', { name: member.name }))}
          onClose={onClose}
        />
      );
    case 'completeDeletion':
      return (
        <CompleteDeletionDialog
          member={member}
          onDeleted={() => handleAccessEnded(t('deletion.done'))}
          onClose={onClose}
        />
      );
    case 'reassign':
      return <ReassignmentSheet member={member} onClose={onClose} />;
    case 'issueResetCode':
      return <ResetCodeSheet member={member} onClose={onClose} />;
  }
}
