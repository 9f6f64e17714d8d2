import type { Firm } from '@jurat/domain/model/firm';
import type { SqlExecutor } from '../platform/sqlite';
import { insertRows } from './insertRows';

export async function listFirms(database: SqlExecutor): Promise<Firm[]> {
  return database.execute<Firm>(`SELECT id, name, address, phone, email, language, time_zone AS timeZone, currency,
            invite_code AS inviteCode, created_at AS createdAt
     FROM firms`);
}

export async function upsertFirms(database: SqlExecutor, firms: Firm[]): Promise<void> {
  await insertRows(
    database,
    `INSERT OR REPLACE INTO firms (
       id, name, address, phone, email, language, time_zone, currency, invite_code, created_at
     )`,
    firms.map(row => [
      row.id,
      row.name,
      row.address,
      row.phone,
      row.email,
      row.language,
      row.timeZone,
      row.currency,
      row.inviteCode,
      row.createdAt,
    ]),
  );
}
