import { Migrator } from 'kysely';
import type { Logger } from 'pino';
import { migrations } from '../../migrations/index.js';
import { createDatabase, createPool } from './connection.js';

export async function migrateToLatest(databaseUrl: string, logger: Logger): Promise<void> {
  const database = createDatabase(createPool(databaseUrl, logger));
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: () => Promise.resolve(migrations) },
  });
  const { error, results = [] } = await migrator.migrateToLatest();
  await database.destroy();
  if (error) {
    throw new Error('Cannot migrate the database at DATABASE_URL', { cause: error });
  }
  for (const { migrationName } of results) {
    logger.info({ migrationName }, 'Migration applied');
  }
}
