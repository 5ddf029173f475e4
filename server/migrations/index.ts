import type { Migration } from 'kysely';
import * as createTables from './0001-create-tables.js';

/** Applied in key order. A released migration is never edited or renamed. */
export const migrations: Record<string, Migration> = {
  '0001-create-tables': createTables,
};
