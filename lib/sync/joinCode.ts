import { z } from 'zod';

/** Crockford base32: case, spaces and hyphens are ignored, O is 0, and I and L are 1. */
export const joinCodeSchema = z
  .string()
  .overwrite((code) =>
    code.toUpperCase().replace(/[\s-]/g, '').replace(/O/g, '0').replace(/[IL]/g, '1'),
  )
  .regex(/^[0-9A-Z]{6}$/, 'Enter the 6 letters and numbers of the code.');
