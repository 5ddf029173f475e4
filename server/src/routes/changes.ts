import { Router } from 'express';
import type { AppContext } from '../context.js';
import { parseCaller } from '../http/requests.js';
import { changesQuerySchema } from '../schemas/changes.js';
import { pollChanges } from '../services/changes.js';
import { parseInput } from '../validation.js';

export function createChangesRouter({ database, subscriptions }: AppContext): Router {
  const router = Router();

  router.get('/folders/:folderId/changes', async (request, response) => {
    const caller = parseCaller(request);
    const query = parseInput(changesQuerySchema, request.query, 'query');
    // Subscribing before the first query means that no commit can fall between the two.
    const subscription = subscriptions.subscribe(caller.folderId, query.timeoutSeconds * 1000);
    response.on('close', () => subscription.close());
    response.json(await pollChanges(database, caller, query, subscription));
  });

  return router;
}
