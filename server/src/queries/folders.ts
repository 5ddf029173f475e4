import { sql, type Insertable, type Updateable } from 'kysely';
import type { Database, FolderRow, FolderTable } from '../database/tables.js';
import type { Caller } from '../rules/identity.js';

/**
 * With `forUpdate`, the member's row is locked along with the folder's, so that a removal that
 * commits during the wait for the lock leaves no result.
 */
export function findFolderOfMember(
  database: Database,
  { folderId, memberId }: Caller,
  { forUpdate }: { forUpdate: boolean },
): Promise<FolderRow | undefined> {
  return database
    .selectFrom('folders')
    .innerJoin('members', 'members.folder_id', 'folders.id')
    .selectAll('folders')
    .where('folders.id', '=', folderId)
    .where('members.id', '=', memberId)
    .$if(forUpdate, (query) => query.forUpdate())
    .executeTakeFirst();
}

export function lockFolderByCode(
  transaction: Database,
  code: string,
): Promise<FolderRow | undefined> {
  return transaction
    .selectFrom('folders')
    .selectAll()
    .where('join_code', '=', code)
    .where('code_expires_at', '>', new Date())
    .forUpdate()
    .executeTakeFirst();
}

export async function hasFolderWith(
  database: Database,
  column: 'id' | 'join_code',
  value: string,
): Promise<boolean> {
  const rows = await database
    .selectFrom('folders')
    .select('id')
    .where(column, '=', value)
    .execute();
  return rows.length > 0;
}

/** Returns false when a folder with the same id exists. */
export async function insertFolder(
  database: Database,
  values: Insertable<FolderTable>,
): Promise<boolean> {
  const rows = await database
    .insertInto('folders')
    .values(values)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .execute();
  return rows.length > 0;
}

export async function updateFolder(
  database: Database,
  folderId: string,
  values: Updateable<FolderTable>,
): Promise<void> {
  await database.updateTable('folders').set(values).where('id', '=', folderId).execute();
}

export async function deleteFolder(database: Database, folderId: string): Promise<void> {
  await database.deleteFrom('folders').where('id', '=', folderId).execute();
}

/** `idleInterval` is in PostgreSQL's interval syntax. Returns the number of folders deleted. */
export async function deleteIdleFolders(database: Database, idleInterval: string): Promise<number> {
  const { numDeletedRows } = await database
    .deleteFrom('folders')
    .where('last_contact_at', '<', sql<Date>`now() - ${idleInterval}::interval`)
    .executeTakeFirstOrThrow();
  return Number(numDeletedRows);
}

/** Rejects when the database is unreachable or was never migrated. */
export async function probeFolderTable(database: Database): Promise<void> {
  await database.selectFrom('folders').select('id').limit(0).execute();
}
