import { writeFile } from 'node:fs/promises';
import type { Member } from '@jurat/domain/model/firm';
import type { AppDependencies } from '../../server/src/dependencies';
import { findUserByEmail } from '../../server/src/queries/users';
import { storeUpload } from '../../server/src/services/mediaUpload';
import { pushMutations } from '../../server/src/services/push';
import { runWithTemporaryFile } from '../../server/src/storage/temporaryFiles';
import type { DemoStep } from './caseHistory';
import { DEMO_ACCOUNTS } from './demoAccounts';
import { createDemoTeam } from './demoTeam';
import { buildDemoTimeline } from './demoTimeline';
import { getOfficeTime } from './officeTime';
import { runInSingleTransaction } from './singleTransaction';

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
    await runWithTemporaryFile(dependencies.mediaStorage, async temporaryPath => {
      await writeFile(temporaryPath, fileContent);
      await storeUpload(dependencies, member, fields, temporaryPath);
    });
  }
}

function overrideCurrentTime(dependencies: AppDependencies, time: Date | string): AppDependencies {
  return { ...dependencies, getCurrentTime: () => new Date(time) };
}

/** Uses the server's own services, so that references, counters and the audit chain are real. */
async function replayDemoHistory(dependencies: AppDependencies): Promise<void> {
  const now = dependencies.getCurrentTime();
  const firmCreatedAt = getOfficeTime(now, FIRM_CREATION_DAY, '09:00');
  const membersByAccount = await createDemoTeam(overrideCurrentTime(dependencies, firmCreatedAt));

  for (const step of await buildDemoTimeline(membersByAccount, now)) {
    const member = membersByAccount.get(step.account);
    if (!member) {
      throw new Error(`DEMO_ACCOUNTS does not include ${step.account.email}`);
    }
    await runStep(overrideCurrentTime(dependencies, step.mutation.occurredAt), member, step);
  }
}

/**
 * Creates the demo firm with three months of work, unless a demo account exists. An interrupted
 * run stores no row, so the next one starts again.
 */
export async function seedDemoFirm(dependencies: AppDependencies): Promise<void> {
  const demoUsers = await Promise.all(
    DEMO_ACCOUNTS.map(({ email }) => findUserByEmail(dependencies.pool, email)),
  );
  if (demoUsers.some(Boolean)) {
    return;
  }
  await runInSingleTransaction(dependencies.pool, pool =>
    replayDemoHistory({ ...dependencies, pool }),
  );
}
