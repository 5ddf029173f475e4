import { migrateToLatest } from '../src/database/migrator.js';
import { createLogger } from '../src/logger.js';
import { developmentConfig } from './config.js';
import { createDatabaseIfMissing } from './local-database.js';

const { DATABASE_URL, LOG_LEVEL } = developmentConfig;

await createDatabaseIfMissing(DATABASE_URL).catch((error: NodeJS.ErrnoException) => {
  console.error(
    `The sync server cannot use PostgreSQL: ${error.message || error.code}\n` +
      'Start PostgreSQL, or set DATABASE_URL, for example to ' +
      'postgres://user:password@localhost:5432/backspot',
  );
  process.exit(1);
});
await migrateToLatest(DATABASE_URL, createLogger(LOG_LEVEL));
