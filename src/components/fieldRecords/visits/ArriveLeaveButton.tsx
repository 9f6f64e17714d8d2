import type { Visit } from '@jurat/domain/model/fieldRecords';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFirmContext, useSession } from '../../../context/SessionContext';
import { showToast } from '../../../context/toast';
import { useAction } from '../../../hooks/useAction';
import { useFormatters } from '../../../hooks/useFormatters';
import { useHasJustChanged } from '../../../hooks/useHasJustChanged';
import { recordArrival, recordDeparture } from '../../../services/fieldRecords/visitRecording';
import { findOpenVisit, isVisitStale } from '../../../services/fieldRecords/visitSelectors';
import { Button } from '../../common';
import type { RecordButtonProps } from './AttemptButton';
import { DepartureSheet } from './DepartureSheet';
import { useLocateVisitEvent } from './useLocateVisitEvent';

export function ArriveLeaveButton({ records, size, variant }: RecordButtonProps) {
  const { t } = useTranslation('fieldRecords');
  const navigation = useNavigation();
  const session = useSession();
  const { actor } = useFirmContext();
  const { formatTime } = useFormatters();
  const locateEvent = useLocateVisitEvent();
  const [isAskingDeparture, setIsAskingDeparture] = useState(false);
  const caseId = records.caseRow.id;
  const openVisit = findOpenVisit(records.rows.visits, actor.id);
  const hasJustChanged = useHasJustChanged(openVisit?.id);

  const startVisit = useAction(() => recordArrival(session, records.caseRow), {
    onSuccess(event) {
      locateEvent(event);
      showToast({
        type: 'success',
        message: t('visit.arrived', { time: formatTime(event.timestamp) }),
        action: {
          label: t('visit.presentPrompt'),
          onPress: () => navigation.navigate('Visits', { caseId, selectedVisitId: event.id }),
        },
      });
    },
  });
  const endVisit = useAction((visit: Visit) => recordDeparture(session, visit), {
    onSuccess(event) {
      locateEvent(event);
      setIsAskingDeparture(false);
      showToast({
        type: 'success',
        message: t('visit.left', { time: formatTime(event.timestamp) }),
      });
    },
  });

  function handlePress() {
    if (!openVisit) {
      startVisit.mutate();
    } else if (isVisitStale(openVisit, Date.now())) {
      setIsAskingDeparture(true);
    } else {
      endVisit.mutate(openVisit);
    }
  }

  const icon = openVisit ? 'exit-run' : 'map-marker-check-outline';
  return (
    <>
      <Button
        size={size}
        variant={variant}
        icon={size === 'small' ? undefined : icon}
        label={t(openVisit ? 'visit.leave' : 'visit.arrive')}
        disabled={hasJustChanged || startVisit.isPending || endVisit.isPending}
        onPress={handlePress}
      />
      {isAskingDeparture && openVisit && (
        <DepartureSheet visit={openVisit} onClose={() => setIsAskingDeparture(false)}>
          <Button
            variant="text"
            size="small"
            icon={icon}
            label={t('visit.leaveNow')}
            loading={endVisit.isPending}
            onPress={() => endVisit.mutate(openVisit)}
          />
        </DepartureSheet>
      )}
    </>
  );
}
