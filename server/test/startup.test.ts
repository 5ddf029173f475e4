import supertest from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getTemporaryDatabaseUrl,
} from '../dev/local-database.js';
import { parseConfig } from '../src/config.js';
import { expectError } from './support/assertions.js';
import { createServerEnvironment, TEST_DATABASE_URL } from './support/environment.js';
import { spawnServerProcess, startServerProcess } from './support/server-process.js';

const DATABASE_URL = TEST_DATABASE_URL;

/** The URL of a database that does not exist yet and is dropped when the test finishes. */
function reserveDatabaseUrl() {
  const databaseUrl = getTemporaryDatabaseUrl(TEST_DATABASE_URL);
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

describe('configuration', () => {
  it('defaults to port 3000, no CORS origin and no trusted proxy', () => {
    expect(parseConfig({ DATABASE_URL })).toMatchObject({
      PORT: 3000,
      CORS_ORIGINS: [],
      TRUST_PROXY_HOPS: 0,
    });
  });

  it('splits CORS_ORIGINS at commas', () => {
    const config = parseConfig({
      DATABASE_URL,
      CORS_ORIGINS: 'https://a.example, http://b.example:81',
    });
    expect(config.CORS_ORIGINS).toEqual(['https://a.example', 'http://b.example:81']);
  });

  it.each([
    ['DATABASE_URL', 'localhost'],
    ['PORT', '70000'],
    ['CORS_ORIGINS', '*'],
    ['CORS_ORIGINS', 'https://a.example/'],
    ['TRUST_PROXY_HOPS', 'true'],
    ['LOG_LEVEL', 'verbose'],
  ])('names %s when it is %s', (name, value) => {
    expect(() => parseConfig({ DATABASE_URL, [name]: value })).toThrow(name);
  });
});

describe('starting', () => {
  it('requires DATABASE_URL', async () => {
    const serverProcess = await spawnServerProcess({ DATABASE_URL: undefined });
    expect(await serverProcess.exitCode).toBe(1);
    expect(serverProcess.getOutput()).toContain('DATABASE_URL');
  });

  it.each(['src/main.ts', 'src/migrate.ts', 'dev/main.ts'])(
    '%s names DATABASE_URL when PostgreSQL is unreachable',
    async (entryPoint) => {
      const unusedPort = (await createServerEnvironment()).environment.PORT;
      const overrides = { DATABASE_URL: `postgres://backspot@127.0.0.1:${unusedPort}/backspot` };
      const serverProcess = await spawnServerProcess(overrides, entryPoint);
      expect(await serverProcess.exitCode).toBe(1);
      expect(serverProcess.getOutput()).toContain('DATABASE_URL');
    },
  );

  it('creates and migrates a missing database in development', async () => {
    const { url } = await startServerProcess({ DATABASE_URL: reserveDatabaseUrl() }, 'dev/main.ts');
    expect((await supertest(url).get('/health')).body).toEqual({ status: 'ok' });
  });

  it('fails the health check on a database without migrations', async () => {
    const databaseUrl = reserveDatabaseUrl();
    await createDatabaseIfMissing(databaseUrl);
    const { url } = await startServerProcess({ DATABASE_URL: databaseUrl });
    expectError(await supertest(url).get('/health'), 503, 'database_unavailable');
  });
});
