import { excludeRetracted } from '@jurat/domain/model/rowSet';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../context/SessionContext';
import { showToast } from '../../../context/toast';
import { useAction } from '../../../hooks/useAction';
import { useSheetDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useLiveLocation } from '../../../hooks/useLiveLocation';
import { useNewRowId } from '../../../hooks/useNewRowId';
import { useCaseRetention } from '../../../hooks/useRetainedCaseRows';
import { useToday } from '../../../hooks/useToday';
import { recordAttempt, type Attempt } from '../../../services/fieldRecords/attemptRecording';
import { listPartiesByRole } from '../../../services/fieldRecords/parties';
import { Button, DiscardDialog, Sheet } from '../../common';
import { AccessRemovedBanner } from '../AccessRemovedBanner';
import type { FieldRecords } from '../fieldRecords';
import { AttemptFields } from './AttemptFields';
import { DateTimeField } from './DateTimeField';
import { getTimestamp } from './localDateTime';
import { LocationChip } from './LocationChip';
import { getRecipientFields, useAttemptForm, type AttemptValues } from './useAttemptForm';
import { useLocateVisitEvent } from './useLocateVisitEvent';

interface AttemptSheetProps {
  records: FieldRecords;
  /** Asks for the time, and records no coordinates. */
  enteredAfterwards?: boolean;
  onClose: () => void;
}

export function AttemptSheet({
  records: { caseRow, rows },
  enteredAfterwards = false,
  onClose,
}: AttemptSheetProps) {
  const { t } = useTranslation('fieldRecords');
  const session = useSession();
  useCaseRetention();
  const today = useToday();
  const location = useLiveLocation(!enteredAfterwards);
  const locateEvent = useLocateVisitEvent();
  const visitKey = { id: useNewRowId(), caseId: caseRow.id };
  const visitNumber = excludeRetracted(rows.visits).length + 1;
  const addressees = listPartiesByRole(rows.caseParties, 'addressee');
  const { control, formState, handleSubmit } = useAttemptForm(addressees, enteredAfterwards);
  const guard = useSheetDiscardGuard(formState.isDirty, onClose);

  const saveAttempt = useAction((attempt: Attempt) => recordAttempt(session, attempt), {
    onSuccess(_result, { arrivedAt, arrivalCoordinates }) {
      if (!enteredAfterwards && !arrivalCoordinates && location.status !== 'denied') {
        locateEvent({ ...visitKey, field: 'arrivalCoordinates', timestamp: arrivedAt });
      }
      showToast({ type: 'success', message: t('attempts.saved') });
      onClose();
    },
  });

  function submitAttempt(values: AttemptValues) {
    saveAttempt.mutate({
      ...visitKey,
      ...getRecipientFields(values),
      address: caseRow.address,
      outcome: values.outcome,
      arrivedAt: values.arrival ? getTimestamp(values.arrival) : new Date().toISOString(),
      arrivalCoordinates: location.getFreshCoordinates(),
      enteredAfterwards,
    });
  }

  const headerProps = enteredAfterwards
    ? { title: t('attempts.pastTitle'), subtitle: t('visit.pastHint') }
    : {
        title: t('attempts.numbered', { visitNumber }),
        headerRight: <LocationChip location={location} />,
      };
  return (
    <>
      <Sheet
        visible
        largeTitle
        onClose={guard.requestClose}
        footer={
          <Button
            label={t('attempts.save')}
            loading={saveAttempt.isPending}
            onPress={handleSubmit(submitAttempt)}
          />
        }
        {...headerProps}
      >
        <AccessRemovedBanner caseId={caseRow.id} />
        {enteredAfterwards && (
          <DateTimeField
            control={control}
            name="arrival"
            label={t('plan.dateAndTime')}
            maxDate={today}
          />
        )}
        <AttemptFields control={control} parties={rows.caseParties} />
      </Sheet>
      <DiscardDialog {...guard.dialogProps} />
    </>
  );
}
