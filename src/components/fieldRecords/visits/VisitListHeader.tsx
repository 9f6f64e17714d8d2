import { isCaseEditable } from '@jurat/domain/cases/transitions';
import type { CaseParty } from '@jurat/domain/model/fieldRecords';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import { listPartiesByRole } from '../../../services/fieldRecords/parties';
import { ListGroup, ListRow } from '../../common';
import type { FieldRecords } from '../fieldRecords';
import { PartyRow } from '../parties/PartyRow';
import { PartySheet } from '../parties/PartySheet';
import { PlanVisitSheet } from './PlanVisitSheet';

/** The addressees of a service of documents, and the planned visit. */
export function VisitListHeader({ records }: { records: FieldRecords }) {
  const { t } = useTranslation('fieldRecords');
  const { formatDateTime } = useFormatters();
  const [partySheet, setPartySheet] = useState<{ party?: CaseParty } | null>(null);
  const [isPlanning, setIsPlanning] = useState(false);
  const { caseRow, rows } = records;
  const { plannedVisitAt } = caseRow;
  const isEditable = isCaseEditable(caseRow);
  const isService = caseRow.type === 'service';
  const addressees = isService ? listPartiesByRole(rows.caseParties, 'addressee') : [];

  if (!isEditable && addressees.length === 0) {
    return null;
  }
  return (
    <>
      <ListGroup>
        {addressees.map(party => (
          <PartyRow
            key={party.id}
            records={records}
            party={party}
            onEdit={() => setPartySheet({ party })}
          />
        ))}
        {isService && addressees.length === 0 && (
          <ListRow
            icon="account-plus-outline"
            title={t('parties.addAddressee')}
            subtitle={t('parties.addAddresseeHint')}
            onPress={() => setPartySheet({})}
          />
        )}
        {isEditable && (
          <ListRow
            icon="calendar-clock-outline"
            colorVariant="blue"
            title={t(plannedVisitAt ? 'plan.title' : 'plan.action')}
            subtitle={plannedVisitAt ? formatDateTime(plannedVisitAt) : undefined}
            onPress={() => setIsPlanning(true)}
          />
        )}
      </ListGroup>
      {partySheet && (
        <PartySheet
          records={records}
          party={partySheet.party}
          onClose={() => setPartySheet(null)}
        />
      )}
      {isPlanning && <PlanVisitSheet caseRow={caseRow} onClose={() => setIsPlanning(false)} />}
    </>
  );
}
