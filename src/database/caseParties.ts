import type { CaseParty } from '@jurat/domain/model/fieldRecords';
import type { SqlExecutor } from '../platform/sqlite';
import { insertRows } from './insertRows';
import { normaliseSearchText } from './searchText';

export async function listCaseParties(
  database: SqlExecutor,
  caseIds: string[],
): Promise<CaseParty[]> {
  return database.execute<CaseParty>(
    `SELECT id, case_id AS caseId, name, role, address, phone, author_id AS authorId,
            created_at AS createdAt, deleted_at AS deletedAt
     FROM case_parties
     WHERE case_id IN (SELECT value FROM json_each(?))
     ORDER BY created_at, id`,
    [JSON.stringify(caseIds)],
  );
}

export async function upsertCaseParties(
  database: SqlExecutor,
  parties: CaseParty[],
): Promise<void> {
  await insertRows(
    database,
    `INSERT OR REPLACE INTO case_parties (
       id, case_id, name, role, address, phone, author_id, created_at, deleted_at, search_text
     )`,
    parties.map(row => [
      row.id,
      row.caseId,
      row.name,
      row.role,
      row.address,
      row.phone,
      row.authorId,
      row.createdAt,
      row.deletedAt,
      normaliseSearchText(row.name, row.address, row.phone),
    ]),
  );
}
