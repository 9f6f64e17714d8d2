import { writeFile } from 'node:fs/promises';
import type { Member } from '@jurat/domain/model/firm';
import type { AppDependencies } from '../../server/src/dependencies';
import { findUserByEmail } from '../../server/src/queries/users';
import { storeUpload } from '../../server/src/services/mediaUpload';
import { pushMutations } from '../../server/src/services/push';
import { withTemporaryFile } from '../../server/src/storage/temporaryFiles';
import type { DemoStep } from './caseHistory';
import { AMARA } from './demoAccounts';
import { createDemoTeam } from './demoTeam';
import { buildDemoTimeline } from './demoTimeline';
import { getOfficeTime } from './officeTime';

const FIRM_CREATION_DAY = -65;

async function runStep(
  dependencies: AppDependencies,
  member: Member,
  { mutation, fileContent }: DemoStep,
): Promise<void> {
  const { results } = await pushMutations(dependencies, member, [mutation]);
  const error = results[0]?.error;
  if (error) {
    throw new Error(`The demo ${mutation.type} at ${mutation.occurredAt} failed: ${error.code}`);
  }
  if (fileContent && 'sha256' in mutation.payload) {
    const kind = mutation.type === 'photo.create' ? 'photo' : 'document';
    const fields = { ...mutation.payload, kind } as const;
    await withTemporaryFile(dependencies.mediaStorage, async temporaryPath => {
      await writeFile(temporaryPath, fileContent);
      await storeUpload(dependencies, member, fields, temporaryPath);
    });
  }
}

function withFixedClock(dependencies: AppDependencies, time: Date | string): AppDependencies {
  return { ...dependencies, getCurrentTime: () => new Date(time) };
}

/**
 * Replays three months of an office's work through the server's own services, so that references,
 * counters and the audit chain are real. Does nothing if the demo admin already has an account.
 */
export async function seedDemoFirm(dependencies: AppDependencies): Promise<void> {
  if (await findUserByEmail(dependencies.pool, AMARA.email)) {
    return;
  }
  const now = dependencies.getCurrentTime();
  const firmCreatedAt = getOfficeTime(now, FIRM_CREATION_DAY, '09:00');
  const membersByAccount = await createDemoTeam(withFixedClock(dependencies, firmCreatedAt));

  for (const step of await buildDemoTimeline(membersByAccount, now)) {
    const member = membersByAccount.get(step.account);
    if (!member) {
      throw new Error(`DEMO_ACCOUNTS does not include ${step.account.email}`);
    }
    await runStep(withFixedClock(dependencies, step.mutation.occurredAt), member, step);
  }
}
