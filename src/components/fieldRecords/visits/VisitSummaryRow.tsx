import { isCaseEditable } from '@jurat/domain/cases/transitions';
import { excludeRetracted } from '@jurat/domain/model/rowSet';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import { isVisitOpen } from '../../../services/fieldRecords/visitSelectors';
import { AppText, joinDetails, ListRow } from '../../common';
import { getVisitTextGroup, type FieldRecords } from '../fieldRecords';
import { ArriveLeaveButton } from './ArriveLeaveButton';
import { AttemptButton } from './AttemptButton';
import { getOutcomeAppearance } from './outcomeAppearance';
import { useVisitTexts } from './useVisitTexts';

export function VisitSummaryRow({ records }: { records: FieldRecords }) {
  const { t } = useTranslation(['fieldRecords', 'common']);
  const navigation = useNavigation();
  const { formatInlineDateTime, formatShortDate } = useFormatters();
  const { formatVisitTimes } = useVisitTexts(records);
  const { caseRow, rows } = records;
  const group = getVisitTextGroup(caseRow);
  const visits = excludeRetracted(rows.visits);
  const openVisit = visits.find(isVisitOpen);
  const lastVisit = visits.at(-1);
  const plannedVisitAt = isCaseEditable(caseRow) ? caseRow.plannedVisitAt : null;
  const RecordButton = caseRow.type === 'service' ? AttemptButton : ArriveLeaveButton;
  const isSiteWorkExpected =
    caseRow.withdrawnAt === null && (caseRow.status === 'assigned' || caseRow.status === 'on_site');
  const variant = isSiteWorkExpected || openVisit ? 'primary' : 'tonal';

  function getTexts(): { title: string; subtitle?: string } {
    if (!lastVisit) {
      return { title: t(`${group}.emptyTitle`) };
    }
    if (openVisit) {
      return { title: t('visit.inProgress'), subtitle: formatVisitTimes(openVisit) };
    }
    const title = t(`${group}.count`, { count: visits.length });
    if (lastVisit.outcome) {
      const outcome = t(`common:serviceOutcome.${lastVisit.outcome}`);
      return { title, subtitle: joinDetails([outcome, formatShortDate(lastVisit.arrivedAt)]) };
    }
    return { title, subtitle: plannedVisitAt ? undefined : formatVisitTimes(lastVisit) };
  }

  return (
    <ListRow
      {...getOutcomeAppearance(lastVisit?.outcome ?? null)}
      {...getTexts()}
      control={
        isCaseEditable(caseRow) && <RecordButton records={records} size="small" variant={variant} />
      }
      onPress={() => navigation.navigate('Visits', { caseId: caseRow.id })}
    >
      {plannedVisitAt !== null && (
        <AppText variant="secondary" tone="accent">
          {t('plan.summary', { time: formatInlineDateTime(plannedVisitAt) })}
        </AppText>
      )}
    </ListRow>
  );
}
