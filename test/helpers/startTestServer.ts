import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Pool } from 'pg';
import { createApp } from '../../server/src/app';
import { MODEL_TIMEOUT_MS } from '../../server/src/assistant/requestSuggestion';
import { createPool } from '../../server/src/database/pool';
import type { AppDependencies } from '../../server/src/dependencies';
import { createLogger } from '../../server/src/logger';
import { DEFAULT_RATE_LIMITS, type RateLimits } from '../../server/src/services/rateLimiter';
import { createDirectoryStorage } from '../../server/src/storage/directoryStorage';
import { createTestDatabase } from './databaseServer';
import { startLoopbackServer } from './loopbackServer';

/** Pass another test server's `pool` to start a second instance on its database. */
export interface DependencyOverrides extends Partial<Omit<AppDependencies, 'rateLimits'>> {
  rateLimits?: Partial<RateLimits>;
}

export interface TestServer {
  url: string;
  databaseUrl: string;
  pool: Pool;
  dependencies: AppDependencies;
  logLines: string[];
  getCurrentTime(): Date;
  /** Stops the server's clock at `time`; `null` returns it to the system's. */
  setCurrentTime(time: Date | string | null): void;
  close(): Promise<void>;
}

/** A test file signs up more users than an office does. */
export const TEST_RATE_LIMITS = {
  ...DEFAULT_RATE_LIMITS,
  signUpsPerIp: { maxAttemptCount: 100_000, windowSeconds: 60 },
};

/** Starts the real server on an ephemeral port, with a database of its own. */
export async function startTestServer(overrides: DependencyOverrides = {}): Promise<TestServer> {
  const database = await createTestDatabase();
  const logLines: string[] = [];
  const logger = createLogger('info', { write: line => logLines.push(line) });
  const pool = createPool(database.url, logger);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'jurat-media-'));
  let fixedTime: Date | string | null = null;

  const dependencies: AppDependencies = {
    pool,
    logger,
    getCurrentTime: () => new Date(fixedTime ?? Date.now()),
    maxFirmCount: Infinity,
    mediaStorage: createDirectoryStorage(mediaDirectory),
    assistantModel: null,
    modelTimeoutMs: MODEL_TIMEOUT_MS,
    ...overrides,
    rateLimits: { ...TEST_RATE_LIMITS, ...overrides.rateLimits },
  };
  const server = await startLoopbackServer(createApp(dependencies));

  return {
    url: server.url,
    databaseUrl: database.url,
    pool: dependencies.pool,
    dependencies,
    logLines,
    getCurrentTime: dependencies.getCurrentTime,
    setCurrentTime(time) {
      fixedTime = time;
    },
    async close() {
      await server.close();
      await pool.end();
      await database.drop();
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
