import type { MemberStatus } from '@jurat/domain/api/account';
import type { Member } from '@jurat/domain/model/firm';
import { findById } from '@jurat/domain/model/rowSet';
import { useFirmContext } from '../context/SessionContext';
import { listWorkloads, type Workload } from '../database/workloads';
import { useLocalQuery } from './useLocalQuery';
import { useMemberName } from './useMemberName';
import { useMemberStatuses } from './useMemberStatuses';
import { useToday } from './useToday';

const EMPTY_WORKLOAD: Workload = { openCount: 0, overdueCount: 0 };

export interface TeamMember extends Member {
  /** The display name, or "Former member". */
  name: string;
  workload: Workload;
  /** `undefined` until the server has answered, and for a deleted member. */
  status: MemberStatus | undefined;
}

/** Returns the signed-in member, then the others by name; `undefined` until the first read. */
export function useTeamMembers(): TeamMember[] | undefined {
  const { actor, members } = useFirmContext();
  const getMemberName = useMemberName();
  const { statuses } = useMemberStatuses();
  const today = useToday();
  const workloads = useLocalQuery(['workloads', today], database => listWorkloads(database, today));
  if (!workloads) {
    return undefined;
  }
  const colleagues = members.filter(member => member.id !== actor.id);
  return [actor, ...colleagues].map(member => ({
    ...member,
    name: getMemberName(member.id),
    workload: workloads.find(({ memberId }) => memberId === member.id) ?? EMPTY_WORKLOAD,
    status: findById(statuses, member.id),
  }));
}
