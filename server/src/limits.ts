export const MAX_BODY_BYTES = 1024 * 1024;
export const MAX_BATCH_SIZE = 500;
export const DEFAULT_PAGE_SIZE = 1000;
export const MAX_PAGE_SIZE = 5000;
export const MAX_POLL_TIMEOUT_SECONDS = 55;

export const MAX_MEMBERS_PER_FOLDER = 200;
export const MAX_TARGETS_PER_FOLDER = 2000;
export const MAX_SESSIONS_PER_FOLDER = 50_000;
export const MAX_REPS_PER_FOLDER = 1_000_000;

export const JOIN_CODE_LIFETIME_DAYS = 7;
export const FOLDER_RETENTION_MONTHS = 12;

export interface RateLimit {
  maxPerDevice: number;
  maxPerAddress: number;
  windowSeconds: number;
}

export const FAILED_JOIN_LIMIT: RateLimit = {
  maxPerDevice: 10,
  maxPerAddress: 100,
  windowSeconds: 15 * 60,
};
export const FOLDER_CREATION_LIMIT: RateLimit = {
  maxPerDevice: 50,
  maxPerAddress: 500,
  windowSeconds: 60 * 60,
};
