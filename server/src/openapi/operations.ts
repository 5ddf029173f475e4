import type { z } from 'zod';
import { batchResultSchema } from '../schemas/batches.js';
import { changesQuerySchema, changesSchema } from '../schemas/changes.js';
import type { ErrorCode } from '../schemas/errors.js';
import {
  folderSchema,
  invitationSchema,
  joinRequestSchema,
  joinResponseSchema,
  renameFolderRequestSchema,
  shareRequestSchema,
  shareResponseSchema,
} from '../schemas/folders.js';
import { healthSchema } from '../schemas/health.js';
import { memberSchema, renameMemberRequestSchema } from '../schemas/members.js';
import {
  folderParamsSchema,
  memberParamsSchema,
  repParamsSchema,
  sessionParamsSchema,
  targetParamsSchema,
} from '../schemas/parameters.js';
import { repBatchSchema, repInputSchema, repSchema } from '../schemas/reps.js';
import { sessionBatchSchema, sessionInputSchema, sessionSchema } from '../schemas/sessions.js';
import { targetInputSchema, targetSchema } from '../schemas/targets.js';

export interface Operation {
  operationId: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  summary: string;
  isDeviceHeaderOptional?: boolean;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  isBodyOptional?: boolean;
  /** Body of the 200 response. Without it the operation responds with 204. */
  response?: z.ZodType;
  errorCodes: ErrorCode[];
}

const MEMBER_ERRORS: ErrorCode[] = ['invalid_request', 'folder_not_found'];
const OWNER_ERRORS: ErrorCode[] = [...MEMBER_ERRORS, 'owner_only'];

export const operations: Operation[] = [
  {
    operationId: 'shareFolder',
    method: 'post',
    path: '/folders/{folderId}/share',
    summary: 'Create a shared folder, or renew the expiry of its join code',
    params: folderParamsSchema,
    body: shareRequestSchema,
    isBodyOptional: true,
    response: shareResponseSchema,
    errorCodes: [...OWNER_ERRORS, 'rate_limited'],
  },
  {
    operationId: 'joinFolder',
    method: 'post',
    path: '/folders/join',
    summary: 'Become a member of the folder that has this join code',
    isDeviceHeaderOptional: true,
    body: joinRequestSchema,
    response: joinResponseSchema,
    errorCodes: [...MEMBER_ERRORS, 'limit_reached', 'rate_limited'],
  },
  {
    operationId: 'renameFolder',
    method: 'patch',
    path: '/folders/{folderId}',
    summary: 'Rename the folder',
    params: folderParamsSchema,
    body: renameFolderRequestSchema,
    response: folderSchema,
    errorCodes: OWNER_ERRORS,
  },
  {
    operationId: 'deleteFolder',
    method: 'delete',
    path: '/folders/{folderId}',
    summary: "Erase the server's copy of the folder",
    params: folderParamsSchema,
    errorCodes: OWNER_ERRORS,
  },
  {
    operationId: 'replaceCode',
    method: 'post',
    path: '/folders/{folderId}/code',
    summary: 'Replace the join code',
    params: folderParamsSchema,
    response: invitationSchema,
    errorCodes: OWNER_ERRORS,
  },
  {
    operationId: 'renameMember',
    method: 'patch',
    path: '/folders/{folderId}/members/me',
    summary: "Change the caller's display name",
    params: folderParamsSchema,
    body: renameMemberRequestSchema,
    response: memberSchema,
    errorCodes: MEMBER_ERRORS,
  },
  {
    operationId: 'leaveFolder',
    method: 'delete',
    path: '/folders/{folderId}/members/me',
    summary: 'Leave the folder',
    params: folderParamsSchema,
    errorCodes: [...MEMBER_ERRORS, 'owner_cannot_leave'],
  },
  {
    operationId: 'removeMember',
    method: 'delete',
    path: '/folders/{folderId}/members/{memberId}',
    summary: 'Remove a member and replace the join code',
    params: memberParamsSchema,
    response: invitationSchema,
    errorCodes: [...OWNER_ERRORS, 'owner_cannot_leave'],
  },
  {
    operationId: 'putRep',
    method: 'put',
    path: '/folders/{folderId}/reps/{repId}',
    summary: 'Store a rep, or mark it deleted, and return the stored rep',
    params: repParamsSchema,
    body: repInputSchema,
    response: repSchema,
    errorCodes: [...MEMBER_ERRORS, 'rep_delete_forbidden', 'limit_reached'],
  },
  {
    operationId: 'putRepBatch',
    method: 'post',
    path: '/folders/{folderId}/reps/batch',
    summary: 'Store several reps; a rejected one does not block the others',
    params: folderParamsSchema,
    body: repBatchSchema,
    response: batchResultSchema,
    errorCodes: [...MEMBER_ERRORS, 'body_too_large'],
  },
  {
    operationId: 'putTarget',
    method: 'put',
    path: '/folders/{folderId}/targets/{targetId}',
    summary: 'Store a target and return the edit with the highest (revision, memberId)',
    params: targetParamsSchema,
    body: targetInputSchema,
    response: targetSchema,
    errorCodes: [...MEMBER_ERRORS, 'limit_reached'],
  },
  {
    operationId: 'putSession',
    method: 'put',
    path: '/folders/{folderId}/sessions/{sessionId}',
    summary: 'Store a session and return it with the earliest startedAt and the latest endedAt',
    params: sessionParamsSchema,
    body: sessionInputSchema,
    response: sessionSchema,
    errorCodes: [...MEMBER_ERRORS, 'limit_reached'],
  },
  {
    operationId: 'putSessionBatch',
    method: 'post',
    path: '/folders/{folderId}/sessions/batch',
    summary: 'Store several sessions; a rejected one does not block the others',
    params: folderParamsSchema,
    body: sessionBatchSchema,
    response: batchResultSchema,
    errorCodes: [...MEMBER_ERRORS, 'body_too_large'],
  },
  {
    operationId: 'getChanges',
    method: 'get',
    path: '/folders/{folderId}/changes',
    summary: 'Read a page of changes after a cursor, optionally as a long poll',
    params: folderParamsSchema,
    query: changesQuerySchema,
    response: changesSchema,
    errorCodes: MEMBER_ERRORS,
  },
  {
    operationId: 'getHealth',
    method: 'get',
    path: '/health',
    summary: 'Check that the server can query its database',
    isDeviceHeaderOptional: true,
    response: healthSchema,
    errorCodes: ['database_unavailable'],
  },
];
