import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';
import type { AddressInfo } from 'node:net';
import { afterAll, beforeAll } from '@jest/globals';

/** Runs a proxy to `upstreamPort` on this machine, with the headers of one that terminates TLS. */
export function setUpReverseProxy() {
  const proxy: { url: string; upstreamPort: number | null } = { url: '', upstreamPort: null };
  const server = createServer((request, response) => {
    const abortResponse = () => response.destroy();
    if (proxy.upstreamPort === null) {
      abortResponse();
      return;
    }
    const upstreamRequest = sendRequest(`http://127.0.0.1:${proxy.upstreamPort}${request.url}`, {
      method: request.method,
      headers: {
        ...request.headers,
        'x-forwarded-proto': 'https',
        'x-forwarded-for': request.socket.remoteAddress,
      },
    });
    upstreamRequest.on('error', abortResponse).on('response', upstreamResponse => {
      response.writeHead(Number(upstreamResponse.statusCode), upstreamResponse.headers);
      upstreamResponse.on('error', abortResponse).pipe(response);
    });
    request.pipe(upstreamRequest);
  });

  beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    proxy.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  });
  afterAll(() => server.close().closeAllConnections());
  return proxy;
}
