import type { Database, FolderRow } from '../database/tables.js';
import { ApiError, FolderLimitError, FolderNotFoundError } from '../errors.js';
import { MAX_MEMBERS_PER_FOLDER } from '../limits.js';
import { advanceCursor } from '../queries/cursor.js';
import { lockFolderByCode } from '../queries/folders.js';
import { deleteMember, listMembers, upsertMember } from '../queries/members.js';
import { identifyCaller, type Caller } from '../rules/identity.js';
import { normalizeJoinCode } from '../rules/join-codes.js';
import type { Invitation, JoinRequest, JoinResponse } from '../schemas/folders.js';
import type { Member } from '../schemas/members.js';
import { writeAsMember, writeAsOwner } from './access.js';
import { toFolder } from './folders.js';
import { generateUnusedCode, issueInvitation } from './invitations.js';
import type { Quota } from './rate-limiter.js';
import { recordContact } from './retention.js';

async function addMember(transaction: Database, request: JoinRequest): Promise<JoinResponse> {
  const folder = await lockFolderByCode(transaction, normalizeJoinCode(request.code));
  if (!folder) throw new FolderNotFoundError();

  const caller = identifyCaller(folder.id, request.deviceId);
  const members = await listMembers(transaction, folder);
  const otherMembers = members.filter((member) => member.memberId !== caller.memberId);
  if (otherMembers.length >= MAX_MEMBERS_PER_FOLDER) {
    throw new FolderLimitError('members', MAX_MEMBERS_PER_FOLDER);
  }

  await upsertMember(transaction, caller, request.displayName);
  await advanceCursor(transaction, folder);
  await recordContact(transaction, folder);
  return { ...toFolder(folder), memberId: caller.memberId };
}

/** Returns false when the folder has no such member. */
async function endMembership(
  transaction: Database,
  folder: FolderRow,
  memberId: string,
): Promise<boolean> {
  if (memberId === folder.owner_member_id) {
    throw new ApiError('owner_cannot_leave', 'The owner cannot leave; delete the folder instead');
  }
  const wasMember = await deleteMember(transaction, folder.id, memberId);
  if (wasMember) await advanceCursor(transaction, folder);
  return wasMember;
}

/** Counts the attempt first and refunds a success, so parallel guesses cannot exceed the quota. */
export async function joinFolder(
  database: Database,
  request: JoinRequest,
  failureQuota: Quota,
): Promise<JoinResponse> {
  await failureQuota.consume();
  const response = await database
    .transaction()
    .execute((transaction) => addMember(transaction, request));
  await failureQuota.refund();
  return response;
}

export function renameMember(
  database: Database,
  caller: Caller,
  displayName: string,
): Promise<Member> {
  return writeAsMember(database, caller, async (transaction, folder) => {
    await upsertMember(transaction, caller, displayName);
    await advanceCursor(transaction, folder);
    const { memberId } = caller;
    return { memberId, displayName, isOwner: memberId === folder.owner_member_id };
  });
}

export async function leaveFolder(database: Database, caller: Caller): Promise<void> {
  await writeAsMember(database, caller, (transaction, folder) =>
    endMembership(transaction, folder, caller.memberId),
  );
}

/** Replaces the join code, which the removed member knows. A retry keeps the current code. */
export function removeMember(
  database: Database,
  caller: Caller,
  memberId: string,
): Promise<Invitation> {
  return writeAsOwner(database, caller, async (transaction, folder) => {
    if (await endMembership(transaction, folder, memberId)) {
      return issueInvitation(transaction, folder.id, await generateUnusedCode(transaction));
    }
    return { code: folder.join_code, codeExpiresAt: folder.code_expires_at.toISOString() };
  });
}
