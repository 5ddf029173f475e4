import { parseConfig } from './config.js';
import { migrateToLatest } from './database/migrator.js';
import { createLogger } from './logger.js';

const config = parseConfig(process.env);
await migrateToLatest(config.DATABASE_URL, createLogger(config.LOG_LEVEL));
