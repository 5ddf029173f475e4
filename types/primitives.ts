import { z } from 'zod';

export const idSchema = z.guid();

/** UTC ISO 8601 with milliseconds. The width is fixed, so string order is time order. */
export const timestampSchema = z.iso.datetime({ precision: 3 });
