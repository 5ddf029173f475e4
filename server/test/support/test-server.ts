import { once } from 'node:events';
import { afterAll, vi } from 'vitest';
import { createApp } from '../../src/app.js';
import { parseConfig } from '../../src/config.js';
import { createAppContext } from '../../src/context.js';
import { Subscription } from '../../src/notifications/subscriptions.js';
import { createServerEnvironment } from './environment.js';

/** Serves the app in this process until the test file ends. Call it at the top level. */
export async function startTestServer(overrides = {}) {
  const { environment, url } = await createServerEnvironment({ LOG_LEVEL: 'silent', ...overrides });
  const context = await createAppContext(parseConfig(environment));
  const httpServer = createApp(context).listen(context.config.PORT, environment.HOST);
  await once(httpServer, 'listening');
  afterAll(async () => {
    context.subscriptions.close();
    await once(httpServer.close(), 'close');
    await context.closeConnections();
  });
  return { url, database: context.database };
}

/** Starts a long poll and resolves once a server in this process is waiting on it. */
export async function openLongPoll(client) {
  const { nextSince } = await client.readPage();
  const waitSpy = vi.spyOn(Subscription.prototype, 'waitForNotification');
  // The client gives up first, so a poll that ends only by its timeout fails the test.
  const request = client.getChanges({ since: nextSince, timeoutSeconds: 55 }).timeout(30_000);
  const response = Promise.resolve(request);
  await vi.waitUntil(() => waitSpy.mock.calls.length > 0, { timeout: 20_000 });
  waitSpy.mockRestore();
  return { response };
}
