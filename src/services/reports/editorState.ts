import type { RowSet } from '@jurat/domain/model/rowSet';
import type { CitingText } from '@jurat/domain/reports/citationTracking';
import type { TextRange } from '@jurat/domain/reports/textAlignment';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  countExcessCharacters,
  getRevisionStatus,
  type Draft,
  type RevisionStatus,
} from './draftStorage';

export interface EditorText extends CitingText {
  selection: TextRange;
}

export interface EditorState extends EditorText {
  aiAssisted: boolean;
  /** A selection that the input must apply once, after an edit that was not typed. */
  requestedSelection: TextRange | undefined;
  undoSteps: EditorText[];
  hasUnsavedChanges: boolean;
  /** Why the last save failed; `null` if it succeeded. */
  saveError: unknown;
  /** Changes once per save, so whole-text analysis reads it and never `body`. */
  savedDraft: Draft;
  /** By how much `savedDraft` exceeds the length limit. */
  excessCharacterCount: number;
  /** The case's rows, which follow each sync. `cases` is empty once access has ended. */
  rows: RowSet;
  revisionStatus: RevisionStatus;
  /** Stops `rows` from following the store, where the final report would read as a later revision. */
  isFinalising: boolean;
}

export type EditorStore = StoreApi<EditorState>;

export function createEditorStore(
  draft: Draft,
  rows: RowSet,
  hasUnsavedChanges: boolean,
): EditorStore {
  const { body, photoIdsByNumber, aiAssisted } = draft;
  return createStore<EditorState>(() => ({
    body,
    photoIdsByNumber,
    aiAssisted,
    selection: { start: body.length, end: body.length },
    requestedSelection: undefined,
    undoSteps: [],
    hasUnsavedChanges,
    saveError: null,
    savedDraft: draft,
    excessCharacterCount: countExcessCharacters(body),
    rows,
    revisionStatus: getRevisionStatus(rows.reports, draft),
    isFinalising: false,
  }));
}

/** `new` and `final` mean that the editor has had nothing to save. */
export function getSaveState(state: EditorState) {
  if (state.saveError) {
    return 'failed';
  }
  if (state.hasUnsavedChanges) {
    return 'saving';
  }
  if (state.savedDraft.baseRevision === null && state.savedDraft.body === '') {
    return 'new';
  }
  return state.revisionStatus === 'final' && state.excessCharacterCount === 0 ? 'final' : 'saved';
}

/** Whether the text is the case's current draft, or will be once it is saved. */
export function isReadyToFinalise(state: EditorState): boolean {
  const { revisionStatus, hasUnsavedChanges, excessCharacterCount, body } = state;
  const startsDraft = hasUnsavedChanges && (revisionStatus === 'new' || revisionStatus === 'final');
  return (
    (revisionStatus === 'current' || startsDraft) && excessCharacterCount === 0 && /\S/.test(body)
  );
}
