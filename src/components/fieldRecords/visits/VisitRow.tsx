import type { Visit } from '@jurat/domain/model/fieldRecords';
import { joinLines } from '@jurat/domain/reports/reportFormats';
import { useTranslation } from 'react-i18next';
import { SIZES } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { findVisitPhoto, getVisitNumber } from '../../../services/fieldRecords/visitSelectors';
import { AppText, joinDetails, ListRow } from '../../common';
import { PhotoThumbnail } from '../../media/PhotoThumbnail';
import type { FieldRecords } from '../fieldRecords';
import { getOutcomeAppearance } from './outcomeAppearance';
import { useVisitTexts } from './useVisitTexts';
import { VisitChips } from './VisitChips';

interface VisitRowProps {
  records: FieldRecords;
  visit: Visit;
  onPress: () => void;
}

export function VisitRow({ records, visit, onPress }: VisitRowProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const texts = useVisitTexts(records);
  const { outcome } = visit;
  const isRetracted = visit.retractedAt !== null;
  const { icon, colorVariant } = getOutcomeAppearance(outcome);
  const photo = outcome && findVisitPhoto(records.rows.photos, visit);
  const names = texts.formatRecipient(visit) || texts.formatPresentParties(visit);
  const otherAddress = visit.address !== records.caseRow.address && joinLines(visit.address);
  const details = joinDetails([otherAddress, names]);
  const title = outcome
    ? joinDetails([getVisitNumber(records.rows.visits, visit), t(`serviceOutcome.${outcome}`)])
    : texts.formatVisitName(visit);
  const times = outcome ? formatDateTime(visit.arrivedAt) : texts.formatVisitTimes(visit);

  return (
    <ListRow
      icon={icon}
      colorVariant={isRetracted ? 'grey' : colorVariant}
      title={title}
      titleTone={isRetracted ? 'muted' : 'default'}
      subtitle={joinDetails([times, texts.formatLocation(visit.arrivalCoordinates)])}
      isStruckThrough={isRetracted}
      trailing={photo && <PhotoThumbnail photo={photo} size={SIZES.touchTarget} />}
      onPress={onPress}
    >
      {details && !isRetracted ? (
        <AppText variant="secondary" tone="muted" numberOfLines={2}>
          {details}
        </AppText>
      ) : null}
      <VisitChips records={records} visit={visit} />
    </ListRow>
  );
}
