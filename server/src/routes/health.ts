import { Router } from 'express';
import type { AppContext } from '../context.js';
import { ApiError } from '../errors.js';
import { probeFolderTable } from '../queries/folders.js';
import type { Health } from '../schemas/health.js';

export function createHealthRouter({ database }: AppContext): Router {
  const router = Router();

  router.get('/health', async (_request, response) => {
    await probeFolderTable(database).catch((cause: unknown) => {
      throw new ApiError('database_unavailable', 'Cannot query the database', { cause });
    });
    response.json({ status: 'ok' } satisfies Health);
  });

  return router;
}
