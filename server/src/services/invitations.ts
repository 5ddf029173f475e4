import type { Database } from '../database/tables.js';
import { hasFolderWith, updateFolder } from '../queries/folders.js';
import { computeCodeExpiry, generateJoinCode } from '../rules/join-codes.js';
import type { Invitation } from '../schemas/folders.js';

export async function generateUnusedCode(database: Database): Promise<string> {
  let code = generateJoinCode();
  while (await hasFolderWith(database, 'join_code', code)) {
    code = generateJoinCode();
  }
  return code;
}

/** Makes `code` the folder's join code, with a full lifetime from now. */
export async function issueInvitation(
  database: Database,
  folderId: string,
  code: string,
): Promise<Invitation> {
  const expiry = computeCodeExpiry(Date.now());
  await updateFolder(database, folderId, { join_code: code, code_expires_at: expiry });
  return { code, codeExpiresAt: expiry.toISOString() };
}
