import { z } from 'zod';
import { uuidSchema } from './primitives.js';

export const DEVICE_ID_HEADER = 'X-Device-Id';

export const folderParamsSchema = z.object({ folderId: uuidSchema });
export const repParamsSchema = folderParamsSchema.extend({ repId: uuidSchema });
export const targetParamsSchema = folderParamsSchema.extend({ targetId: uuidSchema });
export const sessionParamsSchema = folderParamsSchema.extend({ sessionId: uuidSchema });
export const memberParamsSchema = folderParamsSchema.extend({ memberId: uuidSchema });
