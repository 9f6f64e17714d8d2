import type { Report } from '@jurat/domain/model/report';
import { listFinalReports } from '@jurat/domain/reports/reportSelectors';
import { useTranslation } from 'react-i18next';
import type { CaseContents, CaseSection, CaseSectionItem } from '../caseDetail/caseSectionTypes';
import { EmptyState, SectionLabel } from '../common';
import { DraftAlert, needsAlert } from './DraftAlert';
import { ReportCard } from './ReportCard';
import { ReportsActions } from './ReportsActions';

function ReportsEmptyState({ isArchived }: { isArchived: boolean }) {
  const { t } = useTranslation('reports');
  return (
    <EmptyState
      compact
      icon="file-document-edit-outline"
      title={t(isArchived ? 'section.archivedTitle' : 'section.emptyTitle')}
      message={t(isArchived ? 'section.archivedMessage' : 'section.emptyMessage')}
    />
  );
}

function SupersededLabel() {
  const { t } = useTranslation('reports');
  return <SectionLabel label={t('section.earlierTexts')} />;
}

/** Latest first. A conflict draft that was chosen is superseded by its own copy, so it is omitted. */
function listSupersededDrafts(reports: Report[]): Report[] {
  const isSuperseded = (report: Report) => report.draftState === 'superseded';
  const bodiesInUse = reports.filter(report => !isSuperseded(report)).map(({ body }) => body);
  return reports
    .filter(report => isSuperseded(report) && !bodiesInUse.includes(report.body))
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
}

function buildItems({ caseRow, rows: { reports }, queueStates }: CaseContents): CaseSectionItem[] {
  const isArchived = caseRow.status === 'archived';
  if (reports.length === 0) {
    const element = <ReportsEmptyState isArchived={isArchived} />;
    return [{ key: 'noReports', itemType: 'noReports', element }];
  }

  const buildCardItem = (report: Report) => ({
    key: report.id,
    itemType: 'report',
    element: (
      <ReportCard report={report} queueState={queueStates[report.id]} isReadOnly={isArchived} />
    ),
  });
  const items = [
    ...reports.filter(needsAlert).map(draft => ({
      key: `alert/${draft.id}`,
      itemType: 'draftAlert',
      element: <DraftAlert draft={draft} />,
    })),
    ...reports.filter(report => report.draftState === 'current').map(buildCardItem),
    ...listFinalReports(reports).map(buildCardItem),
  ];
  const supersededDrafts = listSupersededDrafts(reports);
  if (supersededDrafts.length > 0) {
    items.push(
      { key: 'supersededLabel', itemType: 'supersededLabel', element: <SupersededLabel /> },
      ...supersededDrafts.map(buildCardItem),
    );
  }
  return items;
}

export const reportsSection: CaseSection = { buildItems, Actions: ReportsActions };
