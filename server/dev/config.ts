import { parseConfig } from '../src/config.js';
import { getLocalDatabaseUrl } from './local-database.js';

export const developmentConfig = parseConfig({
  DATABASE_URL: getLocalDatabaseUrl('backspot'),
  CORS_ORIGINS: 'http://localhost:8082',
  ...process.env,
});
