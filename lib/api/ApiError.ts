import { type AxiosResponse, HttpStatusCode } from 'axios';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';
import { z } from 'zod';

import type { ApiSchemas } from './responseSchemas';

/** The server's longest rate-limit window. */
const MAX_RETRY_AFTER_MS = hoursToMilliseconds(1);

const errorBodySchema = z.object({ errorCode: z.string() });

/** A 404 without `folder_not_found` comes from a proxy or from a server that lacks the route. */
const RETRYABLE_CLIENT_STATUSES: number[] = [
  HttpStatusCode.NotFound,
  HttpStatusCode.RequestTimeout,
  HttpStatusCode.TooManyRequests,
];

/** `Retry-After` is seconds or an HTTP date. A date is measured against the server's own clock. */
function parseRetryAfterMs(headers: AxiosResponse['headers']): number {
  const value = String(headers['retry-after']);
  const delayMs = /^\d+$/.test(value)
    ? secondsToMilliseconds(Number(value))
    : Date.parse(value) - Date.parse(String(headers.date));
  return delayMs > 0 ? Math.min(delayMs, MAX_RETRY_AFTER_MS) : 0;
}

/** A request without a valid response. It keeps no reference to the request, which has `deviceId`. */
export class ApiError extends Error {
  /** Null when no response arrived. */
  readonly status: number | null;
  /** 0 when the response names no delay. */
  readonly retryAfterMs: number;
  private readonly errorCode: string | undefined;

  constructor(message: string, response?: AxiosResponse) {
    super(message);
    this.name = 'ApiError';
    this.status = response?.status ?? null;
    this.retryAfterMs = response ? parseRetryAfterMs(response.headers) : 0;
    this.errorCode = errorBodySchema.safeParse(response?.data).data?.errorCode;
  }

  hasErrorCode(errorCode: ApiSchemas['ErrorCode']): boolean {
    return this.errorCode === errorCode;
  }
}

/** The folder was erased, or the caller is not one of its members. */
export function isFolderNotFound(error: unknown): boolean {
  return error instanceof ApiError && error.hasErrorCode('folder_not_found');
}

/** A 4xx that repeating the same request would not change. */
export function isRejection(error: unknown): boolean {
  if (!(error instanceof ApiError) || error.status === null) return false;
  const isClientError = error.status >= 400 && error.status < 500;
  return isClientError && !RETRYABLE_CLIENT_STATUSES.includes(error.status);
}

export function getRetryAfterMs(error: unknown): number {
  return error instanceof ApiError ? error.retryAfterMs : 0;
}
