import type { Visit } from '@jurat/domain/model/fieldRecords';
import { useTranslation } from 'react-i18next';
import { isVisitOpen } from '../../../services/fieldRecords/visitSelectors';
import { Chip, ChipRow } from '../../common';
import { QueueStateChip } from '../../sync/QueueStateChip';
import type { FieldRecords } from '../fieldRecords';

export function VisitChips({ records, visit }: { records: FieldRecords; visit: Visit }) {
  const { t } = useTranslation('fieldRecords');
  const queueState = records.queueStates[visit.id];
  return (
    <ChipRow>
      {isVisitOpen(visit) && <Chip colorVariant="teal" label={t('visit.onSite')} />}
      {visit.retractedAt !== null && (
        <Chip icon="format-strikethrough-variant" label={t('visit.retracted')} />
      )}
      {visit.enteredAfterwards && <Chip icon="history" label={t('visit.enteredAfterwards')} />}
      {queueState && <QueueStateChip state={queueState} />}
    </ChipRow>
  );
}
