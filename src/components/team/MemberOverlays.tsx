import { useState } from 'react';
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
  const [task, setTask] = useState<MemberTask | null>(null);
  const offerReassignment = member.workload.openCount > 0 ? () => setTask('reassign') : onClose;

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
        <DeactivationDialog member={member} onDeactivated={offerReassignment} onClose={onClose} />
      );
    case 'completeDeletion':
      return (
        <CompleteDeletionDialog member={member} onDeleted={offerReassignment} onClose={onClose} />
      );
    case 'reassign':
      return <ReassignmentSheet member={member} onClose={onClose} />;
    case 'issueResetCode':
      return <ResetCodeSheet member={member} onClose={onClose} />;
  }
}
