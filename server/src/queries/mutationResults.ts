import type { MutationOutcome, MutationResult } from '@jurat/domain/api/sync';
import { getErrorDetail, type ErrorCode } from '@jurat/domain/errors';
import type { Member } from '@jurat/domain/model/firm';
import type { Queryable } from '../database/pool';

interface MutationResultRow {
  id: string;
  outcome: MutationOutcome;
  errorCode: ErrorCode | null;
  receivedAt: string;
}

export async function listMutationResults(
  database: Queryable,
  member: Member,
  mutationIds: string[],
): Promise<MutationResult[]> {
  const { rows } = await database.query<MutationResultRow>(
    `SELECT mutation_id AS id, outcome, error_code AS "errorCode", received_at AS "receivedAt"
     FROM mutation_results
     WHERE firm_id = $1 AND member_id = $2 AND mutation_id = ANY($3)`,
    [member.firmId, member.id, mutationIds],
  );
  return rows.map(({ errorCode, receivedAt, ...result }) =>
    errorCode ? { ...result, error: getErrorDetail(errorCode) } : { ...result, receivedAt },
  );
}

export async function insertMutationResults(
  database: Queryable,
  member: Member,
  results: MutationResult[],
  receivedAt: string,
): Promise<void> {
  await database.query(
    `INSERT INTO mutation_results (
       firm_id, member_id, received_at, mutation_id, outcome, error_code
     )
     SELECT $1, $2, coalesce("receivedAt", $3), id, outcome, error ->> 'code'
     FROM json_to_recordset($4)
       AS input (id uuid, outcome text, error json, "receivedAt" timestamptz)`,
    [member.firmId, member.id, receivedAt, JSON.stringify(results)],
  );
}
