import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  ConnectionBanner,
  ScrollScreen,
  SkeletonRows,
  StackHeader,
} from '../components/common';
import { FirmInvitationCard } from '../components/team/FirmInvitationCard';
import { MemberOverlays } from '../components/team/MemberOverlays';
import { MemberSections } from '../components/team/MemberSections';
import { useFirmContext, useSession } from '../context/SessionContext';
import { useTeamMembers } from '../hooks/useTeamMembers';
import type { MainScreenProps } from '../types/navigation';

export function TeamScreen({ navigation }: MainScreenProps<'Team'>) {
  const { t } = useTranslation('team');
  const { syncScheduler } = useSession();
  const { inviteCode } = useFirmContext().firm;
  const members = useTeamMembers();
  const [selectedMemberId, setSelectedMemberId] = useState<string | null>(null);
  const selectedMember = members?.find(member => member.id === selectedMemberId);

  // An admin often comes here to give a role to someone who joined seconds ago.
  useEffect(() => syncScheduler.requestSync(), [syncScheduler]);

  return (
    <ScrollScreen header={<StackHeader title={t('title')} onBack={navigation.goBack} />}>
      <ConnectionBanner />
      {inviteCode ? (
        <FirmInvitationCard inviteCode={inviteCode} />
      ) : (
        <Banner message={t('invite.disabled')} />
      )}
      {members ? (
        <MemberSections members={members} onSelect={setSelectedMemberId} />
      ) : (
        <SkeletonRows rowCount={3} />
      )}
      {selectedMember && (
        <MemberOverlays
          member={selectedMember}
          onOpenCases={() =>
            navigation.popTo('Tabs', { screen: 'Cases', params: { assigneeId: selectedMember.id } })
          }
          onClose={() => setSelectedMemberId(null)}
        />
      )}
    </ScrollScreen>
  );
}
