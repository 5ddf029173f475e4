import type { NextFunction, Request, Response } from 'express';
import { z } from 'zod';
import { ApiError, RateLimitError, STATUS_BY_ERROR_CODE } from '../errors.js';
import { MAX_BODY_BYTES } from '../limits.js';
import type { ErrorResponse } from '../schemas/errors.js';

const bodyParserErrorSchema = z.object({ status: z.int().min(400).max(499) });

/** Replaces the messages of Express and its body parser, which quote the request. */
function toApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof URIError) {
    return new ApiError('invalid_request', 'path: Invalid percent-encoding');
  }
  const status = bodyParserErrorSchema.safeParse(error).data?.status;
  if (status === 413) {
    return new ApiError('body_too_large', `body: Expected at most ${MAX_BODY_BYTES} bytes`);
  }
  if (status) return new ApiError('invalid_request', 'body: Expected JSON in UTF-8');
  return new ApiError('internal_error', 'Internal server error');
}

export function handleUnknownRoute(): never {
  throw new ApiError('route_not_found', 'No route matches the method and path');
}

export function handleError(
  error: Error,
  _request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (response.headersSent) {
    next(error);
    return;
  }
  const { errorCode, message } = toApiError(error);
  const status = STATUS_BY_ERROR_CODE[errorCode];
  // pino-http adds `response.err` to the request's log line.
  if (status >= 500) response.err = error.cause instanceof Error ? error.cause : error;
  if (error instanceof RateLimitError) response.set('Retry-After', String(error.retryAfterSeconds));
  response.status(status).json({ errorCode, message } satisfies ErrorResponse);
}
