/** A stored value is missing or fails its schema. It is left in storage as it is. */
export class UnreadableValueError extends Error {
  constructor(key: string, cause?: unknown) {
    super(`The stored value at key "${key}" is missing or does not match its schema`, { cause });
    this.name = 'UnreadableValueError';
  }
}

export class NewerSchemaVersionError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Stored schemaVersion ${storedVersion} is newer than the supported ${supportedVersion}`);
    this.name = 'NewerSchemaVersionError';
  }
}

/** `setMany` failed, so nothing of the transaction was stored. */
export class StorageWriteError extends Error {
  constructor(keyCount: number, cause: unknown) {
    super(`setMany failed for ${keyCount} keys`, { cause });
    this.name = 'StorageWriteError';
  }
}
