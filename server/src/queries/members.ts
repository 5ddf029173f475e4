import type { Database, FolderRow } from '../database/tables.js';
import type { Caller } from '../rules/identity.js';
import type { Member } from '../schemas/members.js';

export async function listMembers(database: Database, folder: FolderRow): Promise<Member[]> {
  const rows = await database
    .selectFrom('members')
    .select(['id as memberId', 'display_name as displayName'])
    .where('folder_id', '=', folder.id)
    .orderBy('joined_at')
    .orderBy('id')
    .execute();
  return rows.map((row) => ({ ...row, isOwner: row.memberId === folder.owner_member_id }));
}

export async function upsertMember(
  database: Database,
  { folderId, memberId }: Caller,
  displayName: string,
): Promise<void> {
  await database
    .insertInto('members')
    .values({ folder_id: folderId, id: memberId, display_name: displayName })
    .onConflict((conflict) =>
      conflict.columns(['folder_id', 'id']).doUpdateSet({ display_name: displayName }),
    )
    .execute();
}

/** Returns false when the folder has no such member. */
export async function deleteMember(
  database: Database,
  folderId: string,
  memberId: string,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('members')
    .where('folder_id', '=', folderId)
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0n;
}
