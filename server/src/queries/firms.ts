import type { AuditEvent } from '@jurat/domain/model/audit';
import type { Firm } from '@jurat/domain/model/firm';
import { getOnlyRow, type Queryable } from '../database/pool';

/** The newest event of a firm's hash chain: index 0 and an empty hash before the first. */
type AuditChainHead = Pick<AuditEvent, 'eventIndex' | 'hash'>;

const FIRM_COLUMNS = `
  id, name, address, phone, email, language, time_zone AS "timeZone", currency,
  invite_code AS "inviteCode", created_at AS "createdAt"`;

export async function getFirm(database: Queryable, firmId: string): Promise<Firm> {
  return getOnlyRow(
    await database.query<Firm>(`SELECT ${FIRM_COLUMNS} FROM firms WHERE id = $1`, [firmId]),
  );
}

/** `FOR UPDATE` would deadlock with the key-share locks of foreign key checks. */
export async function lockFirm(database: Queryable, firmId: string): Promise<Firm> {
  const result = await database.query<Firm>(
    `SELECT ${FIRM_COLUMNS} FROM firms WHERE id = $1 FOR NO KEY UPDATE`,
    [firmId],
  );
  return getOnlyRow(result);
}

export async function findFirmIdByInviteCode(
  database: Queryable,
  inviteCode: string,
): Promise<string | undefined> {
  const { rows } = await database.query<{ id: string }>(
    'SELECT id FROM firms WHERE invite_code = $1',
    [inviteCode],
  );
  return rows[0]?.id;
}

/** Makes other transactions that create a firm wait until this one ends. */
export async function lockFirmCreation(database: Queryable): Promise<void> {
  await database.query("SELECT pg_advisory_xact_lock(hashtext('firm_creation'))");
}

export async function countFirms(database: Queryable): Promise<number> {
  return getOnlyRow(await database.query<{ count: number }>('SELECT count(*) FROM firms')).count;
}

export async function insertFirm(database: Queryable, firm: Firm): Promise<void> {
  await database.query(
    `INSERT INTO firms (
       id, name, address, phone, email, language, time_zone, currency, invite_code, created_at
     )
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`,
    [
      firm.id,
      firm.name,
      firm.address,
      firm.phone,
      firm.email,
      firm.language,
      firm.timeZone,
      firm.currency,
      firm.inviteCode,
      firm.createdAt,
    ],
  );
}

export async function updateFirm(
  database: Queryable,
  firm: Firm,
  changeSeq: number,
): Promise<void> {
  const { id, name, address, phone, email, language, timeZone, currency, inviteCode } = firm;
  await database.query(
    `UPDATE firms
     SET name = $2, address = $3, phone = $4, email = $5, language = $6, time_zone = $7,
         currency = $8, invite_code = $9, change_seq = $10
     WHERE id = $1`,
    [id, name, address, phone, email, language, timeZone, currency, inviteCode, changeSeq],
  );
}

/** Reserves `count` consecutive change sequence numbers and returns the first. */
export async function reserveChangeSeqs(
  database: Queryable,
  firmId: string,
  count: number,
): Promise<number> {
  const result = await database.query<{ firstChangeSeq: number }>(
    `UPDATE firms SET last_change_seq = last_change_seq + $2
     WHERE id = $1
     RETURNING last_change_seq - $2 + 1 AS "firstChangeSeq"`,
    [firmId, count],
  );
  return getOnlyRow(result).firstChangeSeq;
}

export async function getAuditChainHead(
  database: Queryable,
  firmId: string,
): Promise<AuditChainHead> {
  const result = await database.query<AuditChainHead>(
    'SELECT last_audit_index AS "eventIndex", last_audit_hash AS hash FROM firms WHERE id = $1',
    [firmId],
  );
  return getOnlyRow(result);
}

export async function updateAuditChainHead(
  database: Queryable,
  firmId: string,
  head: AuditChainHead,
): Promise<void> {
  await database.query(
    'UPDATE firms SET last_audit_index = $2, last_audit_hash = $3 WHERE id = $1',
    [firmId, head.eventIndex, head.hash],
  );
}
