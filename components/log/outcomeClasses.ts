import type { Outcome } from '@/types/outcome';

/**
 * Written out in full because Tailwind finds class names by scanning the source. `text` is for text
 * on `tint`, where only the dark scheme's outcome colours reach a contrast of 4.5.
 */
export const OUTCOME_CLASSES: Record<Outcome, { fill: string; tint: string; text: string }> = {
  hit: { fill: 'bg-hit-fill', tint: 'bg-hit-fill/15', text: 'dark:text-hit' },
  bobble: { fill: 'bg-bobble-fill', tint: 'bg-bobble-fill/15', text: 'dark:text-bobble' },
  building_fall: {
    fill: 'bg-building-fall-fill',
    tint: 'bg-building-fall-fill/15',
    text: 'dark:text-building-fall',
  },
  major_fall: {
    fill: 'bg-major-fall-fill',
    tint: 'bg-major-fall-fill/15',
    text: 'dark:text-major-fall',
  },
};
