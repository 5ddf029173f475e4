import { pino, type Logger } from 'pino';
import type { Config } from './config.js';

/** Omits the other fields of a PostgreSQL error, such as `detail`, which quote row values. */
export function serializeError(error: NodeJS.ErrnoException): object {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLogger(level: Config['LOG_LEVEL']): Logger {
  return pino({ level, serializers: { err: serializeError } });
}
