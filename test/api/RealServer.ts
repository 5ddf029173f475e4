import { type ChildProcess, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createServer } from 'node:net';
import { userInfo } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import range from 'lodash/range';
import shuffle from 'lodash/shuffle';

const HOST = '127.0.0.1';
const TEST_APPLICATION_NAME = 'backspot_test_client';
const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

const requireServerPackage = createRequire(path.join(SERVER_DIRECTORY, 'package.json'));

/** Takes the host and role from TEST_DATABASE_URL, as the server's own tests do. */
function getDatabaseUrl(databaseName: string) {
  const role = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  const url = new URL(process.env.TEST_DATABASE_URL ?? `postgres://${role}@${HOST}:5432`);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function connectToDatabase(databaseName: string) {
  const { Client } = requireServerPackage('pg');
  const connectionString = getDatabaseUrl(databaseName);
  const client = new Client({ connectionString, application_name: TEST_APPLICATION_NAME });
  await client.connect();
  return client;
}

async function runAdminQuery(sql: string, values: string[] = []) {
  const client = await connectToDatabase('postgres');
  try {
    await client.query(sql, values);
  } finally {
    await client.end();
  }
}

/** Below the ephemeral range, so no outgoing connection takes the port between two restarts. */
async function findFreePort(ports: number[]) {
  for (const port of shuffle(ports)) {
    const isFree = await new Promise((resolve) => {
      const listener = createServer().on('error', () => resolve(false));
      listener.listen(port, HOST, () => listener.close(() => resolve(true)));
    });
    if (isFree) return port;
  }
  throw new Error(`No port from ${ports[0]} to ${ports.at(-1)} is free`);
}

/** The sync server as a child process with a database of its own. */
export class RealServer {
  private readonly databaseName = `backspot_app_test_${randomBytes(4).toString('hex')}`;
  private readonly ports: number[];
  private readonly corsOrigins: string;
  private port: number | undefined;
  private child: ChildProcess | undefined;

  constructor({ ports = range(3200, 3300), corsOrigins = '' } = {}) {
    this.ports = ports;
    this.corsOrigins = corsOrigins;
  }

  get baseUrl() {
    return `http://${HOST}:${this.port}`;
  }

  /** Creates the database on the first call. A later call reuses the database and the port. */
  async startProcess() {
    this.port ??= await findFreePort(this.ports);
    const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
      cwd: SERVER_DIRECTORY,
      env: {
        ...process.env,
        DATABASE_URL: getDatabaseUrl(this.databaseName),
        HOST,
        PORT: String(this.port),
        CORS_ORIGINS: this.corsOrigins,
        LOG_LEVEL: 'info',
      },
    });
    this.child = child;

    let output = '';
    await new Promise<void>((resolve, reject) => {
      child.stderr.on('data', (text) => (output += text));
      child.stdout.on('data', (text) => {
        output += text;
        if (output.includes('Server listening')) resolve();
      });
      child.on('close', (exitCode) => {
        const hint = 'It needs PostgreSQL and `npm ci --prefix server`.';
        reject(new Error(`The server exited with code ${exitCode}. ${hint}\n${output}`));
      });
    });
  }

  async killProcess() {
    if (this.child?.kill('SIGKILL')) await once(this.child, 'exit');
  }

  /** Terminates the server's connections to its database, and no others. */
  async terminateConnections() {
    await runAdminQuery(
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = $1 and application_name <> $2`,
      [this.databaseName, TEST_APPLICATION_NAME],
    );
  }

  /** Blocks writes of reps, which holds a request inside its transaction until `release`. */
  async lockRepsTable() {
    const client = await connectToDatabase(this.databaseName);
    await client.query('begin; lock table reps in share mode');
    const blockedQuery = "select from pg_locks where relation = 'reps'::regclass and not granted";
    return {
      waitForBlockedWriter: async () => {
        while ((await client.query(blockedQuery)).rowCount === 0) await setTimeout(10);
      },
      release: () => client.end(),
    };
  }

  async killAndDropDatabase() {
    await this.killProcess();
    await runAdminQuery(`drop database if exists ${this.databaseName} with (force)`);
  }
}
