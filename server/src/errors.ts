import type { ErrorCode } from './schemas/errors.js';

export const STATUS_BY_ERROR_CODE: Record<ErrorCode, number> = {
  invalid_request: 400,
  owner_only: 403,
  rep_delete_forbidden: 403,
  folder_not_found: 404,
  route_not_found: 404,
  owner_cannot_leave: 409,
  limit_reached: 409,
  body_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
};

/** An error whose code and message are sent to the client. */
export class ApiError extends Error {
  constructor(
    readonly errorCode: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** Also raised for a non-member, who must not learn whether the folder exists. */
export class FolderNotFoundError extends ApiError {
  constructor() {
    super('folder_not_found', 'Folder not found');
  }
}

export class RateLimitError extends ApiError {
  constructor(readonly retryAfterSeconds: number) {
    super('rate_limited', `Too many requests; retry after ${retryAfterSeconds} seconds`);
  }
}

export class FolderLimitError extends ApiError {
  constructor(collectionName: string, limit: number) {
    super('limit_reached', `A folder holds at most ${limit} ${collectionName}`);
  }
}

/** Returns the ApiError that `operation` throws; any other error propagates. */
export function catchApiError<Result>(operation: () => Result): Result | ApiError {
  try {
    return operation();
  } catch (error) {
    if (error instanceof ApiError) return error;
    throw error;
  }
}
