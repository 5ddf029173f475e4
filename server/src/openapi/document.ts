import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
  type ZodContentObject,
} from '@asteasolutions/zod-to-openapi';
import type { z } from 'zod';
import { STATUS_BY_ERROR_CODE } from '../errors.js';
import { errorResponseSchema } from '../schemas/errors.js';
import { DEVICE_ID_HEADER } from '../schemas/parameters.js';
import { operations, type Operation } from './operations.js';

function toJsonContent(schema: z.ZodType): ZodContentObject {
  return { 'application/json': { schema } };
}

function describeResponses({ response, errorCodes }: Operation): RouteConfig['responses'] {
  const errorContent = toJsonContent(errorResponseSchema);
  const responses: RouteConfig['responses'] = response
    ? { 200: { description: 'Success', content: toJsonContent(response) } }
    : { 204: { description: 'Success' } };
  for (const errorCode of errorCodes) {
    responses[STATUS_BY_ERROR_CODE[errorCode]] = { description: errorCode, content: errorContent };
  }
  responses.default = { description: 'Any other error', content: errorContent };
  return responses;
}

function describeOperation(operation: Operation): RouteConfig {
  const { operationId, method, path, summary, params, query, body } = operation;
  return {
    operationId,
    method,
    path,
    summary,
    security: operation.isDeviceHeaderOptional ? [] : [{ deviceId: [] }],
    request: {
      params,
      query,
      body: body && { required: !operation.isBodyOptional, content: toJsonContent(body) },
    },
    responses: describeResponses(operation),
  };
}

export function createOpenApiDocument(): ReturnType<OpenApiGeneratorV31['generateDocument']> {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'deviceId', {
    type: 'apiKey',
    in: 'header',
    name: DEVICE_ID_HEADER,
    description: "The device's UUID.",
  });
  for (const operation of operations) {
    registry.registerPath(describeOperation(operation));
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Backspot sync API', version: '1.0.0' },
  });
}
