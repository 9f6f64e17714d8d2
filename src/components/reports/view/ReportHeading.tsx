import { getReportTitle } from '@jurat/domain/reports/reportSections';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FONTS, SPACING } from '../../../constants/theme';
import { useFirmContext } from '../../../context/SessionContext';
import { AppText, Banner, Button, Divider } from '../../common';
import { DraftAlert, needsAlert } from '../DraftAlert';
import { ReportChips } from '../ReportChips';
import type { LoadedReport } from '../ReportLoader';
import { useReportLabels } from '../useReportLabels';

export function ReportHeading({ caseRow, rows, report }: LoadedReport) {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const { firm } = useFirmContext();
  const { formatByline } = useReportLabels();
  const { id: reportId, caseId, version } = report;

  return (
    <View style={styles.heading}>
      {rows.reports.filter(needsAlert).map(draft => (
        <DraftAlert key={draft.id} draft={draft} />
      ))}
      {report.draftState === 'superseded' && (
        <Banner icon="history" message={t('view.superseded')} />
      )}
      <ReportChips report={report} />
      <View>
        <AppText role="heading" variant="title" style={styles.title}>
          {getReportTitle(
            report.approvedLabels?.caseType ?? caseRow.type,
            report.approvedLabels?.language ?? firm.language,
          )}
        </AppText>
        <AppText variant="secondary" tone="muted">
          {formatByline(report)}
        </AppText>
        {version > 1 && (
          <Button
            variant="text"
            size="small"
            icon="file-compare"
            label={t('view.changes', { version: version - 1 })}
            onPress={() => navigation.navigate('ReportChanges', { caseId, reportId })}
            style={styles.changesLink}
          />
        )}
      </View>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
  title: { fontFamily: FONTS.serifSemibold },
  changesLink: { alignSelf: 'flex-start', marginBottom: -SPACING.sm },
});
