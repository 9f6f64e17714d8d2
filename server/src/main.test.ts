import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { request as createTlsRequest } from 'node:https';
import { Client } from 'pg';
import { createFirmWithAdmin, pushAcceptedMutations, pushCase } from '../../test/helpers/apiClient';
import { createTestDatabase } from '../../test/helpers/databaseServer';
import { buildReportSave } from '../../test/helpers/mutationBuilders';
import { runCommand, setUpProductionBuild } from '../../test/helpers/productionServer';
import { setUpReverseProxy } from '../../test/helpers/reverseProxy';

const PROXY_VARIABLES = { TRUSTED_PROXIES: '127.0.0.1' };

const build = setUpProductionBuild();
const proxy = setUpReverseProxy();
let tlsVariables;
let certificate;

beforeAll(async () => {
  tlsVariables = {
    TLS_CERTIFICATE_FILE: build.getPath('certificate.pem'),
    TLS_KEY_FILE: build.getPath('key.pem'),
  };
  await runCommand('openssl', [
    ...'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=localhost'.split(' '),
    ...['-out', tlsVariables.TLS_CERTIFICATE_FILE, '-keyout', tlsVariables.TLS_KEY_FILE],
  ]);
  certificate = await readFile(tlsVariables.TLS_CERTIFICATE_FILE);
});

/** Sends the headers of a sign-up over TLS, and returns a function that sends its body. */
async function beginSignUp({ port }, email) {
  const request = createTlsRequest(`https://127.0.0.1:${port}/auth/signup`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
    servername: 'localhost',
    ca: certificate,
  });
  await once(request, 'continue');
  return async function finishSignUp() {
    request.end(JSON.stringify({ email, password: 'correct horse', displayName: 'Olivia' }));
    const [response] = await once(request, 'response');
    return response.resume().statusCode;
  };
}

it('builds from the server, the domain and their packages only', async () => {
  const { sources } = JSON.parse(await readFile(build.getPath('main.js.map'), 'utf8'));

  const productSource = /^\.\.\/\.\.\/(src|\.\.\/domain\/src|\.\.\/node_modules)\//;
  expect(sources.filter(source => !productSource.test(source))).toEqual([]);
});

it('starts two instances together on an empty database', async () => {
  const instances = await Promise.all([PROXY_VARIABLES, PROXY_VARIABLES].map(build.startServer));

  const responses = await Promise.all(
    instances.map(({ port }) => fetch(`http://127.0.0.1:${port}/health`)),
  );

  expect(responses.map(response => response.status)).toEqual([200, 200]);
});

it('refuses to start without a certificate or a declared proxy', async () => {
  expect(await build.spawnServer({}).exit).toMatchObject({
    exitCode: 1,
    errorOutput: expect.stringMatching(/TLS_CERTIFICATE_FILE.*TRUSTED_PROXIES/),
  });
});

it('names DATABASE_URL and the cause when it cannot connect', async () => {
  const DATABASE_URL = build.getDatabaseUrl().replace('jurat_test', 'jurat_missing');

  const { errorOutput } = await build.spawnServer({ ...PROXY_VARIABLES, DATABASE_URL }).exit;

  expect(errorOutput).toMatch(/DATABASE_URL does not accept a connection \(.*jurat_missing/);
});

it('refuses a database that a later version has migrated', async () => {
  const database = await createTestDatabase();
  const client = await new Client(database.url).connect();
  await client.query("INSERT INTO migrations (name, run_on) VALUES ('9999_later', now())");
  await client.end();

  const server = build.startServer({ ...PROXY_VARIABLES, DATABASE_URL: database.url });

  await expect(server).rejects.toThrow('9999_later');
});

it('serves TLS with its certificate', async () => {
  const server = await build.startServer(tlsVariables);

  const finishSignUp = await beginSignUp(server, 'tls@example.org');

  expect(await finishSignUp()).toBe(200);
});

it('finishes a request in progress before it exits on SIGTERM', async () => {
  const server = await build.startServer(tlsVariables);
  const finishSignUp = await beginSignUp(server, 'shutdown@example.org');

  server.child.kill('SIGTERM');
  await server.waitForLogEntry('Server stopping');

  expect(await finishSignUp()).toBe(200);
  expect((await server.exit).exitCode).toBe(0);
});

it('finds the fonts of a PDF', async () => {
  proxy.upstreamPort = (await build.startServer(PROXY_VARIABLES)).port;
  const admin = await createFirmWithAdmin(proxy.url);
  const reportSave = buildReportSave({ caseId: await pushCase(admin) });
  await pushAcceptedMutations(admin, [reportSave]);

  const { body } = await admin.get(`/reports/${reportSave.payload.id}/pdf`);

  expect(body.toString('latin1')).toContain('SourceSerif4');
});
