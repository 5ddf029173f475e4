/** One long poll's interest in one folder. */
export class Subscription {
  isClosed = false;
  private hasNotification = false;
  private resolveWait: (() => void) | undefined;
  private readonly timer: NodeJS.Timeout;

  constructor(
    timeoutMs: number,
    private readonly onClose: () => void,
  ) {
    this.timer = setTimeout(() => this.close(), timeoutMs);
  }

  /** Resolves on a notification or on closing, also one that happened since the last wait. */
  async waitForNotification(): Promise<void> {
    if (!this.hasNotification) {
      await new Promise<void>((resolve) => {
        this.resolveWait = resolve;
      });
    }
    this.hasNotification = false;
  }

  notify(): void {
    this.hasNotification = true;
    this.resolveWait?.();
  }

  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    clearTimeout(this.timer);
    this.onClose();
    this.notify();
  }
}

/** The open long polls of this process. */
export class SubscriptionRegistry {
  private readonly subscriptionsByFolderId = new Map<string, Set<Subscription>>();
  private isClosed = false;

  /** The subscription closes itself after `timeoutMs`. */
  subscribe(folderId: string, timeoutMs: number): Subscription {
    const subscriptions = this.subscriptionsByFolderId.get(folderId) ?? new Set();
    const subscription = new Subscription(timeoutMs, () => {
      subscriptions.delete(subscription);
      if (subscriptions.size === 0) this.subscriptionsByFolderId.delete(folderId);
    });
    this.subscriptionsByFolderId.set(folderId, subscriptions.add(subscription));
    if (this.isClosed) subscription.close();
    return subscription;
  }

  notifyFolder(folderId: string): void {
    this.subscriptionsByFolderId.get(folderId)?.forEach((subscription) => subscription.notify());
  }

  notifyAllFolders(): void {
    for (const folderId of this.subscriptionsByFolderId.keys()) this.notifyFolder(folderId);
  }

  /** Closes every current and future subscription. */
  close(): void {
    this.isClosed = true;
    for (const subscriptions of this.subscriptionsByFolderId.values()) {
      subscriptions.forEach((subscription) => subscription.close());
    }
  }
}
