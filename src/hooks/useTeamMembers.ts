import type { MemberStatus } from '@jurat/domain/api/account';
import type { Member } from '@jurat/domain/model/firm';
import { findById } from '@jurat/domain/model/rowSet';
import { useFirmContext } from '../context/SessionContext';
import type { Workload } from '../database/workloads';
import { useMemberName } from './useMemberName';
import { useMemberStatuses } from './useMemberStatuses';
import { useWorkloads } from './useWorkloads';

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
  const getWorkload = useWorkloads();
  if (!getWorkload) {
    return undefined;
  }
  const colleagues = members.filter(member => member.id !== actor.id);
  return [actor, ...colleagues].map(member => ({
    ...member,
    name: getMemberName(member.id),
    workload: getWorkload(member.id),
    status: findById(statuses, member.id),
  }));
}
