import { constants } from 'node:zlib';
import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { AppContext } from './context.js';
import { handleError, handleUnknownRoute } from './http/error-handlers.js';
import { createRequestLogger } from './http/request-logger.js';
import { MAX_BODY_BYTES } from './limits.js';
import { createChangesRouter } from './routes/changes.js';
import { createFoldersRouter } from './routes/folders.js';
import { createHealthRouter } from './routes/health.js';
import { createMembersRouter } from './routes/members.js';
import { createRecordsRouter } from './routes/records.js';

export function createApp(context: AppContext): Express {
  const app = express();
  app.set('trust proxy', context.config.TRUST_PROXY_HOPS);
  app.disable('etag');

  app.use(createRequestLogger(context.logger));
  app.use(helmet());
  app.use(cors({ origin: context.config.CORS_ORIGINS, exposedHeaders: ['Retry-After'] }));
  // A cache does not know that the device header is a credential.
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(compression({ level: constants.Z_BEST_SPEED }));
  app.use(express.json({ limit: MAX_BODY_BYTES, strict: false, type: '*/*' }));

  app.use(createChangesRouter(context));
  app.use(createRecordsRouter(context));
  app.use(createMembersRouter(context));
  app.use(createFoldersRouter(context));
  app.use(createHealthRouter(context));

  app.use(handleUnknownRoute);
  app.use(handleError);
  return app;
}
