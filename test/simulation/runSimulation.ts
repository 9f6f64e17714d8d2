import { jest } from '@jest/globals';
import { CatalogueError } from '@jurat/domain/errors';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { retryFailedItems } from '../../src/services/syncQueue/failedItems';
import { createFirmWithAdmin, joinAsMember, pushCase } from '../helpers/apiClient';
import {
  addCase,
  createSignedInDevice,
  readCaseRows,
  restartDevice,
  stopDevice,
  syncDevice,
} from '../helpers/testDevice';
import { dropRequest, dropResponse } from '../platform/testNetwork';
import { findViolations } from './invariants';
import { generateSteps, MEMBER_INDEX_BY_PHONE } from './steps';
import { EDIT_BUILDERS, EVIDENCE_ACTIONS } from './userActions';

const CLOCK_SKEW_MS_BY_PHONE = [
  0,
  -400 * millisecondsInDay,
  3 * millisecondsInHour,
  40 * millisecondsInDay,
  -millisecondsInHour,
];

/** Only `Date` is replaced, because the server and the phones need real timers. */
const REAL_TIMER_APIS = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
];

async function createWorld(server) {
  const admin = await createFirmWithAdmin(server.url);
  const members = [
    admin,
    await joinAsMember(admin, 'clerk'),
    await joinAsMember(admin),
    await joinAsMember(admin),
  ];
  await pushCase(admin, { assigneeId: members[2].member.id });
  await pushCase(admin, { assigneeId: members[3].member.id });
  const phones = await Promise.all(
    MEMBER_INDEX_BY_PHONE.map(async (memberIndex, index) => ({
      index,
      account: members[memberIndex],
      device: await createSignedInDevice(members[memberIndex]),
      editorsByCaseId: new Map(),
      earlierErrors: [],
    })),
  );
  const evidence = { caseCount: 2, noteIds: [], photoIds: [], reportSentences: [] };
  return { server, members, phones, evidence, delayedRequests: [] };
}

async function performWrite(world, phone, step) {
  const { device } = phone;
  if (step.kind === 'createCase') {
    await addCase(device, { assigneeId: world.members[step.memberIndex].member.id });
    world.evidence.caseCount += 1;
    return;
  }
  const cases = await device.session.store.database.execute(
    'SELECT id FROM cases ORDER BY created_at',
  );
  if (cases.length === 0) {
    return;
  }
  const caseId = cases[step.caseIndex % cases.length].id;
  const context = { ...world, phone, caseId, rows: await readCaseRows(device, caseId) };
  if (step.kind in EVIDENCE_ACTIONS) {
    await EVIDENCE_ACTIONS[step.kind](context, step);
    return;
  }
  const edit = EDIT_BUILDERS[step.kind](context, step);
  if (edit) {
    await device.session.writer.commitMutation(...edit).catch(error => {
      if (!(error instanceof CatalogueError)) {
        throw error;
      }
    });
  }
}

async function performAction(world, step) {
  if (step.kind === 'changeRole') {
    await world.members[0].patch(`/members/${world.members[step.memberIndex].member.id}`, {
      role: step.role,
    });
    return;
  }
  jest.useFakeTimers({
    now: Date.now() + CLOCK_SKEW_MS_BY_PHONE[step.phoneIndex],
    doNotFake: REAL_TIMER_APIS,
  });
  try {
    await performWrite(world, world.phones[step.phoneIndex], step);
  } finally {
    jest.useRealTimers();
  }
}

async function sendWithFault(world, fault, request, sendRequest) {
  switch (fault) {
    case 'dropRequest':
      return dropRequest(request, sendRequest);
    case 'dropResponse':
      return dropResponse(request, sendRequest);
    case 'duplicate':
      await Promise.allSettled([sendRequest()]);
      return sendRequest();
    case 'delay':
      world.delayedRequests.push(sendRequest);
      return dropRequest(request, sendRequest);
    default:
      return sendRequest();
  }
}

async function performSync(world, { device }, { isFullSync, requestPlans }) {
  const remainingPlans = [...requestPlans];
  device.platform.network.setInterceptor(async (request, sendRequest) => {
    const { fault, concurrentActions = [] } = remainingPlans.shift() ?? {};
    const response = world.interceptRequest(request, () =>
      sendWithFault(world, fault, request, sendRequest),
    );
    await Promise.allSettled([response]);
    // Uploads overlap each other, and an action's skewed clock must not reach the server.
    for (const action of request.path === '/media' ? [] : concurrentActions) {
      await performAction(world, action);
    }
    return response;
  });
  await (isFullSync
    ? device.session.syncEngine.runFullSync()
    : device.session.runBackgroundTasks());
  device.platform.network.setInterceptor(world.interceptRequest);
}

async function performStep(world, step) {
  const phone = world.phones[step.phoneIndex];
  if (step.kind === 'sync') {
    await performSync(world, phone, step);
  } else if (step.kind === 'restart') {
    phone.earlierErrors.push(...phone.device.platform.crashReporter.recordedErrors);
    phone.editorsByCaseId.clear();
    phone.device = await restartDevice(phone.device);
  } else if (step.kind === 'deliverDelayedRequests') {
    await Promise.allSettled(world.delayedRequests.splice(0).map(sendRequest => sendRequest()));
  } else {
    await performAction(world, step);
  }
}

/** On a reliable network, each phone sends what it has left, and then each pulls the result. */
async function drainQueues(world) {
  await performStep(world, { kind: 'deliverDelayedRequests' });
  for (const phone of world.phones) {
    // A launch ends the backoff of an upload.
    await performStep(world, { kind: 'restart', phoneIndex: phone.index });
    await retryFailedItems(phone.device.session, {});
    await performSync(world, phone, { isFullSync: false, requestPlans: [] });
  }
  for (const phone of world.phones) {
    await syncDevice(phone.device);
  }
}

/** Few seeds draw a promotion that reveals old cases, so every run ends with one. */
async function changeStaffRoles(world) {
  for (const [memberIndex, role] of [
    [1, 'officer'],
    [2, 'clerk'],
    [3, 'clerk'],
  ]) {
    await performAction(world, { kind: 'changeRole', memberIndex, role });
  }
  for (const phone of world.phones) {
    await syncDevice(phone.device);
  }
}

/** Runs the scenario of `seed` in a new firm, and returns the names of the violated invariants. */
export async function runSimulation(
  server,
  seed,
  interceptRequest = (_request, sendRequest) => sendRequest(),
) {
  const world = { ...(await createWorld(server)), interceptRequest };
  for (const step of generateSteps(seed)) {
    await performStep(world, step);
  }
  await drainQueues(world);
  const violations = await findViolations(world);
  await changeStaffRoles(world);
  violations.push(...(await findViolations(world)));
  await Promise.all(world.phones.map(phone => stopDevice(phone.device)));
  return violations;
}
