import { afterAll, afterEach, beforeAll } from '@jest/globals';
import { startTestServer, type DependencyOverrides, type TestServer } from './startTestServer';

/** Runs one server for the enclosing tests, and resets its clock after each. */
export function setUpTestServer(overrides?: DependencyOverrides): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(overrides));
  });
  afterEach(() => server.setCurrentTime(null));
  afterAll(() => server.close());
  return server;
}
