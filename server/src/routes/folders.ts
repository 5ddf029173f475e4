import { Router } from 'express';
import type { AppContext } from '../context.js';
import { parseCaller, parseDeviceId } from '../http/requests.js';
import { renameFolderRequestSchema, shareRequestSchema } from '../schemas/folders.js';
import { eraseFolder, renameFolder, replaceCode, shareFolder } from '../services/folders.js';
import { parseInput } from '../validation.js';

export function createFoldersRouter({ database, folderCreationLimiter }: AppContext): Router {
  const router = Router();

  router.post('/folders/:folderId/share', async (request, response) => {
    const body = parseInput(shareRequestSchema, request.body ?? {}, 'body');
    const quota = folderCreationLimiter.getQuota(parseDeviceId(request), request.ip);
    response.json(await shareFolder(database, parseCaller(request), body, quota));
  });

  router.post('/folders/:folderId/code', async (request, response) => {
    response.json(await replaceCode(database, parseCaller(request)));
  });

  router.patch('/folders/:folderId', async (request, response) => {
    const { name } = parseInput(renameFolderRequestSchema, request.body, 'body');
    response.json(await renameFolder(database, parseCaller(request), name));
  });

  router.delete('/folders/:folderId', async (request, response) => {
    await eraseFolder(database, parseCaller(request));
    response.sendStatus(204);
  });

  return router;
}
