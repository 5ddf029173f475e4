import type { Outcome } from '@/types/outcome';

import type { ColorToken } from './tokens';

/** `fill` is for surfaces under `outcomeForeground` text; `text` is for text, icons and ticks. */
export const outcomeTokens: Record<Outcome, { fill: ColorToken; text: ColorToken }> = {
  hit: { fill: 'hitFill', text: 'hit' },
  bobble: { fill: 'bobbleFill', text: 'bobble' },
  building_fall: { fill: 'buildingFallFill', text: 'buildingFall' },
  major_fall: { fill: 'majorFallFill', text: 'majorFall' },
};
