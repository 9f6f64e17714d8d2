import { findCurrentDraft, getNextVersion } from '@jurat/domain/reports/reportSelectors';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useReportNavigation } from '../../hooks/useReportNavigation';
import { countExcessCharacters, findUnsavedDraft } from '../../services/reports/draftStorage';
import type { CaseContents } from '../caseDetail/caseSectionTypes';
import { Banner, Button } from '../common';
import { DiscardDraftButton } from './DiscardDraftButton';

export function ReportsActions({ caseRow: { id: caseId }, rows }: CaseContents) {
  const { t } = useTranslation('reports');
  const { openEditor } = useReportNavigation(caseId);
  const unsavedDraft = useLocalQuery(['unsavedDraft', caseId], database =>
    findUnsavedDraft(database, caseId),
  );
  const draft = findCurrentDraft(rows.reports);
  const continueButton = (
    <Button icon="pencil-outline" label={t('section.continueDraft')} onPress={openEditor} />
  );

  if (unsavedDraft) {
    const reason = countExcessCharacters(unsavedDraft.body) > 0 ? 'oversized' : 'interrupted';
    return (
      <>
        <Banner colorVariant="amber" message={t(`section.${reason}`)} />
        {continueButton}
      </>
    );
  }
  if (draft) {
    return (
      <>
        {continueButton}
        {draft.version > 1 && <DiscardDraftButton draft={draft} />}
      </>
    );
  }
  const version = getNextVersion(rows.reports);
  const label = version === 1 ? t('section.add') : t('section.addVersion', { version });
  return <Button icon="file-document-plus-outline" label={label} onPress={openEditor} />;
}
