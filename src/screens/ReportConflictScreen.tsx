import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/common';
import { ConflictComparison } from '../components/reports/conflict/ConflictComparison';
import { ReportFallback } from '../components/reports/ReportFallback';
import { ReportLoader, type LoadedReport } from '../components/reports/ReportLoader';
import { useReportNavigation } from '../hooks/useReportNavigation';
import type { MainScreenProps } from '../types/navigation';

export function ReportConflictScreen({ route }: MainScreenProps<'ReportConflict'>) {
  const { t } = useTranslation('reports');
  const { returnToReports } = useReportNavigation(route.params.caseId);

  function renderScreen(contents: LoadedReport) {
    if (contents.report.draftState === 'conflict') {
      return <ConflictComparison {...contents} />;
    }
    return (
      <ReportFallback>
        <EmptyState
          icon="check-circle-outline"
          colorVariant="green"
          title={t('conflict.settledTitle')}
          message={t('conflict.settledMessage')}
          action={{ label: t('missing.action'), onPress: returnToReports }}
        />
      </ReportFallback>
    );
  }

  return <ReportLoader {...route.params} renderScreen={renderScreen} />;
}
