import type { Case } from '../model/case';
import type { Member, Role } from '../model/firm';

type Actor = Pick<Member, 'id' | 'role'>;

/** Clerks and admins see, assign, close, archive and withdraw every case of their firm. */
export function canManageCases(role: Role): boolean {
  return role === 'clerk' || role === 'admin';
}

export function canViewCase(
  actor: Actor,
  caseRow: Pick<Case, 'assigneeId' | 'createdBy'>,
): boolean {
  return (
    canManageCases(actor.role) || caseRow.assigneeId === actor.id || caseRow.createdBy === actor.id
  );
}

/** An officer can only take a case on; `assigneeId` is `null` to leave it unassigned. */
export function canAssignTo(actor: Actor, assigneeId: string | null): boolean {
  return canManageCases(actor.role) || assigneeId === actor.id;
}

export function canFinaliseReports(role: Role): boolean {
  return role === 'officer' || role === 'admin';
}

/** A note or a visit is its author's statement, so only they or an admin can change it. */
export function canRetractRecord(actor: Actor, record: { authorId: string }): boolean {
  return actor.role === 'admin' || record.authorId === actor.id;
}
