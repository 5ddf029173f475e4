import type { Request } from 'express';
import type { z } from 'zod';
import { ApiError } from '../errors.js';
import { identifyCaller, type Caller } from '../rules/identity.js';
import { DEVICE_ID_HEADER, folderParamsSchema } from '../schemas/parameters.js';
import { uuidSchema } from '../schemas/primitives.js';
import { parseInput } from '../validation.js';

export function parseDeviceId(request: Request): string {
  return parseInput(uuidSchema, request.get(DEVICE_ID_HEADER), DEVICE_ID_HEADER);
}

export function parseCaller(request: Request): Caller {
  const { folderId } = parseInput(folderParamsSchema, request.params, 'path');
  return identifyCaller(folderId, parseDeviceId(request));
}

export function parseRecordBody<Input extends { id: string }>(
  schema: z.ZodType<Input>,
  request: Request,
  pathId: string,
): Input {
  const input = parseInput(schema, request.body, 'body');
  if (input.id !== pathId) {
    throw new ApiError('invalid_request', 'body.id: Expected the id in the path');
  }
  return input;
}
