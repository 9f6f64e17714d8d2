import { request as sendRequest, type RequestListener } from 'node:http';
import { afterAll, beforeAll } from '@jest/globals';
import { startLoopbackServer, type LoopbackServer } from './loopbackServer';

/** Runs a proxy to `upstreamPort` on this machine, with the headers of one that terminates TLS. */
export function setUpReverseProxy() {
  const proxy: { url: string; upstreamPort: number | null } = { url: '', upstreamPort: null };
  let server: LoopbackServer;

  const forwardRequest: RequestListener = (request, response) => {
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
  };

  beforeAll(async () => {
    server = await startLoopbackServer(forwardRequest);
    proxy.url = server.url;
  });
  afterAll(() => server.close());
  return proxy;
}
