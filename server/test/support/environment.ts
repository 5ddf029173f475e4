import getPort, { portNumbers } from 'get-port';
import { getLocalDatabaseUrl } from '../../dev/local-database.js';

export const TEST_DATABASE_URL =
  process.env.TEST_DATABASE_URL ?? getLocalDatabaseUrl('backspot_test');

/** Settings for a server on a free loopback port. */
export async function createServerEnvironment(overrides = {}) {
  const port = await getPort({ host: '127.0.0.1', port: portNumbers(3100, 3199) });
  const environment = {
    DATABASE_URL: TEST_DATABASE_URL,
    HOST: '127.0.0.1',
    PORT: String(port),
    // Lets each test device claim its own address, so tests do not share rate limits.
    TRUST_PROXY_HOPS: '1',
    ...overrides,
  };
  return { environment, url: `http://127.0.0.1:${port}` };
}
