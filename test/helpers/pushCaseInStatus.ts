import { CASE_STATUSES, type CaseStatus } from '@jurat/domain/model/case';
import type { PayloadInput } from '@jurat/domain/mutations/schemas';
import { pushAcceptedMutations, pushCase, type TestMember } from './apiClient';
import { buildMutation } from './mutationBuilders';

/** Creates a case, assigned to `admin` by default, advances it to `status` and returns its id. */
export async function pushCaseInStatus(
  admin: TestMember,
  status: Exclude<CaseStatus, 'new'>,
  overrides: Partial<PayloadInput<'case.create'>> = {},
): Promise<string> {
  const id = await pushCase(admin, { assigneeId: admin.member.id, ...overrides });
  let fromStatus: CaseStatus = 'assigned';
  const toStatuses = CASE_STATUSES.slice(
    CASE_STATUSES.indexOf(fromStatus) + 1,
    CASE_STATUSES.indexOf(status) + 1,
  );
  for (const toStatus of toStatuses) {
    await pushAcceptedMutations(admin, [
      buildMutation('case.transition', { id, fromStatus, toStatus }),
    ]);
    fromStatus = toStatus;
  }
  return id;
}
