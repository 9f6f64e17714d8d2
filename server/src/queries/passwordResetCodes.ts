import type { Member } from '@jurat/domain/model/firm';
import type { Queryable } from '../database/pool';

interface StoredResetCode {
  userId: string;
  codeHash: string;
  issuerUserId: string | null;
  expiresAt: string;
}

/** Replaces the user's previous code. */
export async function upsertResetCode(database: Queryable, code: StoredResetCode): Promise<void> {
  await database.query(
    `INSERT INTO password_reset_codes (user_id, code_hash, issuer_user_id, expires_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id) DO UPDATE SET code_hash = $2, issuer_user_id = $3, expires_at = $4`,
    [code.userId, code.codeHash, code.issuerUserId, code.expiresAt],
  );
}

/** Deletes the code and returns `true`, if it is the user's and has not expired. */
export async function consumeResetCode(
  database: Queryable,
  code: Pick<StoredResetCode, 'userId' | 'codeHash'>,
  currentTime: string,
): Promise<boolean> {
  const { rowCount } = await database.query(
    'DELETE FROM password_reset_codes WHERE user_id = $1 AND code_hash = $2 AND expires_at > $3',
    [code.userId, code.codeHash, currentTime],
  );
  return rowCount === 1;
}

/** Deletes the user's own code and those that they issued for others. */
export async function deleteResetCodes(
  database: Queryable,
  userId: Member['userId'],
): Promise<void> {
  await database.query('DELETE FROM password_reset_codes WHERE $1 IN (user_id, issuer_user_id)', [
    userId,
  ]);
}

export async function deleteExpiredResetCodes(
  database: Queryable,
  currentTime: string,
): Promise<void> {
  await database.query('DELETE FROM password_reset_codes WHERE expires_at <= $1', [currentTime]);
}
