import type { CaseParty } from '@jurat/domain/model/fieldRecords';
import type { Queryable } from '../database/pool';

export async function listCaseParties(
  database: Queryable,
  firmId: string,
  ids: string[],
): Promise<CaseParty[]> {
  const { rows } = await database.query<CaseParty>(
    `SELECT
       id, case_id AS "caseId", name, role, address, phone, author_id AS "authorId",
       created_at AS "createdAt", deleted_at AS "deletedAt"
     FROM case_parties
     WHERE firm_id = $1 AND id = ANY($2)`,
    [firmId, ids],
  );
  return rows;
}

export async function upsertCaseParties(
  database: Queryable,
  firmId: string,
  caseParties: CaseParty[],
): Promise<void> {
  await database.query(
    `INSERT INTO case_parties (
       firm_id, id, case_id, name, role, address, phone, author_id, created_at, deleted_at
     )
     SELECT $1, * FROM json_to_recordset($2) AS input (
       id uuid, "caseId" uuid, name text, role text, address text, phone text, "authorId" uuid,
       "createdAt" timestamptz, "deletedAt" timestamptz
     )
     ON CONFLICT (id, firm_id) DO UPDATE SET
       name = excluded.name, role = excluded.role, address = excluded.address,
       phone = excluded.phone, deleted_at = excluded.deleted_at`,
    [firmId, JSON.stringify(caseParties)],
  );
}
