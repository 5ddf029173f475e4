import { z } from 'zod';

const MIN_TIMESTAMP_MS = Date.parse('0001-01-01T00:00:00.000Z');
const MAX_TIMESTAMP_MS = Date.parse('9999-12-31T23:59:59.999Z');
const NORMALIZED_TIMESTAMP_SUFFIX = /\.\d{3}Z$/;

/** `toISOString` would dominate a batch's validation time, so it runs only where needed. */
function normalizeTimestamp(timestamp: string): string {
  return NORMALIZED_TIMESTAMP_SUFFIX.test(timestamp)
    ? timestamp
    : new Date(timestamp).toISOString();
}

/** Lowercased, so that an id compares equal to the one PostgreSQL returns. */
export const uuidSchema = z.guid('Expected a UUID').toLowerCase().meta({ format: 'uuid' });

/** Accepts any offset and precision; the output is UTC with milliseconds. */
export const timestampInputSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine((timestamp) => {
    const epochMs = Date.parse(timestamp);
    return epochMs >= MIN_TIMESTAMP_MS && epochMs <= MAX_TIMESTAMP_MS;
  }, 'Expected a UTC year from 0001 to 9999')
  .overwrite(normalizeTimestamp);

export const timestampSchema = z.iso.datetime({ precision: 3 });

/** Excludes what a PostgreSQL `text` column cannot store. */
export const textSchema = z
  .string()
  .refine(
    (text) => text.isWellFormed() && !text.includes('\0'),
    'Expected text without U+0000 or a lone surrogate',
  );

// zod measures string length in code points.
export const displayNameSchema = textSchema.trim().min(1).max(30);
export const nameSchema = textSchema.trim().min(1).max(40);
