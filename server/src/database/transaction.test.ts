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

it('reports the first failure when a later query rejects the operation', async () => {
  const result = runTransaction(server.pool, client =>
    Promise.all([client.query('SELECT 1 / 0').catch(() => {}), client.query('SELECT 1')]),
  );

  await expect(result).rejects.toThrow('division by zero');
});

it('rolls back a write that was sent before a concurrent branch threw', async () => {
  await runTransaction(server.pool, client =>
    Promise.all([
      client.query('SELECT pg_sleep(0.05)'),
      client.query("INSERT INTO token_tombstones VALUES ('hash')"),
      Promise.reject(new Error('Branch failed')),
    ]),
  ).catch(() => {});

  expect((await server.pool.query('SELECT FROM token_tombstones')).rowCount).toBe(0);
});

it('fails every pipelined query when the connection is lost', async () => {
  let results;

  await runTransaction(server.pool, async client => {
    results = await Promise.allSettled([
      client.query('SELECT pg_terminate_backend(pg_backend_pid())'),
      client.query('SELECT 1'),
    ]);
  }).catch(() => {});

  expect(results).toMatchObject([{ status: 'rejected' }, { status: 'rejected' }]);
});

it('rejects when PostgreSQL answers COMMIT with a rollback', async () => {
  const result = runTransaction(server.pool, client =>
    Promise.allSettled([client.query('SELECT 1 / 0')]),
  );

  await expect(result).rejects.toThrow('rolled back');
});
