import type { CaseParty, Visit } from '@jurat/domain/model/fieldRecords';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../context/SessionContext';
import { DestructiveButton } from '../../common';

interface RemovePartyButtonProps {
  party: CaseParty;
  visits: Visit[];
  onRemoved: () => void;
}

export function RemovePartyButton({
  party: { id, caseId, name },
  visits,
  onRemoved,
}: RemovePartyButtonProps) {
  const { t } = useTranslation(['fieldRecords', 'common']);
  const { writer } = useSession();
  const hasVisit = visits.some(
    visit => visit.recipientPartyId === id || visit.presentPartyIds.includes(id),
  );
  return (
    <DestructiveButton
      icon="account-remove-outline"
      label={t('parties.remove.action')}
      dialog={{
        title: t('parties.remove.title', { name }),
        message: t(hasVisit ? 'parties.remove.visitMessage' : 'parties.remove.message'),
        confirmLabel: t('common:actions.remove'),
      }}
      onConfirm={() => writer.commitMutation('party.delete', { id, caseId })}
      onSuccess={onRemoved}
    />
  );
}
