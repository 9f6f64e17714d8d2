import type { Coordinates, Visit } from '@jurat/domain/model/fieldRecords';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import { isVisitOpen } from '../../../services/fieldRecords/visitSelectors';
import { Button, joinDetails, ListGroup, ListRow } from '../../common';
import type { FieldRecords } from '../fieldRecords';
import { DepartureSheet } from './DepartureSheet';
import { getOutcomeAppearance } from './outcomeAppearance';
import { useVisitTexts } from './useVisitTexts';

interface VisitFactsProps {
  records: FieldRecords;
  visit: Visit;
  canEdit: boolean;
}

export function VisitFacts({ records, visit, canEdit }: VisitFactsProps) {
  const { t } = useTranslation(['fieldRecords', 'common']);
  const { formatCoordinates, formatDateTime } = useFormatters();
  const { formatLocation, formatRecipient } = useVisitTexts(records);
  const [isAskingDeparture, setIsAskingDeparture] = useState(false);
  const isStruckThrough = visit.retractedAt !== null;

  function getEventRowProps(label: string, timestamp: string, coordinates: Coordinates | null) {
    const degrees = coordinates && formatCoordinates(coordinates.lat, coordinates.lng);
    return {
      title: joinDetails([label, formatDateTime(timestamp)]),
      subtitle: joinDetails([degrees, formatLocation(coordinates)]),
      isStruckThrough,
    };
  }

  return (
    <>
      <ListGroup>
        {visit.outcome && (
          <ListRow
            title={t(`common:serviceOutcome.${visit.outcome}`)}
            subtitle={formatRecipient(visit)}
            isStruckThrough={isStruckThrough}
            {...getOutcomeAppearance(visit.outcome)}
          />
        )}
        <ListRow
          icon="map-marker-check-outline"
          colorVariant="teal"
          {...getEventRowProps(t('visit.arrival'), visit.arrivedAt, visit.arrivalCoordinates)}
        />
        {visit.leftAt !== null && (
          <ListRow
            icon="exit-run"
            colorVariant="teal"
            {...getEventRowProps(t('visit.departure'), visit.leftAt, visit.departureCoordinates)}
          />
        )}
        {isVisitOpen(visit) && (
          <ListRow
            icon="exit-run"
            colorVariant="grey"
            title={t('visit.departure')}
            subtitle={t('visit.noDeparture')}
            control={
              canEdit && (
                <Button
                  variant="text"
                  size="small"
                  label={t('visit.enterDeparture')}
                  onPress={() => setIsAskingDeparture(true)}
                />
              )
            }
          />
        )}
        {!canEdit && visit.address !== '' && (
          <ListRow
            icon="map-marker-outline"
            colorVariant="grey"
            title={t('visit.address')}
            subtitle={visit.address}
            isStruckThrough={isStruckThrough}
          />
        )}
      </ListGroup>
      {isAskingDeparture && (
        <DepartureSheet visit={visit} onClose={() => setIsAskingDeparture(false)} />
      )}
    </>
  );
}
