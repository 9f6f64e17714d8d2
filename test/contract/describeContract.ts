import { afterAll, beforeAll, beforeEach, describe } from '@jest/globals';
import type { Tokens } from '@jurat/domain/api/account';
import { startFakeServer } from '../fakeServer/startFakeServer';
import {
  createApiClient,
  createFirmWithAdmin,
  requireSuccess,
  type ApiClient,
  type TestMember,
  type TestUser,
} from '../helpers/apiClient';
import { startTestServer } from '../helpers/startTestServer';

/** The server's clock at the start of each test. */
export const START_TIME = '2026-03-12T15:00:00.000Z';

interface ContractServer {
  baseUrl: string;
  setTime(time: string): void;
  close(): Promise<void>;
}

interface ContractContext {
  server: ContractServer;
  /** The only member of a firm that is new for each test. */
  admin: TestMember;
}

async function startRealServer(): Promise<ContractServer> {
  const { url, setCurrentTime, close } = await startTestServer();
  return { baseUrl: url, setTime: setCurrentTime, close };
}

/** Defines the same tests for the in-memory fake and for the real server. */
export function describeContract(defineTests: (context: ContractContext) => void): void {
  describe.each<[string, () => Promise<ContractServer>]>([
    ['fake server', startFakeServer],
    ['real server', startRealServer],
  ])('%s', (_name, startServer) => {
    const context = {} as ContractContext;
    beforeAll(async () => {
      context.server = await startServer();
    });
    beforeEach(async () => {
      context.server.setTime(START_TIME);
      context.admin = await createFirmWithAdmin(context.server.baseUrl);
    });
    afterAll(() => context.server.close());
    defineTests(context);
  });
}

/** Returns a client with a new access token, for use after the server's clock has advanced. */
export async function logInAgain({ baseUrl, email, password }: TestUser): Promise<ApiClient> {
  const request = createApiClient(baseUrl).post<Tokens>('/auth/login', { email, password });
  return createApiClient(baseUrl, (await requireSuccess(request)).accessToken);
}

/** Returns the part of an error response that tests match. */
export function buildErrorResponse(status: number, code: string) {
  return { status, body: { error: { code } } };
}
