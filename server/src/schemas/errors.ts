import { z } from 'zod';

export const errorCodeSchema = z
  .enum([
    'invalid_request',
    'owner_only',
    'rep_delete_forbidden',
    'folder_not_found',
    'route_not_found',
    'owner_cannot_leave',
    'limit_reached',
    'body_too_large',
    'rate_limited',
    'internal_error',
    'database_unavailable',
  ])
  .meta({ id: 'ErrorCode' });

export const errorResponseSchema = z
  .object({ errorCode: errorCodeSchema, message: z.string() })
  .meta({ id: 'ErrorResponse' });

export type ErrorCode = z.infer<typeof errorCodeSchema>;
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
