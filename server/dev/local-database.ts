import { userInfo } from 'node:os';
import pg from 'pg';
import { createClientConfig } from '../src/database/connection.js';

/** The local PostgreSQL, with the role that psql would use. */
export function getLocalDatabaseUrl(databaseName: string): string {
  const role = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  return `postgres://${role}@127.0.0.1:5432/${databaseName}`;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const url = new URL(databaseUrl);
  const databaseName = decodeURIComponent(url.pathname.slice(1));
  url.pathname = '/postgres';
  const client = new pg.Client(createClientConfig(url.href));
  await client.connect();
  try {
    const existing = await client.query('select from pg_database where datname = $1', [
      databaseName,
    ]);
    if (existing.rowCount === 0) {
      await client.query(
        `create database ${pg.escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`,
      );
    }
  } finally {
    await client.end();
  }
}
