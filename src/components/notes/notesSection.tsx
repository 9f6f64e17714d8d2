import { useTranslation } from 'react-i18next';
import type { CaseContents, CaseSection, CaseSectionItem } from '../caseDetail/caseSectionTypes';
import { EmptyState } from '../common';
import { AddNoteButton } from './AddNoteButton';
import { NoteCard } from './NoteCard';
import { NoteDraftCard } from './NoteDraftCard';

function NotesEmptyState({ isArchived }: { isArchived: boolean }) {
  const { t } = useTranslation('notes');
  return (
    <EmptyState
      compact
      icon="note-text-outline"
      title={t(isArchived ? 'empty.archivedTitle' : 'empty.title')}
      message={t(isArchived ? 'empty.archivedMessage' : 'empty.message')}
    />
  );
}

function buildItems({ caseRow, rows, queueStates, noteDraft }: CaseContents): CaseSectionItem[] {
  const isArchived = caseRow.status === 'archived';
  const items = [...rows.notes].reverse().map(note => ({
    key: note.id,
    itemType: 'note',
    element: <NoteCard note={note} queueState={queueStates[note.id]} isReadOnly={isArchived} />,
  }));
  if (noteDraft) {
    const element = <NoteDraftCard caseId={caseRow.id} text={noteDraft.text} />;
    items.unshift({ key: 'noteDraft', itemType: 'noteDraft', element });
  }
  if (items.length === 0) {
    const element = <NotesEmptyState isArchived={isArchived} />;
    items.push({ key: 'noNotes', itemType: 'noNotes', element });
  }
  return items;
}

export const notesSection: CaseSection = { buildItems, Actions: AddNoteButton };
