import type { Visit } from '@jurat/domain/model/fieldRecords';
import type { SqlExecutor } from '../platform/sqlite';
import { insertRows } from './insertRows';
import type { StoredRow } from './rowFormat';

type StoredVisit = StoredRow<
  Visit,
  'enteredAfterwards',
  'arrivalCoordinates' | 'departureCoordinates' | 'presentPartyIds'
>;

export async function listVisits(database: SqlExecutor, caseIds: string[]): Promise<Visit[]> {
  const rows = await database.execute<StoredVisit>(
    `SELECT id, case_id AS caseId, address, arrived_at AS arrivedAt,
            arrival_coordinates AS arrivalCoordinates, left_at AS leftAt,
            departure_coordinates AS departureCoordinates, present_party_ids AS presentPartyIds,
            entered_afterwards AS enteredAfterwards, outcome,
            recipient_party_id AS recipientPartyId, recipient_capacity AS recipientCapacity,
            author_id AS authorId, created_at AS createdAt, retracted_at AS retractedAt
     FROM visits
     WHERE case_id IN (SELECT value FROM json_each(?))
     ORDER BY arrived_at, id`,
    [JSON.stringify(caseIds)],
  );
  return rows.map(row => ({
    ...row,
    enteredAfterwards: row.enteredAfterwards === 1,
    arrivalCoordinates: JSON.parse(row.arrivalCoordinates),
    departureCoordinates: JSON.parse(row.departureCoordinates),
    presentPartyIds: JSON.parse(row.presentPartyIds),
  }));
}

export async function upsertVisits(database: SqlExecutor, visits: Visit[]): Promise<void> {
  await insertRows(
    database,
    `INSERT OR REPLACE INTO visits (
       id, case_id, address, arrived_at, arrival_coordinates, left_at, departure_coordinates,
       present_party_ids, entered_afterwards, outcome, recipient_party_id, recipient_capacity,
       author_id, created_at, retracted_at
     )`,
    visits.map(row => [
      row.id,
      row.caseId,
      row.address,
      row.arrivedAt,
      JSON.stringify(row.arrivalCoordinates),
      row.leftAt,
      JSON.stringify(row.departureCoordinates),
      JSON.stringify(row.presentPartyIds),
      Number(row.enteredAfterwards),
      row.outcome,
      row.recipientPartyId,
      row.recipientCapacity,
      row.authorId,
      row.createdAt,
      row.retractedAt,
    ]),
  );
}
