import { expect } from 'vitest';

export function expectError(response, status, errorCode, messagePart = '') {
  expect({ status: response.status, body: response.body }).toEqual({
    status,
    body: { errorCode, message: expect.stringContaining(messagePart) },
  });
}
