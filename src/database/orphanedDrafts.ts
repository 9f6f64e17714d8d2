import type { SqlExecutor } from '../platform/sqlite';
import type { TextDraftKey } from './textDrafts';

interface NoteContent {
  text: string;
  siteObservation: boolean;
}

interface ReportContent {
  body: string;
  aiAssisted: boolean;
  photoIdsByNumber: Record<string, string>;
}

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
