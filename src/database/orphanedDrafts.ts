import type { Note } from '@jurat/domain/model/note';
import type { Report } from '@jurat/domain/model/report';
import type { SqlExecutor } from '../platform/sqlite';
import type { TextDraftKey } from './textDrafts';

type NoteContent = Pick<Note, 'text' | 'siteObservation'>;
type ReportContent = Pick<Report, 'body' | 'aiAssisted' | 'photoIdsByNumber'>;

/** A text draft that no editor can open, because its case was removed or archived. */
export interface OrphanedDraft extends TextDraftKey {
  content: NoteContent | ReportContent;
}

export async function listOrphanedDrafts(database: SqlExecutor): Promise<OrphanedDraft[]> {
  const rows = await database.execute<TextDraftKey & { content: string }>(
    'SELECT case_id AS caseId, kind, content_json AS content FROM orphaned_drafts',
  );
  return rows.map(row => ({ ...row, content: JSON.parse(row.content) }));
}
