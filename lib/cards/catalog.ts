import { z } from 'zod';

import catalogJson from '@/assets/cards.json';
import { POSE_NAMES } from '@/lib/cards/poseNames';
import { CARD_METRICS, RARITIES } from '@/types/card';

const cardDefinitionSchema = z.object({
  /** `<metric>-<threshold>`. Earned cards store it, so an id is never changed or removed. */
  id: z.string(),
  title: z.string().min(1),
  rarity: z.enum(RARITIES),
  metric: z.enum(CARD_METRICS),
  threshold: z.int().positive(),
  pose: z.enum(POSE_NAMES),
});
export type CardDefinition = z.infer<typeof cardDefinitionSchema>;

export const CARD_CATALOG: CardDefinition[] = z.array(cardDefinitionSchema).parse(catalogJson);
