import { z } from 'zod';

import { outcomeSchema } from './outcome';
import { idSchema, timestampSchema } from './primitives';

export const modeSchema = z.enum(['athlete', 'coach']);
export type Mode = z.infer<typeof modeSchema>;

export const profileSchema = z.object({
  deviceId: idSchema,
  displayName: z.string(),
  mode: modeSchema,
  /** 0 is Sunday. */
  weekStart: z.literal([0, 1, 2, 3, 4, 5, 6]),
  /** 0 is January. */
  seasonStartMonth: z.int().min(0).max(11),
  labels: z.record(outcomeSchema, z.string()),
  hideDubiousCards: z.boolean(),
  isFloorViewEnabled: z.boolean(),
  activeFolderId: idSchema,
  lastBackupAt: timestampSchema.nullable(),
});
export type Profile = z.infer<typeof profileSchema>;
export type OutcomeLabels = Profile['labels'];

export const DEFAULT_LABELS: OutcomeLabels = {
  hit: 'Hit',
  bobble: 'Bobble',
  building_fall: 'Building fall',
  major_fall: 'Major fall',
};

const SUNDAY = 0;
const MAY = 4;

export const DEFAULT_SETTINGS = {
  weekStart: SUNDAY,
  seasonStartMonth: MAY,
  labels: DEFAULT_LABELS,
  hideDubiousCards: false,
  isFloorViewEnabled: false,
} satisfies Partial<Profile>;
