import type { Member } from '@jurat/domain/model/firm';
import type { AppDependencies } from '../../server/src/dependencies';
import { signUp } from '../../server/src/services/accounts';
import { createFirm, joinFirm } from '../../server/src/services/firms';
import { changeFirmDetails } from '../../server/src/services/firmSettings';
import { changeMemberAccess } from '../../server/src/services/members';
import {
  authenticateAccessToken,
  endSession,
  type Caller,
} from '../../server/src/services/sessions';
import { AMARA, DEMO_ACCOUNTS, type DemoAccount } from './demoAccounts';
import { DEMO_TIME_ZONE } from './officeTime';

/** Ends the sign-up's session, so that the user's list of devices starts empty. */
async function createUser(dependencies: AppDependencies, account: DemoAccount): Promise<Caller> {
  const { accessToken } = await signUp(dependencies, account);
  const caller = await authenticateAccessToken(dependencies, accessToken);
  await endSession(dependencies, accessToken);
  return caller;
}

/** Creates the firm, and a user and a member for each demo account. */
export async function createDemoTeam(
  dependencies: AppDependencies,
): Promise<Map<DemoAccount, Member>> {
  const founder = await createUser(dependencies, AMARA);
  const { firm, member: admin } = await createFirm(dependencies, founder, {
    name: 'Okafor & Partners',
    language: 'en',
    timeZone: DEMO_TIME_ZONE,
  });
  await changeFirmDetails(dependencies, admin, {
    address: '21 Exchange Chambers, Bristol BS1 1ZZ',
    phone: '0117 496 0120',
    email: 'office@example.org',
  });

  const membersByAccount = new Map([[AMARA, admin]]);
  for (const account of DEMO_ACCOUNTS.filter(candidate => candidate !== AMARA)) {
    const user = await createUser(dependencies, account);
    const { member } = await joinFirm(dependencies, user, firm.inviteCode ?? '');
    const { role } = account;
    membersByAccount.set(
      account,
      await changeMemberAccess(dependencies, admin, member.id, { role }),
    );
  }
  return membersByAccount;
}
