import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import { createServer as createTlsServer } from 'node:https';
import type { Transport } from './transportSettings';

const TIMEOUTS = {
  headersTimeout: 60_000,
  // A 25 MB upload takes 55 minutes at 64 kbit/s. Node's default is 5 minutes.
  requestTimeout: 60 * 60_000,
  // Longer than a proxy's usual 60 s, so that it never reuses a connection that is being closed.
  keepAliveTimeout: 75_000,
};

/** Ends a connection on which nothing is sent or received, such as a stalled upload. */
const INACTIVITY_TIMEOUT_MS = 5 * 60_000;

const IDLE_CONNECTION_POLL_INTERVAL_MS = 100;

/** Resolves once the server accepts connections. */
export async function startHttpServer(
  listener: RequestListener,
  { listenAddress, port, tlsCredentials }: Transport,
): Promise<Server> {
  const server = tlsCredentials
    ? createTlsServer({ ...TIMEOUTS, ...tlsCredentials }, listener)
    : createServer(TIMEOUTS, listener);
  server.setTimeout(INACTIVITY_TIMEOUT_MS);
  try {
    await once(server.listen(port, listenAddress), 'listening');
  } catch (error) {
    throw new Error('LISTEN_ADDRESS or PORT is not available', { cause: error });
  }
  return server;
}

/** Refuses new connections, and gives the requests in progress `gracePeriodMs` to finish. */
export async function stopHttpServer(server: Server, gracePeriodMs: number): Promise<void> {
  // `close` leaves a keep-alive connection open if it becomes idle later.
  const idleTimer = setInterval(
    () => server.closeIdleConnections(),
    IDLE_CONNECTION_POLL_INTERVAL_MS,
  );
  const signal = AbortSignal.timeout(gracePeriodMs);
  await once(server.close(), 'close', { signal }).catch(() => server.closeAllConnections());
  clearInterval(idleTimer);
}
