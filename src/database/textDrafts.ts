import type { SqlExecutor } from '../platform/sqlite';

/** Typed text that is not a mutation yet: a note, or a report not autosaved or past its limit. */
export interface TextDraftKey {
  caseId: string;
  kind: 'note' | 'report';
}

export async function findTextDraft<Content>(
  database: SqlExecutor,
  { caseId, kind }: TextDraftKey,
): Promise<Content | null> {
  const [row] = await database.execute<{ contentJson: string }>(
    'SELECT content_json AS contentJson FROM text_drafts WHERE case_id = ? AND kind = ?',
    [caseId, kind],
  );
  return row ? JSON.parse(row.contentJson) : null;
}

export async function listTextDrafts(
  database: SqlExecutor,
): Promise<(TextDraftKey & { content: unknown })[]> {
  const rows = await database.execute<TextDraftKey & { content: string }>(
    'SELECT case_id AS caseId, kind, content_json AS content FROM text_drafts',
  );
  return rows.map(row => ({ ...row, content: JSON.parse(row.content) }));
}

export async function upsertTextDraft(
  database: SqlExecutor,
  { caseId, kind }: TextDraftKey,
  content: object,
): Promise<void> {
  await database.execute(
    'INSERT OR REPLACE INTO text_drafts (case_id, kind, content_json) VALUES (?, ?, ?)',
    [caseId, kind, JSON.stringify(content)],
  );
}

export async function deleteTextDraft(
  database: SqlExecutor,
  { caseId, kind }: TextDraftKey,
): Promise<void> {
  await database.execute('DELETE FROM text_drafts WHERE case_id = ? AND kind = ?', [caseId, kind]);
}
