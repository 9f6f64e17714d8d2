import { canViewCase } from '@jurat/domain/cases/permissions';
import { CatalogueError } from '@jurat/domain/errors';
import type { Case } from '@jurat/domain/model/case';
import type { Firm, Member } from '@jurat/domain/model/firm';
import type { Queryable } from '../database/pool';
import { listCases } from '../queries/cases';

export function requireAdmin(member: Member): void {
  if (member.role !== 'admin') {
    throw new CatalogueError('role_forbidden');
  }
}

/** Throws `not_found` for a case that `member` cannot see, as for one that does not exist. */
export async function getVisibleCase(
  database: Queryable,
  member: Member,
  caseId: string,
): Promise<Case> {
  const [caseRow] = await listCases(database, member.firmId, [caseId]);
  if (!caseRow || !canViewCase(member, caseRow)) {
    throw new CatalogueError('not_found');
  }
  return caseRow;
}

/** Returns `firm` as `reader` may see it: only admins receive the invite code. */
export function redactFirm(firm: Firm, reader: Member): Firm {
  return reader.role === 'admin' ? firm : { ...firm, inviteCode: null };
}
