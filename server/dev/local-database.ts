import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';
import { createClientConfig } from '../src/database/connection.js';

/** The local PostgreSQL, with the role that psql would use. */
export function getLocalDatabaseUrl(databaseName: string): string {
  const role = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  return `postgres://${role}@127.0.0.1:5432/${databaseName}`;
}

/** Appends a random suffix to the database name in `databaseUrl`. */
export function getTemporaryDatabaseUrl(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  url.pathname += `_${randomBytes(4).toString('hex')}`;
  return url.href;
}

/** Runs `operation` on a connection to the `postgres` database of the server in `databaseUrl`. */
async function runMaintenance(
  databaseUrl: string,
  operation: (client: pg.Client, databaseName: string) => Promise<void>,
): Promise<void> {
  const url = new URL(databaseUrl);
  const databaseName = decodeURIComponent(url.pathname.slice(1));
  url.pathname = '/postgres';
  const client = new pg.Client(createClientConfig(url.href));
  await client.connect();
  try {
    await operation(client, databaseName);
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  return runMaintenance(databaseUrl, async (client, databaseName) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [
      databaseName,
    ]);
    if (rowCount === 0) {
      const identifier = pg.escapeIdentifier(databaseName);
      await client.query(`create database ${identifier} template template0 encoding 'UTF8'`);
    }
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runMaintenance(databaseUrl, async (client, databaseName) => {
    await client.query(`drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`);
  });
}
