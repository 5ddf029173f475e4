import { hash } from 'node:crypto';
import ipaddr from 'ipaddr.js';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { RateLimitError } from '../errors.js';
import type { RateLimit } from '../limits.js';

export interface Quota {
  /** Rejects with a RateLimitError when the device or the address is over its limit. */
  consume: () => Promise<void>;
  refund: () => Promise<void>;
}

/** An IPv6 client controls a whole /64, so that prefix counts as one address. */
function getNetworkId(address: string): string {
  if (!ipaddr.isValid(address)) return 'unknown';
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}

async function consumePoint(counter: RateLimiterPostgres, key: string): Promise<void> {
  try {
    await counter.consume(key);
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    throw new RateLimitError(Math.ceil(error.msBeforeNext / 1000));
  }
}

/** Counts one action per device and per address in PostgreSQL, so all processes share the counts. */
export class RateLimiter {
  private readonly deviceCounter: RateLimiterPostgres;
  private readonly addressCounter: RateLimiterPostgres;

  constructor(pool: pg.Pool, actionName: string, limit: RateLimit) {
    const options = {
      storeClient: pool,
      tableName: 'rate_limits',
      tableCreated: true,
      duration: limit.windowSeconds,
    };
    this.deviceCounter = new RateLimiterPostgres({
      ...options,
      keyPrefix: `${actionName}:device`,
      points: limit.maxPerDevice,
    });
    this.addressCounter = new RateLimiterPostgres({
      ...options,
      keyPrefix: `${actionName}:address`,
      points: limit.maxPerAddress,
    });
  }

  getQuota(deviceId: string, address = ''): Quota {
    const deviceKey = hash('sha256', deviceId);
    const addressKey = hash('sha256', getNetworkId(address));
    return {
      // The device is counted first, so that one blocked phone cannot exhaust its network's limit.
      consume: async () => {
        await consumePoint(this.deviceCounter, deviceKey);
        await consumePoint(this.addressCounter, addressKey);
      },
      refund: async () => {
        await this.deviceCounter.reward(deviceKey);
        await this.addressCounter.reward(addressKey);
      },
    };
  }
}
