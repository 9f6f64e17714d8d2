import type { CaseParty } from '@jurat/domain/model/fieldRecords';
import { excludeDeleted } from '@jurat/domain/model/rowSet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../common';
import type { FieldRecords } from '../fieldRecords';
import { RecordListScreen } from '../RecordListScreen';
import { PartyRow } from './PartyRow';
import { PartySheet } from './PartySheet';

export function PartyList({ records }: { records: FieldRecords }) {
  const { t } = useTranslation('fieldRecords');
  const [sheet, setSheet] = useState<{ party?: CaseParty } | null>(null);

  return (
    <>
      <RecordListScreen
        records={records}
        title={t('parties.title')}
        listRows={excludeDeleted(records.rows.caseParties)}
        renderRow={party => (
          <PartyRow records={records} party={party} onEdit={() => setSheet({ party })} />
        )}
        emptyState={{
          icon: 'account-multiple-outline',
          title: t('parties.emptyTitle'),
          message: t('parties.emptyMessage'),
        }}
        actions={
          <Button
            icon="account-plus-outline"
            label={t('parties.add')}
            onPress={() => setSheet({})}
          />
        }
      />
      {sheet && <PartySheet records={records} party={sheet.party} onClose={() => setSheet(null)} />}
    </>
  );
}
