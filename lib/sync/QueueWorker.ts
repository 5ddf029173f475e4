import { ApiError, getRetryAfterMs } from '@/lib/api/ApiError';

import { getUploadRetryDelayMs } from './backoff';
import type { SyncContext } from './context';

/** Drains one queue, one request at a time, and backs off after a failure. */
export class QueueWorker {
  /** Consecutive failures of the request at the head of the queue. */
  private attempts = 0;
  /** Epoch milliseconds before which `Retry-After` forbids a request. */
  private retryAfterEndMs = 0;
  private backoffTimer: ReturnType<typeof setTimeout> | undefined;
  private isDraining = false;
  private isDrainRequested = false;
  private shouldSkipNextBackoff = false;
  private isStopped = false;

  /** `sendNextRequest` resolves to false when the queue is empty, and throws to be retried. */
  constructor(
    private readonly context: Pick<SyncContext, 'runtimeStore' | 'getNow'>,
    private readonly sendNextRequest: () => Promise<boolean>,
  ) {}

  /** Drains the queue now, or when the current backoff ends. */
  requestDrain(): void {
    this.isDrainRequested = true;
    if (!this.isDraining && this.backoffTimer === undefined) void this.drainQueue();
  }

  /** Ends the backoff early, though not before `Retry-After`, since its cause may have passed. */
  skipBackoff(): void {
    // A request that is in flight was sent over the previous connection and may still time out.
    this.shouldSkipNextBackoff = this.isDraining;
    if (this.context.getNow().getTime() >= this.retryAfterEndMs) this.endBackoff();
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.backoffTimer);
  }

  private async drainQueue(): Promise<void> {
    this.isDraining = true;
    try {
      while (this.isDrainRequested && this.canSendRequests()) {
        this.isDrainRequested = false;
        this.shouldSkipNextBackoff = false;
        if (await this.sendNextRequest()) this.isDrainRequested = true;
        this.attempts = 0;
      }
    } catch (error) {
      if (!(error instanceof ApiError)) console.warn('sendNextRequest failed locally', error);
      if (!this.isStopped) this.startBackoff(error);
    } finally {
      this.isDraining = false;
    }
  }

  private canSendRequests(): boolean {
    return !this.isStopped && this.context.runtimeStore.getState().isOnline;
  }

  private startBackoff(error: unknown): void {
    const retryAfterMs = getRetryAfterMs(error);
    this.attempts += 1;
    this.retryAfterEndMs = retryAfterMs > 0 ? this.context.getNow().getTime() + retryAfterMs : 0;
    const delayMs = this.shouldSkipNextBackoff
      ? retryAfterMs
      : getUploadRetryDelayMs(this.attempts, error);
    this.backoffTimer = setTimeout(() => this.endBackoff(), delayMs);
  }

  private endBackoff(): void {
    clearTimeout(this.backoffTimer);
    this.backoffTimer = undefined;
    this.requestDrain();
  }
}
