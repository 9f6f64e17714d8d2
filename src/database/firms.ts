import type { Firm } from '@jurat/domain/model/firm';
import type { SqlExecutor } from '../platform/sqlite';

export async function listFirms(database: SqlExecutor): Promise<Firm[]> {
  return database.execute<Firm>(`SELECT id, name, address, phone, email, language, time_zone AS timeZone, currency,
            invite_code AS inviteCode, created_at AS createdAt
     FROM firms`);
}

export async function upsertFirms(database: SqlExecutor, firms: Firm[]): Promise<void> {
  await database.execute(
    `INSERT OR REPLACE INTO firms (
       id, name, address, phone, email, language, time_zone, currency, invite_code, created_at
     )
     SELECT value ->> 'id', value ->> 'name', value ->> 'address', value ->> 'phone',
            value ->> 'email', value ->> 'language', value ->> 'timeZone', value ->> 'currency',
            value ->> 'inviteCode', value ->> 'createdAt'
     FROM json_each(?)`,
    [JSON.stringify(firms)],
  );
}
