import { fetchMemberStatuses } from '../api/membersApi';
import { useServerQuery } from './useServerQuery';

/** For admins only. `statuses` is empty until the server has answered. */
export function useMemberStatuses() {
  const { data, isFetching, refetch } = useServerQuery('memberStatuses', fetchMemberStatuses);
  return { statuses: data?.members ?? [], isFetching, refetch };
}
