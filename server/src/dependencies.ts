import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { AssistantModel } from './assistant/assistantModel';
import type { RateLimits } from './services/rateLimiter';
import type { MediaStorage } from './storage/mediaStorage';

/** What every service needs. */
export interface ServiceDependencies {
  pool: Pool;
  /** The only source of business time: no query uses the database's clock. */
  getCurrentTime(): Date;
}

export interface AppDependencies extends ServiceDependencies {
  logger: Logger;
  /** `Infinity` for no limit. */
  maxFirmCount: number;
  /** Defaults to, and must not exceed, `MAX_PULL_ROW_COUNT`. */
  maxPullRowCount?: number;
  rateLimits: RateLimits;
  /** `null` when no endpoint is configured. */
  assistantModel: AssistantModel | null;
  modelTimeoutMs: number;
  mediaStorage: MediaStorage;
}
