import { once } from 'node:events';
import { startHttpServer, stopHttpServer } from './httpServer';

const TRANSPORT = { listenAddress: '127.0.0.1', port: 0, tlsCredentials: null, trustedProxies: [] };

const ignoreRequest = () => {};
let server;

beforeEach(async () => {
  server = await startHttpServer(ignoreRequest, TRANSPORT);
});

afterEach(() => server.close().closeAllConnections());

it('names PORT when it is in use', async () => {
  const { port } = server.address();

  await expect(startHttpServer(ignoreRequest, { ...TRANSPORT, port })).rejects.toThrow('PORT');
});

it('ends a request that outlasts the grace period', async () => {
  const request = fetch(`http://127.0.0.1:${server.address().port}`);
  await once(server, 'request');

  await stopHttpServer(server, 1);

  await expect(request).rejects.toThrow('fetch failed');
});
