import { Router } from 'express';
import type { AppContext } from '../context.js';
import { parseCaller, parseRecordBody } from '../http/requests.js';
import { repParamsSchema, sessionParamsSchema, targetParamsSchema } from '../schemas/parameters.js';
import { repBatchEnvelopeSchema } from '../schemas/reps.js';
import { sessionBatchEnvelopeSchema } from '../schemas/sessions.js';
import { writeBatch } from '../services/batches.js';
import { repCollection, sessionCollection, targetCollection } from '../services/collections.js';
import { writeRecord } from '../services/records.js';
import { parseInput } from '../validation.js';

export function createRecordsRouter({ database }: AppContext): Router {
  const router = Router();

  router.put('/folders/:folderId/reps/:repId', async (request, response) => {
    const { repId } = parseInput(repParamsSchema, request.params, 'path');
    const rep = parseRecordBody(repCollection.inputSchema, request, repId);
    response.json(await writeRecord(database, parseCaller(request), repCollection, rep));
  });

  router.post('/folders/:folderId/reps/batch', async (request, response) => {
    const { reps } = parseInput(repBatchEnvelopeSchema, request.body, 'body');
    response.json(await writeBatch(database, parseCaller(request), repCollection, reps));
  });

  router.put('/folders/:folderId/targets/:targetId', async (request, response) => {
    const { targetId } = parseInput(targetParamsSchema, request.params, 'path');
    const target = parseRecordBody(targetCollection.inputSchema, request, targetId);
    response.json(await writeRecord(database, parseCaller(request), targetCollection, target));
  });

  router.put('/folders/:folderId/sessions/:sessionId', async (request, response) => {
    const { sessionId } = parseInput(sessionParamsSchema, request.params, 'path');
    const session = parseRecordBody(sessionCollection.inputSchema, request, sessionId);
    response.json(await writeRecord(database, parseCaller(request), sessionCollection, session));
  });

  router.post('/folders/:folderId/sessions/batch', async (request, response) => {
    const { sessions } = parseInput(sessionBatchEnvelopeSchema, request.body, 'body');
    response.json(await writeBatch(database, parseCaller(request), sessionCollection, sessions));
  });

  return router;
}
