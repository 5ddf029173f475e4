import { sql } from 'kysely';
import { onTestFinished, vi } from 'vitest';

/** A server process is told apart from other clients by its PGAPPNAME. */
function buildBackendFilter(applicationName) {
  return sql`datname = current_database() and application_name = ${applicationName}`;
}

export async function terminateBackends(database, applicationName) {
  const { rows } = await sql`
    select pid, pg_terminate_backend(pid) from pg_stat_activity
    where ${buildBackendFilter(applicationName)}
  `.execute(database);
  const query = sql`select from pg_stat_activity where pid = any(${rows.map((row) => row.pid)})`;
  await vi.waitUntil(async () => (await query.execute(database)).rows.length === 0, {
    timeout: 20_000,
  });
}

export async function waitForBlockedBackend(database, applicationName) {
  const query = sql`
    select pid from pg_stat_activity
    where ${buildBackendFilter(applicationName)} and wait_event_type = 'Lock'
  `;
  await vi.waitUntil(async () => (await query.execute(database)).rows.length > 0, {
    timeout: 20_000,
  });
}

/** Until the returned transaction ends, 'share' blocks writes and 'access exclusive' reads too. */
export async function lockTable(database, tableName, lockMode) {
  const transaction = await startTransaction(database);
  await sql`lock table ${sql.table(tableName)} in ${sql.raw(lockMode)} mode`.execute(transaction);
  return transaction;
}

/** The transaction is rolled back if the test finishes without committing it. */
export async function startTransaction(database) {
  const transaction = await database.startTransaction().execute();
  onTestFinished(async () => {
    if (!transaction.isCommitted) await transaction.rollback().execute();
  });
  return transaction;
}
