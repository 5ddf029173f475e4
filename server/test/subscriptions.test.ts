import { describe, expect, it, onTestFinished } from 'vitest';
import { SubscriptionRegistry } from '../src/notifications/subscriptions.js';

describe('a subscription', () => {
  it('keeps a notification that arrives before the wait', async () => {
    const registry = new SubscriptionRegistry();
    onTestFinished(() => registry.close());
    const subscription = registry.subscribe('folder-id', 5000);
    registry.notifyFolder('folder-id');
    await subscription.waitForNotification();
    expect(subscription.isClosed).toBe(false);
  });

  it('is still notified after an earlier one is closed twice', async () => {
    const registry = new SubscriptionRegistry();
    onTestFinished(() => registry.close());
    const earlier = registry.subscribe('folder-id', 5000);
    earlier.close();
    const subscription = registry.subscribe('folder-id', 5000);
    earlier.close();
    registry.notifyFolder('folder-id');
    await subscription.waitForNotification();
    expect(subscription.isClosed).toBe(false);
  });

  it('starts closed once the registry is closed', () => {
    const registry = new SubscriptionRegistry();
    registry.close();
    expect(registry.subscribe('folder-id', 5000).isClosed).toBe(true);
  });
});
