import type { Pool } from 'pg';
import { createConfiguredModel } from './assistant/assistantSettings';
import { MODEL_TIMEOUT_MS } from './assistant/requestSuggestion';
import type { Configuration } from './configuration';
import { checkSchemaVersion, migrateDatabase } from './database/migrate';
import { createPool, getOnlyRow } from './database/pool';
import type { AppDependencies } from './dependencies';
import { createLogger } from './logger';
import { DEFAULT_RATE_LIMITS } from './services/rateLimiter';
import { initializeMediaStorage } from './storage/storageSettings';

async function checkDatabase(pool: Pool): Promise<void> {
  const result = await pool
    .query<{ encoding: string }>("SELECT current_setting('server_encoding') AS encoding")
    .catch(error => {
      throw new Error('DATABASE_URL does not accept a connection', { cause: error });
    });
  const { encoding } = getOnlyRow(result);
  if (encoding !== 'UTF8') {
    throw new Error(`DATABASE_URL must name a UTF8 database; its encoding is ${encoding}`);
  }
}

/** Checks and builds the dependencies that `configuration` describes, and migrates the database. */
export async function createDependencies(configuration: Configuration): Promise<AppDependencies> {
  const logger = createLogger(configuration.LOG_LEVEL);
  const assistantModel = createConfiguredModel(configuration);
  const mediaStorage = await initializeMediaStorage(configuration);
  const pool = createPool(configuration.DATABASE_URL, logger);
  await checkDatabase(pool);
  await migrateDatabase(configuration.DATABASE_URL, logger);
  await checkSchemaVersion(pool);
  return {
    pool,
    logger,
    getCurrentTime: () => new Date(),
    maxFirmCount: configuration.MAX_FIRM_COUNT,
    rateLimits: DEFAULT_RATE_LIMITS,
    assistantModel,
    modelTimeoutMs: MODEL_TIMEOUT_MS,
    mediaStorage,
  };
}
