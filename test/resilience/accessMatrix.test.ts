import { createApp } from '../../server/src/app';
import {
  createApiClient,
  createFirmWithAdmin,
  joinAsMember,
  signUpUser,
} from '../helpers/apiClient';
import { setUpTestServer } from '../helpers/setUpTestServer';
import { ACCESS_MATRIX } from './accessMatrix';
import { buildSampleRequest, createSampleFirm, STUB_MODEL } from './sampleRequests';

const server = setUpTestServer({ assistantModel: STUB_MODEL });

function listRoutes({ stack = [] }) {
  return stack.flatMap(({ route, handle }) =>
    route
      ? Object.keys(route.methods).map(method => `${method.toUpperCase()} ${route.path}`)
      : listRoutes(handle),
  );
}

async function createCallers({ admin, officer }) {
  const [otherOfficer, clerk, deactivatedAdmin, otherFirmAdmin, userWithoutFirm] =
    await Promise.all([
      joinAsMember(admin),
      joinAsMember(admin, 'clerk'),
      joinAsMember(admin, 'admin'),
      createFirmWithAdmin(server.url),
      signUpUser(server.url),
    ]);
  await admin.patch(`/members/${deactivatedAdmin.member.id}`, { active: false });
  return {
    assignedOfficer: officer,
    otherOfficer,
    clerk,
    admin,
    otherFirmAdmin,
    deactivatedAdmin,
    userWithoutFirm,
    noToken: createApiClient(server.url),
  };
}

/** Sends the request of `route` as each caller, and returns what `describeBody` makes of each answer. */
async function sendAsEachCaller(route, describeBody) {
  const firm = await createSampleFirm(server.url);
  const descriptions = {};
  for (const [callerName, caller] of Object.entries(await createCallers(firm))) {
    const { method, path, body } = await buildSampleRequest(route, firm);
    const response = await caller.sendRequest(method, path, body);
    descriptions[callerName] = describeBody(response.body, firm);
  }
  return descriptions;
}

function getOutcome({ error, results }) {
  return (error ?? results?.[0].error)?.code ?? 'ok';
}

it('has a row for every route', () => {
  const routes = listRoutes(createApp(server.dependencies).router);

  expect(Object.keys(ACCESS_MATRIX).sort()).toEqual(routes.sort());
});

it.each(Object.entries(ACCESS_MATRIX))('restricts %s', async (route, expectedOutcomes) => {
  expect(await sendAsEachCaller(route, getOutcome)).toEqual(expectedOutcomes);
});

it('mentions a case only in the pulls of those who may see it', async () => {
  const mentionsCase = (body, { caseId }) => JSON.stringify(body).includes(caseId);

  const mentions = await sendAsEachCaller('GET /sync/pull', mentionsCase);

  const readers = Object.keys(mentions).filter(callerName => mentions[callerName]);
  expect(readers).toEqual(['assignedOfficer', 'clerk', 'admin']);
});
