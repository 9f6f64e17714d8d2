import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface LoopbackServer {
  url: string;
  close(): Promise<void>;
}

/** Serves `handleRequest` on an ephemeral port of 127.0.0.1. */
export async function startLoopbackServer(handleRequest: RequestListener): Promise<LoopbackServer> {
  // With a keep-alive timeout, a client on a busy machine can reuse a connection as it is closed.
  const server = createServer({ keepAliveTimeout: 0 }, handleRequest);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
