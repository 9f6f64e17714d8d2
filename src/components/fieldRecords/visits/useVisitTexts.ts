import type { Coordinates, Visit } from '@jurat/domain/model/fieldRecords';
import { findById } from '@jurat/domain/model/rowSet';
import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import { getVisitNumber } from '../../../services/fieldRecords/visitSelectors';
import { usePhotoTexts } from '../../media/usePhotoTexts';
import { getVisitTextGroup, type FieldRecords } from '../fieldRecords';

export function useVisitTexts({ caseRow, rows }: FieldRecords) {
  const { t } = useTranslation(['fieldRecords', 'media']);
  const { formatDateTime, formatTimeRange } = useFormatters();
  const { formatAccuracy } = usePhotoTexts();

  /** "Visit 2" or "Attempt 2", without the number once retracted. */
  function formatVisitName(visit: Visit): string {
    const group = getVisitTextGroup(caseRow);
    const visitNumber = getVisitNumber(rows.visits, visit);
    return visitNumber ? t(`${group}.numbered`, { visitNumber }) : t(`${group}.unnumbered`);
  }

  /** "Today, 09:02–10:15", or the arrival alone. */
  function formatVisitTimes({ arrivedAt, leftAt }: Visit): string {
    const arrival = formatDateTime(arrivedAt);
    if (leftAt === null) {
      return arrival;
    }
    return isSameDay(arrivedAt, leftAt)
      ? formatTimeRange(arrivedAt, leftAt)
      : `${arrival} – ${formatDateTime(leftAt)}`;
  }

  /** "±6 m" or "No location". */
  function formatLocation(coordinates: Coordinates | null): string {
    return coordinates ? formatAccuracy(coordinates.accuracyM) : t('media:noLocation');
  }

  /** "Helen Price (Spouse)", or '' if there is no recipient. */
  function formatRecipient({ recipientPartyId, recipientCapacity }: Visit): string {
    const name = findById(rows.caseParties, recipientPartyId)?.name ?? '';
    return name && recipientCapacity ? `${name} (${recipientCapacity})` : name;
  }

  /** "With Ana Reyes, Tom Hale", or '' if nobody was present. */
  function formatPresentParties({ presentPartyIds }: Visit): string {
    const names = presentPartyIds
      .flatMap(id => findById(rows.caseParties, id)?.name ?? [])
      .join(', ');
    return names && t('visit.presentNames', { names });
  }

  return {
    formatLocation,
    formatPresentParties,
    formatRecipient,
    formatVisitName,
    formatVisitTimes,
  };
}
