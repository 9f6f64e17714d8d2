import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckRow, Field, Icon, ListGroup, ListRow } from '../../common';
import type { FieldRecords } from '../fieldRecords';
import { PartySheet } from './PartySheet';

interface PresentPartiesFieldProps {
  records: FieldRecords;
  value: string[];
  onChange: (partyIds: string[]) => void;
}

export function PresentPartiesField({ records, value, onChange }: PresentPartiesFieldProps) {
  const { t } = useTranslation(['fieldRecords', 'common']);
  const [isAdding, setIsAdding] = useState(false);
  // A deleted party stays on the visits that list them, so that the author can still untick them.
  const [initialIds] = useState(value);
  const parties = records.rows.caseParties.filter(
    party => party.deletedAt === null || initialIds.includes(party.id),
  );

  function setPresence(partyId: string, isPresent: boolean) {
    const otherIds = value.filter(id => id !== partyId);
    onChange(isPresent ? [...otherIds, partyId] : otherIds);
  }

  return (
    <Field label={t('visit.present')}>
      <ListGroup>
        {parties.map(party => (
          <CheckRow
            key={party.id}
            title={party.name}
            subtitle={t(`common:partyRole.${party.role}`)}
            checked={value.includes(party.id)}
            onChange={isPresent => setPresence(party.id, isPresent)}
          />
        ))}
        <ListRow
          aria-label={t('parties.add')}
          title={t('parties.add')}
          titleTone="accent"
          leading={<Icon name="account-plus-outline" tone="accent" />}
          showChevron={false}
          onPress={() => setIsAdding(true)}
        />
      </ListGroup>
      {isAdding && (
        <PartySheet
          records={records}
          onSaved={partyId => setPresence(partyId, true)}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Field>
  );
}
