import { isCaseEditable } from '@jurat/domain/cases/transitions';
import { findLatestReport } from '@jurat/domain/reports/reportSelectors';
import { useTranslation } from 'react-i18next';
import { BottomBar, Button, Screen, StackHeader } from '../components/common';
import { ReviewOffer } from '../components/reports/finalise/ReviewOffer';
import { ReportLoader, type LoadedReport } from '../components/reports/ReportLoader';
import { useReportLabels } from '../components/reports/useReportLabels';
import { PdfActions } from '../components/reports/view/PdfActions';
import { ReportPage } from '../components/reports/view/ReportPage';
import { RestoreButton } from '../components/reports/view/RestoreButton';
import { useReportNavigation } from '../hooks/useReportNavigation';
import type { MainScreenProps } from '../types/navigation';

export function ReportViewScreen({ navigation, route }: MainScreenProps<'ReportView'>) {
  const { t } = useTranslation(['reports', 'common']);
  const { caseId, reportId, offersReview } = route.params;
  const { openEditor } = useReportNavigation(caseId);
  const { formatReference } = useReportLabels();

  function renderScreen(contents: LoadedReport) {
    const { caseRow, rows, report } = contents;
    const canEdit = isCaseEditable(caseRow) && findLatestReport(rows.reports) === report;
    const Actions = report.draftState === 'superseded' ? RestoreButton : PdfActions;
    return (
      <Screen
        header={
          <StackHeader
            title={t('versionTitle', { version: report.version })}
            subtitle={formatReference(caseRow)}
            onBack={navigation.goBack}
            right={
              canEdit && (
                <Button
                  variant="tonal"
                  size="small"
                  label={t('common:actions.edit')}
                  onPress={openEditor}
                />
              )
            }
          />
        }
        footer={
          <BottomBar>
            <Actions {...contents} />
          </BottomBar>
        }
      >
        <ReportPage {...contents} />
        {offersReview && report.status === 'final' && caseRow.status === 'drafting' && (
          <ReviewOffer
            report={report}
            onClose={() => navigation.setParams({ offersReview: false })}
          />
        )}
      </Screen>
    );
  }

  return (
    <ReportLoader key={reportId} caseId={caseId} reportId={reportId} renderScreen={renderScreen} />
  );
}
