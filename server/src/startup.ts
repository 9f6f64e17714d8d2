import { once } from 'node:events';
import type { Server } from 'node:http';
import { createApp } from './app';
import { createConfiguredModel } from './assistant/assistantSettings';
import { MODEL_TIMEOUT_MS } from './assistant/requestSuggestion';
import type { Configuration } from './configuration';
import { migrateDatabase } from './database/migrate';
import { createPool } from './database/pool';
import type { AppDependencies } from './dependencies';
import { createLogger } from './logger';
import { startMaintenance } from './maintenance';
import { DEFAULT_RATE_LIMITS } from './services/rateLimiter';
import { initializeMediaStorage } from './storage/storageSettings';

/** Migrates the database and builds the dependencies that `configuration` describes. */
export async function createDependencies(configuration: Configuration): Promise<AppDependencies> {
  const logger = createLogger(configuration.LOG_LEVEL);
  await migrateDatabase(configuration.DATABASE_URL, logger);
  return {
    pool: createPool(configuration.DATABASE_URL, logger),
    logger,
    getCurrentTime: () => new Date(),
    maxFirmCount: configuration.MAX_FIRM_COUNT,
    rateLimits: DEFAULT_RATE_LIMITS,
    assistantModel: createConfiguredModel(configuration),
    modelTimeoutMs: MODEL_TIMEOUT_MS,
    mediaStorage: await initializeMediaStorage(configuration),
  };
}

/** Resolves once the server accepts connections. */
export async function startServer(dependencies: AppDependencies, port: number): Promise<Server> {
  const server = createApp(dependencies).listen(port);
  await once(server, 'listening');
  dependencies.logger.info({ address: server.address() }, 'Server listening');
  server.on('close', startMaintenance(dependencies));
  return server;
}
