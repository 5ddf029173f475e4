import { ZodError } from 'zod';

import {
  NewerSchemaVersionError,
  StorageWriteError,
  UnreadableValueError,
} from '@/lib/storage/errors';

/** A request that breaks a product rule. Its message is written for the user. */
export class RuleViolationError extends Error {
  constructor(userMessage: string) {
    super(userMessage);
    this.name = 'RuleViolationError';
  }
}

/** What to tell the user about an error from a service. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof RuleViolationError) return error.message;
  if (error instanceof ZodError && error.issues[0]) return error.issues[0].message;
  if (error instanceof StorageWriteError) {
    return 'Couldn’t save. Your phone may be out of space. Free some up and try again.';
  }
  if (error instanceof UnreadableValueError) {
    return 'Some saved data can’t be read. It has been left as it is, and nothing was deleted.';
  }
  if (error instanceof NewerSchemaVersionError) {
    return 'Your data was saved by a newer version of Backspot. It’s safe. Update the app to open it.';
  }
  return 'Something went wrong. Your saved reps are safe. Try again.';
}
