import type { Outcome } from '@/types/outcome';

/** The signed length of a tick as a fraction of half the strip. Positive is above the line. */
const TICK_LENGTHS: Record<Outcome, number> = {
  hit: 1,
  bobble: 0.5,
  building_fall: -0.5,
  major_fall: -1,
};

const CENTER_LINE_GAP = 1.5;

/** The vertical extent of a tick. Side and length tell the outcomes apart without colour. */
export function getTickBounds(
  outcome: Outcome,
  stripHeight: number,
): { y: number; height: number } {
  const length = TICK_LENGTHS[outcome];
  const centerY = stripHeight / 2;
  const height = Math.abs(length) * (centerY - CENTER_LINE_GAP);
  return { y: length > 0 ? centerY - CENTER_LINE_GAP - height : centerY + CENTER_LINE_GAP, height };
}
