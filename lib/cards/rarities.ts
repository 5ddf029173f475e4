import type { Rarity } from '@/types/card';

export const RARITY_NAMES: Record<Rarity, string> = {
  common: 'Common',
  uncommon: 'Uncommon',
  rare: 'Rare',
  epic: 'Epic',
  legendary: 'Legendary',
  dubious: 'Dubious',
};

const SORT_ORDER: Rarity[] = ['legendary', 'epic', 'rare', 'uncommon', 'common', 'dubious'];

/** Sorts the rarest first and dubious honors last. */
export function compareByRarity(a: { rarity: Rarity }, b: { rarity: Rarity }): number {
  return SORT_ORDER.indexOf(a.rarity) - SORT_ORDER.indexOf(b.rarity);
}
