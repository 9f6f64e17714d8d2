import { findById } from '@jurat/domain/model/rowSet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../common';
import { getVisitTextGroup, type FieldRecords } from '../fieldRecords';
import { RecordListScreen } from '../RecordListScreen';
import { ArriveLeaveButton } from './ArriveLeaveButton';
import { AttemptButton } from './AttemptButton';
import { AttemptSheet } from './AttemptSheet';
import { PastVisitSheet } from './PastVisitSheet';
import { VisitListHeader } from './VisitListHeader';
import { VisitRow } from './VisitRow';
import { VisitSheet } from './VisitSheet';

interface VisitListProps {
  records: FieldRecords;
  selectedVisitId: string | undefined;
  onSelectVisit: (visitId: string | undefined) => void;
}

export function VisitList({ records, selectedVisitId, onSelectVisit }: VisitListProps) {
  const { t } = useTranslation('fieldRecords');
  const [isAddingPastVisit, setIsAddingPastVisit] = useState(false);
  const pastSheetProps = { records, onClose: () => setIsAddingPastVisit(false) };
  const isService = records.caseRow.type === 'service';
  const group = getVisitTextGroup(records.caseRow);
  const selectedVisit = findById(records.rows.visits, selectedVisitId ?? null);

  return (
    <>
      <RecordListScreen
        records={records}
        title={t(`${group}.title`)}
        summary={<VisitListHeader records={records} />}
        listRows={records.rows.visits}
        renderRow={visit => (
          <VisitRow records={records} visit={visit} onPress={() => onSelectVisit(visit.id)} />
        )}
        emptyState={{
          icon: isService ? 'door-closed' : 'map-marker-outline',
          title: t(`${group}.emptyTitle`),
          message: t(`${group}.emptyMessage`),
        }}
        actions={
          <>
            {isService ? (
              <AttemptButton records={records} />
            ) : (
              <ArriveLeaveButton records={records} />
            )}
            <Button
              variant="text"
              size="small"
              icon="history"
              label={t(`${group}.addPast`)}
              onPress={() => setIsAddingPastVisit(true)}
            />
          </>
        }
      />
      {isAddingPastVisit && isService && <AttemptSheet enteredAfterwards {...pastSheetProps} />}
      {isAddingPastVisit && !isService && <PastVisitSheet {...pastSheetProps} />}
      {selectedVisit && (
        <VisitSheet
          key={selectedVisit.id}
          records={records}
          visit={selectedVisit}
          onClose={() => onSelectVisit(undefined)}
        />
      )}
    </>
  );
}
