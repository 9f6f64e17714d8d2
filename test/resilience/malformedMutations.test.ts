import { mutationSchema } from '@jurat/domain/mutations/schemas';
import { parsePushBatch } from '@jurat/domain/sync/pushBatch';
import { createFirmWithAdmin, pushMutations } from '../helpers/apiClient';
import { setUpTestServer } from '../helpers/setUpTestServer';
import { sampleCorruptions, stringifyCorrupted } from './malformedJson';
import { findServerErrors, sendRawRequest } from './rawRequests';
import { buildSampleBatch } from './sampleMutations';

const MUTATION_TYPES = mutationSchema.options.map(option => option.shape.type.value);

const server = setUpTestServer({
  rateLimits: { requestsPerAccount: { maxAttemptCount: 1_000_000, windowSeconds: 60 } },
});
let admin;

beforeAll(async () => {
  admin = await createFirmWithAdmin(server.url);
});

/** The server validates with `parsePushBatch`, and runs no query for a mutation that it rejects. */
function passesValidation(mutationJson) {
  return parsePushBatch([JSON.parse(mutationJson)]).mutations.length > 0;
}

describe.each(MUTATION_TYPES)('%s', type => {
  const resend = { firstReceivedAt: new Date().toISOString(), reference: '2026-0001' };
  const buildBatch = () => buildSampleBatch(type, admin.member.id);

  it('is applied when it is well formed', async () => {
    const results = await pushMutations(admin, buildBatch());

    expect(results.at(-1)).toMatchObject({ outcome: 'applied' });
  });

  it.each([
    ['sent', {}],
    ['resent', { resend }],
  ])('has no server error when %s with a malformed field', async (_description, extraFields) => {
    const validMutation = { ...buildBatch().pop(), ...extraFields };
    const corruptions = sampleCorruptions(validMutation).filter(corruption =>
      passesValidation(stringifyCorrupted(validMutation, corruption)),
    );

    const failedInputs = await findServerErrors(corruptions, corruption => {
      const batch = buildBatch();
      const lastItem = stringifyCorrupted({ ...batch.pop(), ...extraFields }, corruption);
      const items = [...batch.map(mutation => JSON.stringify(mutation)), lastItem];
      const body = `{"mutations":[${items.join()}]}`;
      return sendRawRequest(admin, { method: 'POST', path: '/sync/push', body });
    });

    expect(failedInputs).toEqual([]);
  });
});
