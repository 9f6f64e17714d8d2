import { ROLES } from '@jurat/domain/model/firm';
import fc from 'fast-check';

/** An admin, a clerk and two officers. The first officer has two phones. */
export const MEMBER_INDEX_BY_PHONE = [0, 1, 2, 2, 3];

const STEP_COUNT = 70;

const phoneIndex = fc.nat(MEMBER_INDEX_BY_PHONE.length - 1);
const memberIndex = fc.nat(3);

/** `caseIndex` selects, modulo their number, among the cases that the phone holds. */
function createWriteArbitrary(kind: string, fields = {}) {
  return fc.record({ kind: fc.constant(kind), phoneIndex, caseIndex: fc.nat(5), ...fields });
}

const action = fc.oneof(
  { weight: 1, arbitrary: createWriteArbitrary('createCase', { memberIndex }) },
  { weight: 3, arbitrary: createWriteArbitrary('addNote') },
  { weight: 2, arbitrary: createWriteArbitrary('addPhoto') },
  { weight: 1, arbitrary: createWriteArbitrary('deletePhoto') },
  { weight: 1, arbitrary: createWriteArbitrary('editTitle') },
  { weight: 3, arbitrary: createWriteArbitrary('reassignCase', { memberIndex }) },
  { weight: 3, arbitrary: createWriteArbitrary('advanceStatus') },
  { weight: 4, arbitrary: createWriteArbitrary('saveReport', { reopensEditor: fc.boolean() }) },
  { weight: 1, arbitrary: createWriteArbitrary('resolveConflict') },
  { weight: 1, arbitrary: createWriteArbitrary('finaliseReport') },
  {
    weight: 1,
    arbitrary: fc.record({
      kind: fc.constant('changeRole'),
      memberIndex: fc.integer({ min: 1, max: 3 }),
      role: fc.constantFrom(...ROLES),
    }),
  },
);

/** What happens to one request of a sync. `concurrentActions` run before its response arrives. */
const requestPlan = fc.record({
  fault: fc.oneof(
    { weight: 6, arbitrary: fc.constant('none') },
    { weight: 4, arbitrary: fc.constantFrom('dropRequest', 'dropResponse', 'duplicate', 'delay') },
  ),
  concurrentActions: fc.array(action, { maxLength: 1 }),
});

const sync = fc.record({
  kind: fc.constant('sync'),
  phoneIndex,
  isFullSync: fc.nat(9).map(number => number === 0),
  requestPlans: fc.array(requestPlan, { maxLength: 4 }),
});

const stepsArbitrary = fc.array(
  fc.oneof(
    { weight: 12, arbitrary: action },
    { weight: 9, arbitrary: sync },
    { weight: 1, arbitrary: fc.record({ kind: fc.constant('restart'), phoneIndex }) },
    { weight: 1, arbitrary: fc.record({ kind: fc.constant('deliverDelayedRequests') }) },
  ),
  { minLength: STEP_COUNT, maxLength: STEP_COUNT },
);

export function generateSteps(seed: number) {
  return fc.sample(stepsArbitrary, { seed, numRuns: 1, unbiased: true })[0];
}
