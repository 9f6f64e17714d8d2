import type { Case } from '@jurat/domain/model/case';
import type { Report } from '@jurat/domain/model/report';
import { findById, type RowSet } from '@jurat/domain/model/rowSet';
import { useNavigation } from '@react-navigation/native';
import { useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { loadRowSet } from '../../database/rowSets';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useReportNavigation } from '../../hooks/useReportNavigation';
import { CaseUnavailable } from '../caseDetail/CaseUnavailable';
import { EmptyState, ScrollScreen, SkeletonRows, StackHeader } from '../common';

export interface ReportContents {
  caseRow: Case;
  rows: RowSet;
  report: Report;
}

/** A whole screen, for the states in which there is no report to display. */
export function ReportFallback({ children }: { children: ReactNode }) {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  return (
    <ScrollScreen header={<StackHeader title={t('title')} onBack={navigation.goBack} />}>
      {children}
    </ScrollScreen>
  );
}

interface ReportLoaderProps {
  caseId: string;
  reportId: string;
  renderScreen: (contents: ReportContents) => ReactNode;
}

export function ReportLoader({ caseId, reportId, renderScreen }: ReportLoaderProps) {
  const { t } = useTranslation('reports');
  const { returnToReports } = useReportNavigation(caseId);
  // Not `useCaseRows`, whose cached rows predate what the editor has just written.
  const screenId = useId();
  const rows = useLocalQuery(['reportRows', screenId], database => loadRowSet(database, [caseId]));
  if (!rows) {
    return (
      <ReportFallback>
        <SkeletonRows />
      </ReportFallback>
    );
  }
  const [caseRow] = rows.cases;
  if (!caseRow) {
    return <CaseUnavailable />;
  }
  const report = findById(rows.reports, reportId);
  if (!report) {
    return (
      <ReportFallback>
        <EmptyState
          icon="file-search-outline"
          colorVariant="grey"
          title={t('missing.title')}
          message={t('missing.message')}
          action={{ label: t('missing.action'), onPress: returnToReports }}
        />
      </ReportFallback>
    );
  }
  return renderScreen({ caseRow, rows, report });
}
