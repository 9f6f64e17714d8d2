import { isCaseEditable } from '@jurat/domain/cases/transitions';
import { findCitationProblems } from '@jurat/domain/reports/citationTracking';
import { findUnresolvedPlaceholders } from '@jurat/domain/reports/reportBody';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { ReportEditor } from '../../../services/reports/reportEditor';

export type EditorView = ReturnType<typeof useEditorView>;

/** Analyses the saved text, so that it renders once per save and never per keystroke. */
export function useEditorView(editor: ReportEditor) {
  const draft = useStore(editor.state, state => state.savedDraft);
  const rows = useStore(editor.state, state => state.rows);
  const revisionStatus = useStore(editor.state, state => state.revisionStatus);
  const excessCharacterCount = useStore(editor.state, state => state.excessCharacterCount);

  return useMemo(
    () => ({
      editor,
      draft,
      rows,
      revisionStatus,
      /** `undefined` once the case has been archived or has left the store. */
      caseRow: rows.cases.find(isCaseEditable),
      isBlank: draft.body.trim() === '',
      excessCharacterCount,
      placeholders: findUnresolvedPlaceholders(draft.body),
      citationProblems: findCitationProblems(draft, rows.photos),
    }),
    [editor, draft, rows, revisionStatus, excessCharacterCount],
  );
}
