import type { z } from 'zod';
import { ApiError } from './errors.js';

/** `inputName` prefixes each field's path in the error message, as in "body.outcome". */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
  inputName: string,
): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    const messages = result.error.issues.map(
      (issue) => `${[inputName, ...issue.path].join('.')}: ${issue.message}`,
    );
    throw new ApiError('invalid_request', messages.join('; '));
  }
  return result.data;
}
