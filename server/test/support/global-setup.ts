import { createDatabaseIfMissing } from '../../dev/local-database.js';
import { migrateToLatest } from '../../src/database/migrator.js';
import { createLogger } from '../../src/logger.js';
import { TEST_DATABASE_URL } from './environment.js';

export async function setup() {
  await createDatabaseIfMissing(TEST_DATABASE_URL).catch((cause) => {
    throw new Error('Cannot use PostgreSQL. Start it, or set TEST_DATABASE_URL.', { cause });
  });
  await migrateToLatest(TEST_DATABASE_URL, createLogger('silent'));
}
