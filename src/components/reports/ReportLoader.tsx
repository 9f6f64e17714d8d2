import type { Case } from '@jurat/domain/model/case';
import type { Report } from '@jurat/domain/model/report';
import { findById, type RowSet } from '@jurat/domain/model/rowSet';
import { useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { loadRowSet } from '../../database/rowSets';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useReportNavigation } from '../../hooks/useReportNavigation';
import { CaseUnavailable } from '../caseDetail/CaseUnavailable';
import { EmptyState, SkeletonRows } from '../common';
import { ReportFallback } from './ReportFallback';

export interface LoadedReport {
  caseRow: Case;
  rows: RowSet;
  report: Report;
}

interface ReportLoaderProps {
  caseId: string;
  reportId: string;
  renderScreen: (contents: LoadedReport) => ReactNode;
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
