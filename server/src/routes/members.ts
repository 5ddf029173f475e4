import { Router } from 'express';
import type { AppContext } from '../context.js';
import { ApiError } from '../errors.js';
import { parseCaller, parseDeviceId } from '../http/requests.js';
import { joinRequestSchema } from '../schemas/folders.js';
import { renameMemberRequestSchema } from '../schemas/members.js';
import { DEVICE_ID_HEADER, memberParamsSchema } from '../schemas/parameters.js';
import { joinFolder, leaveFolder, removeMember, renameMember } from '../services/members.js';
import { parseInput } from '../validation.js';

export function createMembersRouter({ database, failedJoinLimiter }: AppContext): Router {
  const router = Router();

  router.post('/folders/join', async (request, response) => {
    const body = parseInput(joinRequestSchema, request.body, 'body');
    if (request.get(DEVICE_ID_HEADER) && parseDeviceId(request) !== body.deviceId) {
      throw new ApiError(
        'invalid_request',
        `body.deviceId: Expected the id in ${DEVICE_ID_HEADER}`,
      );
    }
    const quota = failedJoinLimiter.getQuota(body.deviceId, request.ip);
    response.json(await joinFolder(database, body, quota));
  });

  router.patch('/folders/:folderId/members/me', async (request, response) => {
    const { displayName } = parseInput(renameMemberRequestSchema, request.body, 'body');
    response.json(await renameMember(database, parseCaller(request), displayName));
  });

  router.delete('/folders/:folderId/members/me', async (request, response) => {
    await leaveFolder(database, parseCaller(request));
    response.sendStatus(204);
  });

  router.delete('/folders/:folderId/members/:memberId', async (request, response) => {
    const { memberId } = parseInput(memberParamsSchema, request.params, 'path');
    response.json(await removeMember(database, parseCaller(request), memberId));
  });

  return router;
}
