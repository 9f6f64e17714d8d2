import { isCaseEditable } from '@jurat/domain/cases/transitions';
import type { CaseParty } from '@jurat/domain/model/fieldRecords';
import { joinLines } from '@jurat/domain/reports/reportFormats';
import { useTranslation } from 'react-i18next';
import { AppText, ChipRow, joinDetails, ListRow } from '../../common';
import { QueueStateChip } from '../../sync/QueueStateChip';
import type { FieldRecords } from '../fieldRecords';

interface PartyRowProps {
  records: FieldRecords;
  party: CaseParty;
  onEdit: () => void;
}

export function PartyRow({ records, party, onEdit }: PartyRowProps) {
  const { t } = useTranslation();
  const queueState = records.queueStates[party.id];
  return (
    <ListRow
      icon="account-outline"
      title={party.name}
      subtitle={joinDetails([t(`partyRole.${party.role}`), joinLines(party.address)])}
      onPress={isCaseEditable(records.caseRow) ? onEdit : undefined}
    >
      {party.phone ? (
        <AppText variant="secondary" tone="muted">
          {party.phone}
        </AppText>
      ) : null}
      <ChipRow>{queueState && <QueueStateChip state={queueState} />}</ChipRow>
    </ListRow>
  );
}
