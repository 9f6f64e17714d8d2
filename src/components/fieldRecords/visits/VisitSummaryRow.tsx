import { excludeRetracted } from '@jurat/domain/model/rowSet';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import { isVisitOpen } from '../../../services/fieldRecords/visitSelectors';
import { AppText, ListRow } from '../../common';
import { getVisitTextGroup, isCaseEditable, joinDetails, type FieldRecords } from '../fieldRecords';
import { ArriveLeaveButton } from './ArriveLeaveButton';
import { AttemptButton } from './AttemptButton';
import { getOutcomeAppearance } from './outcomeAppearance';
import { useVisitTexts } from './useVisitTexts';

export function VisitSummaryRow({ records }: { records: FieldRecords }) {
  const { t } = useTranslation(['fieldRecords', 'common']);
  const navigation = useNavigation();
  const { formatDateTime, formatShortDate } = useFormatters();
  const { formatVisitTimes } = useVisitTexts(records);
  const { caseRow, rows } = records;
  const group = getVisitTextGroup(caseRow);
  const visits = excludeRetracted(rows.visits);
  const openVisit = visits.find(isVisitOpen);
  const currentVisit = openVisit ?? visits.at(-1);
  const RecordButton = caseRow.type === 'service' ? AttemptButton : ArriveLeaveButton;

  function getTexts(): { title: string; subtitle?: string } {
    if (!currentVisit) {
      return { title: t(`${group}.emptyTitle`) };
    }
    const { outcome, arrivedAt } = currentVisit;
    return {
      title: openVisit ? t('visit.inProgress') : t(`${group}.count`, { count: visits.length }),
      subtitle: outcome
        ? joinDetails([t(`common:serviceOutcome.${outcome}`), formatShortDate(arrivedAt)])
        : formatVisitTimes(currentVisit),
    };
  }

  return (
    <ListRow
      {...getOutcomeAppearance(currentVisit?.outcome ?? null)}
      {...getTexts()}
      control={isCaseEditable(caseRow) && <RecordButton records={records} size="small" />}
      onPress={() => navigation.navigate('Visits', { caseId: caseRow.id })}
    >
      {caseRow.plannedVisitAt !== null && isCaseEditable(caseRow) && (
        <AppText variant="secondary" tone="accent">
          {t('plan.summary', { time: formatDateTime(caseRow.plannedVisitAt) })}
        </AppText>
      )}
    </ListRow>
  );
}
