import { parseConfig } from './config.js';
import { startServer } from './server.js';

await startServer(parseConfig(process.env));
