import { MAX_REPORT_BODY_LENGTH } from '@jurat/domain/validation/limits';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { findReportByRevision } from '../../../services/reports/draftStorage';
import { Banner } from '../../common';
import { DraftAlert, needsAlert } from '../DraftAlert';
import { useReportLabels } from '../useReportLabels';
import { useCitationCorrection } from './useCitationCorrection';
import type { EditorView } from './useEditorView';

/** Shows only the most urgent problem, so that the text keeps its space above the keyboard. */
export function EditorBanner({
  view,
  onLoadLatest,
}: {
  view: EditorView;
  onLoadLatest: () => void;
}) {
  const { t } = useTranslation(['reports', 'common']);
  const { editor, draft, rows, revisionStatus, excessCharacterCount, citationProblems } = view;
  const saveError = useStore(editor.state, state => state.saveError);
  const getErrorMessage = useErrorMessage();
  const { describeCitationProblems } = useReportLabels();
  const { correctCitations } = useCitationCorrection(editor);

  if (saveError) {
    return (
      <Banner
        colorVariant="red"
        title={t('editor.saveFailed')}
        message={getErrorMessage(saveError)}
        action={{ label: t('common:actions.retry'), onPress: editor.saveNow }}
      />
    );
  }
  if (excessCharacterCount > 0) {
    const values = { count: excessCharacterCount, limit: MAX_REPORT_BODY_LENGTH };
    return <Banner colorVariant="amber" message={t('editor.tooLong', values)} />;
  }
  if (!view.caseRow) {
    return (
      <Banner colorVariant="amber" icon="folder-lock-outline" message={t('editor.accessEnded')} />
    );
  }
  if (revisionStatus === 'outdated') {
    return (
      <Banner
        colorVariant="amber"
        message={t('editor.outdated')}
        action={{ label: t('editor.loadLatest'), onPress: onLoadLatest }}
      />
    );
  }
  if (citationProblems.length > 0 && revisionStatus !== 'conflict') {
    return (
      <Banner
        colorVariant="amber"
        message={describeCitationProblems(citationProblems)}
        action={{ label: t('editor.correctCitations'), onPress: correctCitations }}
      />
    );
  }
  const alertedDrafts = rows.reports.filter(needsAlert);
  const alertedDraft = findReportByRevision(alertedDrafts, draft.baseRevision) ?? alertedDrafts[0];
  return alertedDraft && <DraftAlert draft={alertedDraft} onBeforeCompare={editor.saveNow} />;
}
