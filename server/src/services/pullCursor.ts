import { idSchema } from '@jurat/domain/validation/values';
import { z } from 'zod';
import type { MemberSyncState } from '../queries/members';

const counterSchema = z.coerce.number<string>().int().min(0);

/** Decodes what `encodePullCursor` returns. */
export const pullCursorSchema = z
  .string()
  .transform(text => Buffer.from(text, 'base64url').toString().split(':'))
  .pipe(z.tuple([idSchema, idSchema, counterSchema, counterSchema], 'Expected a pull cursor'))
  .transform(([memberId, restoreEpoch, scopeEpoch, changeSeq]) => ({
    memberId,
    restoreEpoch,
    scopeEpoch,
    changeSeq,
  }));

export type PullCursor = z.output<typeof pullCursorSchema>;

export function encodePullCursor(syncState: MemberSyncState, changeSeq: number): string {
  const fields = [syncState.member.id, syncState.restoreEpoch, syncState.scopeEpoch, changeSeq];
  return Buffer.from(fields.join(':')).toString('base64url');
}

/** Whether `cursor` has seen changes that the database lost when it was restored from a backup. */
export function isCursorFromLostHistory(
  cursor: PullCursor | undefined,
  syncState: MemberSyncState,
): boolean {
  return (
    cursor !== undefined &&
    (cursor.restoreEpoch !== syncState.restoreEpoch || cursor.changeSeq > syncState.lastChangeSeq)
  );
}

/** Whether the changes after `cursor` are all that its holder lacks. */
export function canResumeFromCursor(cursor: PullCursor, syncState: MemberSyncState): boolean {
  return (
    cursor.memberId === syncState.member.id &&
    cursor.scopeEpoch === syncState.scopeEpoch &&
    !isCursorFromLostHistory(cursor, syncState)
  );
}
