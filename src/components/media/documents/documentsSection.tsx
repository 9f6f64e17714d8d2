import { excludeDeleted } from '@jurat/domain/model/rowSet';
import { useTranslation } from 'react-i18next';
import type { CaseContents, CaseSection, CaseSectionItem } from '../../caseDetail/caseSectionTypes';
import { EmptyState } from '../../common';
import { AddDocumentButton } from './AddDocumentButton';
import { DocumentCard } from './DocumentCard';

function DocumentsEmptyState({ isArchived }: { isArchived: boolean }) {
  const { t } = useTranslation('media');
  return (
    <EmptyState
      compact
      icon="file-document-outline"
      title={t('documents.emptyTitle')}
      message={t(isArchived ? 'emptyArchived' : 'documents.emptyMessage')}
    />
  );
}

function buildItems(contents: CaseContents): CaseSectionItem[] {
  const newestFirst = excludeDeleted(contents.rows.documents).sort((first, second) =>
    second.createdAt.localeCompare(first.createdAt),
  );
  if (newestFirst.length === 0) {
    const element = <DocumentsEmptyState isArchived={contents.caseRow.status === 'archived'} />;
    return [{ key: 'noDocuments', itemType: 'noDocuments', element }];
  }
  return newestFirst.map(caseDocument => ({
    key: caseDocument.id,
    itemType: 'document',
    // The key keeps an open menu or dialog from passing to another document in a recycled cell.
    element: <DocumentCard key={caseDocument.id} caseDocument={caseDocument} contents={contents} />,
  }));
}

export const documentsSection: CaseSection = {
  buildItems,
  Actions: ({ caseRow }) => <AddDocumentButton caseId={caseRow.id} />,
};
