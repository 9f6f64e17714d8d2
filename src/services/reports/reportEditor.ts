import { applySuggestion } from '@jurat/domain/assistant/applySuggestion';
import type { Language } from '@jurat/domain/model/firm';
import type { Report } from '@jurat/domain/model/report';
import { correctPhotoCitations } from '@jurat/domain/reports/citationTracking';
import type { ReportLocale } from '@jurat/domain/reports/reportFormats';
import type { ApprovedContent } from '@jurat/domain/reports/reportSnapshot';
import type { TextRange } from '@jurat/domain/reports/textAlignment';
import { loadRowSet } from '../../database/rowSets';
import type { ReviewedSuggestion } from '../assistant/requestSuggestion';
import type { Session } from '../session/session';
import { createAutosave } from './autosave';
import { buildDraft, findUnsavedDraft } from './draftStorage';
import { createEditorStore, type EditorStore, type EditorText } from './editorState';
import { createCursor, findNextPlaceholder, type SelectedText } from './textEdits';

const MAX_UNDO_STEPS = 100;
/** Keystrokes share an undo step until the writer pauses for this long. */
const UNDO_GROUP_TIMEOUT_MS = 1000;

export type ReportEditor = ReturnType<typeof createReportEditor>;

function createReportEditor(session: Session, state: EditorStore) {
  const autosave = createAutosave(session, state);
  let lastKeystrokeMs = 0;
  let finalisation: Promise<Report | undefined> | null = null;

  function pushUndoStep(): void {
    const { body, photoIdsByNumber, selection, undoSteps } = state.getState();
    state.setState({
      undoSteps: [...undoSteps, { body, photoIdsByNumber, selection }].slice(-MAX_UNDO_STEPS),
    });
  }

  function replaceText(text: SelectedText | EditorText): void {
    lastKeystrokeMs = 0;
    state.setState({ ...text, requestedSelection: text.selection, hasUnsavedChanges: true });
    void autosave.saveNow();
  }

  /** Applies `editText` as one undo step, and saves the result at once. */
  function applyEdit(editText: (text: EditorText) => SelectedText | EditorText): void {
    pushUndoStep();
    replaceText(editText(state.getState()));
  }

  async function commitFinalisation(
    content: ApprovedContent,
    locale: ReportLocale,
  ): Promise<Report | undefined> {
    if (!(await autosave.saveNow())) {
      throw state.getState().saveError;
    }
    const { id, caseId, baseRevision } = state.getState().savedDraft;
    const payload = { id, caseId, baseRevision, locale, ...content };
    state.setState({ isFinalising: true });
    const { changes } = await session.writer.commitMutation('report.finalise', payload);
    return changes.reports[0];
  }

  return {
    state,
    start: autosave.start,
    saveNow: autosave.saveNow,
    applyEdit,

    /** Runs on each keystroke, so it never scans `body`. */
    typeText(body: string): void {
      if (Date.now() - lastKeystrokeMs > UNDO_GROUP_TIMEOUT_MS) {
        pushUndoStep();
      }
      lastKeystrokeMs = Date.now();
      state.setState({ body, hasUnsavedChanges: true });
      autosave.scheduleSave();
    },

    setSelection(selection: TextRange): void {
      // Android reports a selection that was dragged backwards with `start` after `end`.
      const { start, end } = selection;
      state.setState({ selection: start <= end ? selection : { start: end, end: start } });
    },

    clearRequestedSelection(): void {
      state.setState({ requestedSelection: undefined });
    },

    selectNextPlaceholder(): void {
      const selection = findNextPlaceholder(state.getState());
      if (selection) {
        state.setState({ selection, requestedSelection: selection });
      }
    },

    undoEdit(): void {
      const { undoSteps } = state.getState();
      const lastStep = undoSteps.at(-1);
      if (lastStep) {
        state.setState({ undoSteps: undoSteps.slice(0, -1) });
        replaceText(lastStep);
      }
    },

    correctCitations(language: Language): void {
      const { photos } = state.getState().rows;
      applyEdit(text => {
        const prefix = { ...text, body: text.body.slice(0, text.selection.end) };
        const selection = createCursor(correctPhotoCitations(prefix, photos, language).body.length);
        return { ...correctPhotoCitations(text, photos, language), selection };
      });
    },

    /** Keeps whatever was typed since the request, and returns how the two were joined. */
    acceptSuggestion(
      suggestion: Pick<ReviewedSuggestion, 'bodyAtRequest' | 'selection' | 'suggestion'>,
    ) {
      const currentBody = state.getState().body;
      const { body, outcome } = applySuggestion({ ...suggestion, currentBody });
      const suggestionEnd = (suggestion.selection?.start ?? 0) + suggestion.suggestion.length;
      state.setState({ aiAssisted: true });
      applyEdit(() => ({
        body,
        selection: createCursor(outcome === 'replaced' ? suggestionEnd : body.length),
      }));
      return outcome;
    },

    /**
     * Resolves with the stored report, which is still a draft if it has a `finaliseFailure`.
     * Repeated calls share one finalisation, after which the editor must be closed.
     */
    finaliseReport(content: ApprovedContent, locale: ReportLocale): Promise<Report | undefined> {
      finalisation ??= commitFinalisation(content, locale).catch(error => {
        finalisation = null;
        state.setState({ isFinalising: false });
        throw error;
      });
      return finalisation;
    },
  };
}

/** Loads the text once. From then on only the editor's own methods change it, never a sync. */
export async function openReportEditor(session: Session, caseId: string): Promise<ReportEditor> {
  const rows = await session.store.database.runTransaction(transaction =>
    loadRowSet(transaction, [caseId]),
  );
  const unsavedDraft = await findUnsavedDraft(session.store.database, caseId);
  const draft = unsavedDraft ?? buildDraft(session, caseId, rows.reports);
  return createReportEditor(session, createEditorStore(draft, rows, unsavedDraft !== null));
}
