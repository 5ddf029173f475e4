import type { Page } from '@playwright/test';

import { FakeServer } from '@/test/api/FakeServer';

/** On the preview's own origin, so that no CORS headers are needed. */
export const FAKE_API_URL = '/api';

/** Answers the page's requests to `FAKE_API_URL` from memory, so screenshots need no database. */
export async function serveFakeApi(page: Page): Promise<FakeServer> {
  const server = new FakeServer();
  await page.route(`${FAKE_API_URL}/**`, async (route, request) => {
    const { pathname, searchParams } = new URL(request.url());
    const { status, data } = await server.handleRequest({
      method: request.method(),
      path: pathname.slice(FAKE_API_URL.length),
      deviceId: request.headers()['x-device-id'] ?? '',
      body: request.postData() ?? undefined,
      query: {
        since: searchParams.get('since') ?? undefined,
        timeoutSeconds: Number(searchParams.get('timeoutSeconds')),
      },
    });
    await route.fulfill({ status, json: data });
  });
  return server;
}
