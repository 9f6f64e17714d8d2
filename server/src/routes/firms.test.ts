import { createFirmWithAdmin, signUpUser } from '../../../test/helpers/apiClient';
import { setUpTestServer } from '../../../test/helpers/setUpTestServer';

function listErrorCodes(responses) {
  return responses.flatMap(({ body }) => body.error?.code ?? []);
}

describe('without a firm limit', () => {
  const server = setUpTestServer();

  it.each([
    ['Europe/London', 'GBP'],
    ['Europe/Paris', 'EUR'],
  ])('gives a firm in %s the currency %s', async (timeZone, expectedCurrency) => {
    const { firm } = await createFirmWithAdmin(server.url, { timeZone });

    expect(firm.currency).toBe(expectedCurrency);
  });

  it('creates one firm for concurrent requests of one user', async () => {
    const user = await signUpUser(server.url);

    await Promise.all([
      user.post('/firms', { name: 'Concurrent' }),
      user.post('/firms', { name: 'Concurrent' }),
    ]);

    const { rowCount } = await server.pool.query("SELECT FROM firms WHERE name = 'Concurrent'");
    expect(rowCount).toBe(1);
  });

  it('admits a user to one of two firms that they join concurrently', async () => {
    const admins = [await createFirmWithAdmin(server.url), await createFirmWithAdmin(server.url)];
    const user = await signUpUser(server.url);

    const responses = await Promise.all(
      admins.map(({ firm }) => user.post('/firms/join', { inviteCode: firm.inviteCode })),
    );

    expect(listErrorCodes(responses)).toEqual(['already_member']);
  });
});

describe('with maxFirmCount 1', () => {
  const server = setUpTestServer({ maxFirmCount: 1 });

  it('rejects all but one of four concurrent firms', async () => {
    const users = await Promise.all(Array.from({ length: 4 }, () => signUpUser(server.url)));

    const responses = await Promise.all(users.map(user => user.post('/firms', { name: 'Finch' })));

    expect(listErrorCodes(responses)).toEqual(Array(3).fill('firm_limit_reached'));
  });
});
