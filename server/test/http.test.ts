import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { operations } from '../src/openapi/operations.js';
import { createOwner } from './support/client.js';
import { callEveryOperation } from './support/scenario.js';
import { startTestServer } from './support/test-server.js';

const PREVIEW_ORIGIN = 'http://localhost:8082';
const server = await startTestServer({ CORS_ORIGINS: PREVIEW_ORIGIN });

describe('the OpenAPI document', () => {
  it('describes the success response of every operation', async () => {
    const { responses } = await callEveryOperation(server);
    for (const { operationId, response: schema } of operations) {
      const { status, body } = responses[operationId];
      expect(status, operationId).toBe(schema ? 200 : 204);
      expect(body, operationId).toEqual(schema ? schema.parse(body) : {});
    }
  });
});

describe('response headers', () => {
  it('allow a configured origin to send the device header', async () => {
    const { headers } = await supertest(server.url).options('/folders/join').set({
      Origin: PREVIEW_ORIGIN,
      'Access-Control-Request-Method': 'POST',
      'Access-Control-Request-Headers': 'x-device-id',
    });
    expect(headers).toMatchObject({
      'access-control-allow-origin': PREVIEW_ORIGIN,
      'access-control-allow-headers': 'x-device-id',
    });
  });

  it('allow no other origin', async () => {
    const { headers } = await supertest(server.url)
      .get('/health')
      .set('Origin', 'https://example.com');
    expect(headers).not.toHaveProperty('access-control-allow-origin');
  });

  it('forbid caching', async () => {
    const owner = await createOwner(server);
    expect((await owner.getChanges()).headers['cache-control']).toBe('no-store');
  });
});
