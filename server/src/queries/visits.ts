import type { Visit } from '@jurat/domain/model/fieldRecords';
import type { Queryable } from '../database/pool';

export async function listVisits(
  database: Queryable,
  firmId: string,
  ids: string[],
): Promise<Visit[]> {
  const { rows } = await database.query<Visit>(
    `SELECT
       id, case_id AS "caseId", address, arrived_at AS "arrivedAt",
       arrival_coordinates AS "arrivalCoordinates", left_at AS "leftAt",
       departure_coordinates AS "departureCoordinates", present_party_ids AS "presentPartyIds",
       entered_afterwards AS "enteredAfterwards", outcome,
       recipient_party_id AS "recipientPartyId", recipient_capacity AS "recipientCapacity",
       author_id AS "authorId", created_at AS "createdAt", retracted_at AS "retractedAt"
     FROM visits
     WHERE firm_id = $1 AND id = ANY($2)`,
    [firmId, ids],
  );
  return rows;
}

export async function upsertVisits(
  database: Queryable,
  firmId: string,
  visits: Visit[],
): Promise<void> {
  await database.query(
    `INSERT INTO visits (
       firm_id, id, case_id, address, arrived_at, arrival_coordinates, left_at,
       departure_coordinates, present_party_ids, entered_afterwards, outcome, recipient_party_id,
       recipient_capacity, author_id, created_at, retracted_at
     )
     SELECT $1, * FROM json_to_recordset($2) AS input (
       id uuid, "caseId" uuid, address text, "arrivedAt" timestamptz, "arrivalCoordinates" json,
       "leftAt" timestamptz, "departureCoordinates" json, "presentPartyIds" uuid[],
       "enteredAfterwards" boolean, outcome text, "recipientPartyId" uuid,
       "recipientCapacity" text, "authorId" uuid, "createdAt" timestamptz,
       "retractedAt" timestamptz
     )
     ON CONFLICT (id, firm_id) DO UPDATE SET
       address = excluded.address, left_at = excluded.left_at,
       departure_coordinates = excluded.departure_coordinates,
       present_party_ids = excluded.present_party_ids,
       entered_afterwards = excluded.entered_afterwards, outcome = excluded.outcome,
       recipient_party_id = excluded.recipient_party_id,
       recipient_capacity = excluded.recipient_capacity, retracted_at = excluded.retracted_at`,
    [firmId, JSON.stringify(visits)],
  );
}
