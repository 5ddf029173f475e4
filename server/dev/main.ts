import { startServer } from '../src/server.js';
import { developmentConfig } from './config.js';
import './prepare-database.js';

await startServer(developmentConfig);
