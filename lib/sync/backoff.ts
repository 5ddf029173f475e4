import { getRetryAfterMs } from '@/lib/api/ApiError';

const FIRST_UPLOAD_DELAYS_MS = [5_000, 30_000, 120_000];
const MAX_UPLOAD_DELAY_MS = 600_000;

const FIRST_POLL_DELAYS_MS = [1_000, 2_000, 5_000];
const MAX_POLL_DELAY_MS = 10_000;

/** The delay after `attempts` consecutive failed uploads, the last of which threw `error`. */
export function getUploadRetryDelayMs(attempts: number, error: unknown): number {
  const delayMs = FIRST_UPLOAD_DELAYS_MS[attempts - 1] ?? MAX_UPLOAD_DELAY_MS;
  return Math.max(delayMs, getRetryAfterMs(error));
}

/** Shorter than the upload's delay, because a poll is how the phone detects a restored connection. */
export function getPollRetryDelayMs(attempts: number, error: unknown): number {
  const delayMs = FIRST_POLL_DELAYS_MS[attempts - 1] ?? MAX_POLL_DELAY_MS;
  return Math.max(delayMs, getRetryAfterMs(error));
}
