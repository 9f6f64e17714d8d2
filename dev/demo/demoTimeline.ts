import { randomUUID } from 'node:crypto';
import type { Member } from '@jurat/domain/model/firm';
import type { CaseHistory, DemoStep } from './caseHistory';
import { CLOSED_FINDINGS } from './cases/closedFindings';
import { CLOSED_SERVICES } from './cases/closedServices';
import { ENFORCEMENTS } from './cases/enforcements';
import { OPEN_FINDINGS } from './cases/openFindings';
import { OPEN_SERVICES } from './cases/openServices';
import { OTHER_CASES } from './cases/otherCases';
import { UPCOMING_FINDINGS } from './cases/upcomingFindings';
import { AMARA, type DemoAccount } from './demoAccounts';
import { addIntakeSteps } from './intakeSteps';
import { addReportSteps } from './reportSteps';
import { addVisitSteps } from './visitSteps';

const DEMO_CASES = [
  ...OPEN_FINDINGS,
  ...UPCOMING_FINDINGS,
  ...CLOSED_FINDINGS,
  ...OPEN_SERVICES,
  ...CLOSED_SERVICES,
  ...ENFORCEMENTS,
  ...OTHER_CASES,
];

function getStepTime({ mutation }: DemoStep): number {
  return Date.parse(mutation.occurredAt);
}

/** Returns every step of every demo case in chronological order, dated before the day of `now`. */
export async function buildDemoTimeline(
  membersByAccount: Map<DemoAccount, Member>,
  now: Date,
): Promise<DemoStep[]> {
  const steps: DemoStep[] = [];
  for (const [caseIndex, demoCase] of DEMO_CASES.entries()) {
    const assignee = demoCase.assignee && membersByAccount.get(demoCase.assignee);
    const officer = demoCase.assignee ?? AMARA;
    const history: CaseHistory = {
      caseId: randomUUID(),
      demoCase,
      caseIndex,
      officer,
      now,
      steps: [],
    };
    await addIntakeSteps(history, assignee?.id ?? null);
    for (const visit of demoCase.visits ?? []) {
      await addVisitSteps(history, visit);
    }
    addReportSteps(history);
    steps.push(...history.steps);
  }
  return steps.sort((first, second) => getStepTime(first) - getStepTime(second));
}
