import type { Logger } from 'pino';
import type { Config } from './config.js';
import { createDatabase, createPool } from './database/connection.js';
import type { Database } from './database/tables.js';
import { FAILED_JOIN_LIMIT, FOLDER_CREATION_LIMIT } from './limits.js';
import { createLogger } from './logger.js';
import { ChangeListener } from './notifications/change-listener.js';
import { SubscriptionRegistry } from './notifications/subscriptions.js';
import { RateLimiter } from './services/rate-limiter.js';

/** The long-lived dependencies of one server process. */
export interface AppContext {
  config: Config;
  logger: Logger;
  database: Database;
  subscriptions: SubscriptionRegistry;
  failedJoinLimiter: RateLimiter;
  folderCreationLimiter: RateLimiter;
  closeConnections: () => Promise<void>;
}

export async function createAppContext(config: Config): Promise<AppContext> {
  const logger = createLogger(config.LOG_LEVEL);
  const subscriptions = new SubscriptionRegistry();
  const changeListener = new ChangeListener(config.DATABASE_URL, subscriptions, logger);
  await changeListener.connect();
  const pool = createPool(config.DATABASE_URL, logger);
  return {
    config,
    logger,
    database: createDatabase(pool),
    subscriptions,
    failedJoinLimiter: new RateLimiter(pool, 'join', FAILED_JOIN_LIMIT),
    folderCreationLimiter: new RateLimiter(pool, 'share', FOLDER_CREATION_LIMIT),
    closeConnections: async () => {
      await changeListener.close();
      await pool.end();
    },
  };
}
