import { setUpTestServer } from '../../../test/helpers/setUpTestServer';
import { runTransaction } from './transaction';

const server = setUpTestServer();

it('refuses a query from a branch that outlives its failed transaction', async () => {
  let transactionClient;
  await runTransaction(server.pool, async client => {
    transactionClient = client;
    await client.query('SELECT 1 / 0');
  }).catch(() => {});

  await expect(transactionClient.query('SELECT 1')).rejects.toThrow('after its transaction ended');
});

it('reports the first failure among concurrent queries', async () => {
  const result = runTransaction(server.pool, client =>
    Promise.all([client.query('SELECT 1 / 0'), client.query('SELECT 1')]),
  );

  await expect(result).rejects.toThrow('division by zero');
});
